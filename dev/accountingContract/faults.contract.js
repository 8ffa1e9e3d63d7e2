import {
  buildClient,
  createOrderBuilder,
  forwardOrder,
  openConnector,
  prepareDraft,
  readClients,
} from './connectorDriver.js';
import {startFaultProxy} from './faultProxy.js';

/** Breaks each write request of each operation in turn, then retries it. */
export function describeFaultContract(system) {
  describe('faults', () => {
    let proxy;
    let buildOrder;

    beforeAll(async () => {
      const {connection, isWrite} = system;
      proxy = await startFaultProxy({endpoint: connection.endpoint, isWrite});
      buildOrder = await createOrderBuilder(connection);
    });

    afterAll(() => proxy.close());

    /**
     * Yields a new record from `createRecord` for each write request of
     * `send(connection, record)`, after a fault of `kind` in that request.
     */
    async function* interruptEachWrite({kind, createRecord, send}) {
      const connection = {...system.connection, endpoint: proxy.endpoint};
      for (let writeIndex = 0; ; writeIndex += 1) {
        const record = await createRecord();
        proxy.setFault(kind, writeIndex);
        const outcome = await send(connection, record).catch(error => error);
        if (!proxy.clearFault()) {
          expect(writeIndex).toBeGreaterThan(0);
          return;
        }
        expect(outcome).toMatchObject({
          name: 'AccountingError',
          kind: 'unavailable',
        });
        yield record;
      }
    }

    async function listConfirmedDocuments(order) {
      const documents = await system.listDocuments(order.id);
      return documents.filter(document => document.isConfirmed);
    }

    function createNewOrder() {
      return buildOrder({WATER: '1', SALT: '2'});
    }

    async function createEditedOrder() {
      const order = buildOrder({COFFEE: '3'});
      const {id, remoteId} = await prepareDraft(system.connection, order);
      return {...createNewOrder(), id, remoteId, version: 2};
    }

    describe.each([
      ['a new order', createNewOrder],
      ['an edited order', createEditedOrder],
    ])('%s is confirmed once', (title, createRecord) => {
      const interruptOrders = kind =>
        interruptEachWrite({kind, createRecord, send: forwardOrder});

      function describeDocument({documentNumber}) {
        return {isConfirmed: true, number: documentNumber, quantities: [1, 2]};
      }

      test.each([
        ['request', 'heldRequest'],
        ['response', 'lostResponse'],
      ])('when any %s is lost', async (part, kind) => {
        for await (const order of interruptOrders(kind)) {
          const result = await forwardOrder(system.connection, order);
          expect(await system.listDocuments(order.id)).toEqual([
            describeDocument(result),
          ]);
        }
      });

      test('when any request runs during its retry', async () => {
        for await (const order of interruptOrders('heldRequest')) {
          const result = await forwardOrder(system.connection, order, {
            beforeConfirm: proxy.releaseHeldRequest,
          });
          expect(await system.listDocuments(order.id)).toEqual([
            describeDocument(result),
          ]);
        }
      });

      test('when any request runs after its retry', async () => {
        for await (const order of interruptOrders('heldRequest')) {
          const result = await forwardOrder(system.connection, order);
          await proxy.releaseHeldRequest();
          expect(await listConfirmedDocuments(order)).toEqual([
            describeDocument(result),
          ]);
        }
      });

      test('when the server crashes before it stores the remote id', async () => {
        const order = await createRecord();
        await prepareDraft(system.connection, order);
        const result = await forwardOrder(system.connection, {
          ...order,
          remoteId: null,
        });
        expect(await system.listDocuments(order.id)).toEqual([
          describeDocument(result),
        ]);
      });
    });

    describe('a withdrawn order is never confirmed', () => {
      const withdrawOrder = (connection, order) =>
        openConnector(connection).withdrawOrder(order);

      test('when any of its requests runs after the withdrawal', async () => {
        const orders = interruptEachWrite({
          kind: 'heldRequest',
          createRecord: createNewOrder,
          send: forwardOrder,
        });
        for await (const order of orders) {
          expect(await withdrawOrder(system.connection, order)).toEqual({
            status: 'withdrawn',
          });
          await proxy.releaseHeldRequest();
          expect(await listConfirmedDocuments(order)).toEqual([]);
        }
      });

      test("when the withdrawal's response is lost", async () => {
        const orders = interruptEachWrite({
          kind: 'lostResponse',
          createRecord: () => prepareDraft(system.connection, createNewOrder()),
          send: withdrawOrder,
        });
        for await (const order of orders) {
          expect(await withdrawOrder(system.connection, order)).toEqual({
            status: 'withdrawn',
          });
          expect(await system.listDocuments(order.id)).toEqual([]);
        }
      });
    });

    describe('a client', () => {
      const saveClient = (connection, client) =>
        openConnector(connection).saveClient(client);
      const interruptClients = kind =>
        interruptEachWrite({kind, createRecord: buildClient, send: saveClient});

      test.each([
        ['request', 'heldRequest'],
        ['response', 'lostResponse'],
      ])('is created once when the %s is lost', async (part, kind) => {
        for await (const client of interruptClients(kind)) {
          expect(await saveClient(system.connection, client)).toMatchObject({
            status: 'accepted',
          });
          expect(await system.countClients(client.id)).toBe(1);
        }
      });

      test('is listed once when the request runs after its retry', async () => {
        for await (const client of interruptClients('heldRequest')) {
          const {externalId} = await saveClient(system.connection, client);
          await proxy.releaseHeldRequest();
          const rows = await readClients(system.connection);
          expect(rows.filter(({name}) => name === client.name)).toMatchObject([
            {externalId},
          ]);
        }
      });
    });
  });
}
