import {toMoney} from '@routebook/domain';
import {
  buildClient,
  createOrderBuilder,
  forwardOrder,
  openConnector,
  prepareDraft,
  readClients,
  readProducts,
  readTestClient,
} from './connectorDriver.js';
import {describeFaultContract} from './faults.contract.js';
import {REFUSED_QUANTITY, TEST_CLIENT, TEST_PRODUCTS} from './testCatalog.js';

/**
 * What every connector must do. `system` is filled in before the tests run:
 * - `connection`, `currency`, `refusalPattern` (the text of its refusal)
 * - `invalidCredentials`, and `restrictedConnection` of a user without rights
 * - `isWrite(request)`, for the fault proxy
 * - reads that bypass the connector: `listDocuments(orderId)` → the uncancelled
 *   `{isConfirmed, number, quantities}`, `countClients(clientId)`, and
 *   `getDebts()` of the test client
 */
export function describeConnectorContract(system) {
  let buildOrder;

  beforeAll(async () => {
    buildOrder = await createOrderBuilder(system.connection);
  });

  describe('connection', () => {
    function checkConnection(changes) {
      return openConnector({
        ...system.connection,
        ...changes,
      }).checkConnection();
    }

    test('reports the currency', async () => {
      expect(await checkConnection()).toEqual({currency: system.currency});
    });

    test('reports wrong credentials', async () => {
      await expect(
        checkConnection({credentials: system.invalidCredentials}),
      ).rejects.toMatchObject({kind: 'invalidCredentials'});
    });

    test('reports a wrong address', async () => {
      const endpoint = `${system.connection.endpoint}/missing`;
      await expect(checkConnection({endpoint})).rejects.toMatchObject({
        kind: 'wrongAddress',
      });
    });

    test.each([
      [
        'the connection test',
        connection => openConnector(connection).checkConnection(),
      ],
      ['a product refresh', readProducts],
      ['a client refresh', readClients],
      [
        'an order',
        connection => forwardOrder(connection, buildOrder({WATER: '1'})),
      ],
    ])('reports missing rights in %s', async (title, callAccounting) => {
      await expect(
        callAccounting(system.restrictedConnection),
      ).rejects.toMatchObject({kind: 'missingRights'});
    });
  });

  describe('catalog', () => {
    test('lists a product with its price, stock, group and unit', async () => {
      const {isWeighed, ...sugar} = TEST_PRODUCTS.sugar;
      const {SUGAR} = await readProducts(system.connection);
      expect(SUGAR).toMatchObject({...sugar, group: 'Groceries', unit: 'kg'});
      expect(SUGAR.qtyDecimals).toBeGreaterThanOrEqual(2);
    });

    test('lists a counted product with its barcode and no decimals', async () => {
      const {WATER} = await readProducts(system.connection);
      const {barcode} = TEST_PRODUCTS.water;
      expect(WATER).toMatchObject({barcode, qtyDecimals: 0});
    });

    test('lists a client with its contacts', async () => {
      expect(await readTestClient(system.connection)).toMatchObject(
        TEST_CLIENT,
      );
    });

    test("lists the system's own debt and strictly overdue debt", async () => {
      expect(await readTestClient(system.connection)).toMatchObject(
        await system.getDebts(),
      );
    });
  });

  describe('clients', () => {
    test('lists a created client under our id', async () => {
      const client = buildClient({
        taxId: '7707083893',
        address: 'ул. Ленина, 5',
        phone: '+15550199',
      });
      const {id: clientId, ...fields} = client;
      const {externalId} = await openConnector(system.connection).saveClient(
        client,
      );
      expect(await readClients(system.connection)).toContainEqual(
        expect.objectContaining({
          ...fields,
          clientId,
          externalId,
          debt: '0.00',
        }),
      );
    });

    test('returns the same record for a repeated client', async () => {
      const client = buildClient();
      const result = await openConnector(system.connection).saveClient(client);
      expect(await openConnector(system.connection).saveClient(client)).toEqual(
        result,
      );
      expect(await system.countClients(client.id)).toBe(1);
    });

    test('accepts an order for a created client with only a name', async () => {
      const {externalId} = await openConnector(system.connection).saveClient(
        buildClient(),
      );
      const order = buildOrder({WATER: '1'}, {clientExternalId: externalId});
      expect(await forwardOrder(system.connection, order)).toMatchObject({
        status: 'accepted',
      });
    });
  });

  describe('orders', () => {
    test("confirms an order and returns the document's number", async () => {
      const order = buildOrder({WATER: '2', SALT: '1.25'});
      const result = await forwardOrder(system.connection, order);
      expect(result).toMatchObject({status: 'accepted', version: 1});
      expect(await system.listDocuments(order.id)).toEqual([
        {
          isConfirmed: true,
          number: result.documentNumber,
          quantities: [2, 1.25],
        },
      ]);
    });

    test('returns the gross total', async () => {
      const {total} = await forwardOrder(
        system.connection,
        buildOrder({COFFEE: '2'}),
      );
      expect(toMoney(total)).toBe('24.00');
    });

    test('returns the same result for a repeated order', async () => {
      const order = buildOrder({WATER: '1'});
      const result = await forwardOrder(system.connection, order);
      expect(
        await forwardOrder(system.connection, {...order, remoteId: null}),
      ).toEqual(result);
      expect(await system.listDocuments(order.id)).toHaveLength(1);
    });

    test('has a result for an order only once it is confirmed', async () => {
      const connector = openConnector(system.connection);
      const order = await prepareDraft(
        system.connection,
        buildOrder({WATER: '1'}),
      );
      expect(await connector.getOrderResult(order)).toBeNull();
      const result = await connector.confirmOrder(order);
      expect(await connector.getOrderResult(order)).toEqual(result);
    });

    test("returns the system's own refusal text", async () => {
      const order = buildOrder({WATER: REFUSED_QUANTITY});
      expect(await forwardOrder(system.connection, order)).toEqual({
        status: 'rejected',
        version: 1,
        reason: expect.stringMatching(system.refusalPattern),
      });
    });

    test('accepts a refused order after an edit, as one document', async () => {
      const order = buildOrder({WATER: REFUSED_QUANTITY});
      await forwardOrder(system.connection, order);
      const {id, remoteId} = order;
      const edit = buildOrder(
        {WATER: '3', SALT: '2'},
        {id, remoteId, version: 2},
      );
      const result = await forwardOrder(system.connection, edit);
      expect(result).toMatchObject({status: 'accepted', version: 2});
      expect(await system.listDocuments(id)).toMatchObject([
        {isConfirmed: true, quantities: [3, 2]},
      ]);
    });

    test.each([
      [
        'product',
        order => ({lines: [{...order.lines[0], productExternalId: '999999'}]}),
      ],
      ['client', () => ({clientExternalId: '999999'})],
    ])('rejects an order with an unknown %s', async (title, getChanges) => {
      const order = buildOrder({WATER: '1'});
      const result = await forwardOrder(system.connection, {
        ...order,
        ...getChanges(order),
      });
      expect(result).toMatchObject({
        status: 'rejected',
        reason: expect.stringContaining(title),
      });
    });

    test('withdraws a refused order', async () => {
      const order = buildOrder({WATER: REFUSED_QUANTITY});
      await forwardOrder(system.connection, order);
      expect(
        await openConnector(system.connection).withdrawOrder(order),
      ).toEqual({status: 'withdrawn'});
      expect(await system.listDocuments(order.id)).toEqual([]);
    });

    test('withdraws an order that it never received', async () => {
      const order = buildOrder({WATER: '1'});
      expect(
        await openConnector(system.connection).withdrawOrder(order),
      ).toEqual({status: 'withdrawn'});
    });

    test('keeps an accepted order on withdrawal', async () => {
      const order = buildOrder({WATER: '1'});
      const result = await forwardOrder(system.connection, order);
      expect(
        await openConnector(system.connection).withdrawOrder(order),
      ).toEqual(result);
      expect(await system.listDocuments(order.id)).toMatchObject([
        {isConfirmed: true},
      ]);
    });
  });

  describeFaultContract(system);
}
