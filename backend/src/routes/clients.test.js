import {createId} from '@routebook/domain';
import {getOutcome, seedClients} from '../../../dev/testing/index.js';
import {setUpServerFixture} from '../../../dev/testing/serverFixture.js';

const {server, company} = setUpServerFixture();
const EDIT = {
  name: 'Café Rössle',
  address: '5 High Street',
  note: 'Ask for Ann',
};

function putClient(id, body) {
  return company.rep.api.put(`/clients/${id}`).send(body).expect(200);
}

test('a new client is pending, searchable and has no debt', async () => {
  const id = createId();

  const {body} = await putClient(id, {...EDIT, debt: '-100', externalId: '7'});

  expect(body).toMatchObject({
    ...EDIT,
    id,
    syncState: 'pending',
    externalId: null,
    debt: '0.00',
    searchText: 'cafe rossle\t5 high street',
  });
});

test('a new client adds the forwarding job of its company', async () => {
  await putClient(createId(), EDIT);

  const jobKeys = await server.database('graphile_worker.jobs').pluck('key');
  expect(jobKeys).toContain(`forward:${company.id}`);
});

test('a repeated save keeps the revision', async () => {
  const id = createId();

  const [first, second] = await Promise.all([
    putClient(id, EDIT),
    putClient(id, EDIT),
  ]);

  expect(second.body).toEqual(first.body);
});

test('a client from accounting takes only the note', async () => {
  const {id, name, address} = company.clients[0];

  const {body} = await putClient(id, EDIT);

  expect(body).toMatchObject({
    name,
    address,
    note: EDIT.note,
    syncState: 'synced',
  });
});

test('saving a refused client submits it again', async () => {
  const [client] = await seedClients(server, company.id, [
    {externalId: null, syncState: 'error', errorText: 'Tax ID is missing'},
  ]);

  const {body} = await putClient(client.id, {...EDIT, taxId: '123'});

  expect(body).toMatchObject({
    taxId: '123',
    syncState: 'pending',
    errorText: null,
  });
  expect(body.revision).toBeGreaterThan(client.revision);
});

test('an edit keeps the coordinates that a supervisor set', async () => {
  const {id} = company.clients[0];
  const location = {lat: 51.507351, lng: -0.127758};
  await company.supervisor.api
    .put(`/clients/${id}/location`)
    .send(location)
    .expect(200);

  const {body} = await putClient(id, EDIT);

  expect(body).toMatchObject(location);
});

test('coordinates out of range are refused', async () => {
  const response = await company.supervisor.api
    .put(`/clients/${company.clients[0].id}/location`)
    .send({lat: 91, lng: 0});

  expect(getOutcome(response)).toBe('VALIDATION_FAILED');
});
