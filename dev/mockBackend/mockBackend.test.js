import {
  buildOrderUpload,
  createApiClient,
  TEST_PASSWORD,
} from '../testing/index.js';
import {openTestPhone} from '../testing/testPhone.js';
import {startMockBackend} from './startMockBackend.js';

const LOGIN = {email: 'dana@example.com', password: TEST_PASSWORD};

let backend;
let api;
let firstPage;
let upload;

beforeEach(async () => {
  backend = await startMockBackend();
  const login = await createApiClient(backend.url)
    .post('/auth/login')
    .send(LOGIN);
  api = createApiClient(backend.url, login.body.token);
  firstPage = (await api.get('/sync')).body;
  upload = buildOrderUpload(firstPage);
});

afterEach(() => backend.close());

async function pullNewOrders() {
  return (await api.get('/sync').query({since: firstPage.cursor})).body.orders;
}

test('accept gives an order a document number', async () => {
  await api.post('/orders').send(upload).expect(200);

  expect(await pullNewOrders()).toMatchObject([
    {id: upload.id, status: 'accepted', externalDocNo: expect.any(String)},
  ]);
});

test('refuse gives an order a reason', async () => {
  backend.setBehavior('refuse');

  await api.post('/orders').send(upload).expect(200);

  expect(await pullNewOrders()).toMatchObject([
    {status: 'error', errorText: 'Credit limit exceeded', externalDocNo: null},
  ]);
});

test('timeout neither answers nor stores an order', async () => {
  backend.setBehavior('timeout');

  const request = api.post('/orders').send(upload).timeout(300);

  await expect(request).rejects.toMatchObject({timeout: 300});
  expect(await pullNewOrders()).toEqual([]);
});

test('a refused order keeps its number when a resend is accepted', async () => {
  backend.setBehavior('refuse');
  const {number} = (await api.post('/orders').send(upload)).body;
  backend.setBehavior('accept');

  const response = await api.post('/orders').send({...upload, version: 2});

  expect(response.body).toMatchObject({
    number,
    status: 'accepted',
    errorText: null,
  });
});

test('the app signs in, syncs and gets an order accepted', async () => {
  const phone = await openTestPhone({serverUrl: backend.url, user: LOGIN});

  const order = await phone
    .waitForStatus(await phone.sendOrder(), 'accepted')
    .finally(() => phone.stop());

  expect(order.externalDocNo).toMatch(/^SO-/);
});
