import {MAX_PAGE_ROW_COUNT} from '../../../../backend/src/services/syncService';
import {seedProducts} from '../../../../dev/testing';
import {
  answerWithError,
  isOrderUpload,
  setUpConnectedPhone,
} from '../../../../dev/testing/phoneFixture';
import {openTestPhone} from '../../../../dev/testing/testPhone';

const TWO_HOURS_MS = 2 * 60 * 60 * 1000;

const fixture = setUpConnectedPhone();

afterEach(() => jest.useRealTimers());

test("a price change arrives although the phone's clock was 2 hours fast", async () => {
  const {phone, company, accounting} = fixture;
  // Only Date is faked: the sync before the change is stamped in the future.
  jest.useFakeTimers({
    now: Date.now() + TWO_HOURS_MS,
    doNotFake: [
      'clearImmediate',
      'clearInterval',
      'clearTimeout',
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'setImmediate',
      'setInterval',
      'setTimeout',
    ],
  });
  await phone.sync();
  jest.useRealTimers();
  phone.controls.setOnline(false);
  accounting.catalog.products[0].price = '12';
  await company.refresh();

  phone.controls.setOnline(true);
  await phone.sync();

  expect((await phone.listProducts())[0].price).toBe('12.00');
});

test('a full resync keeps every draft and queued order', async () => {
  const {phone, company} = fixture;
  phone.interceptRequest = answerWithError(
    isOrderUpload,
    503,
    'INTERNAL_ERROR',
  );
  await phone.saveDraft();
  await phone.sendOrder();
  const ordersBefore = (await phone.listOrders()).map(
    ({id, status, lines}) => ({id, status, lines}),
  );

  await company.admin.api
    .patch(`/users/${company.rep.id}`)
    .send({role: 'supervisor'})
    .expect(200);
  await phone.sync();

  expect(phone.stores.companyStore.isSupervisor).toBe(true);
  expect(await phone.listOrders()).toMatchObject(ordersBefore);
});

test("a supervisor who becomes a rep loses the other reps' orders", async () => {
  const {company} = fixture;
  await company.sendOrder();
  const phone = await fixture.openPhone(company.supervisor);
  expect(await phone.listOrders()).toHaveLength(1);

  await company.admin.api
    .patch(`/users/${company.supervisor.id}`)
    .send({role: 'rep'})
    .expect(200);
  await phone.sync();

  expect(await phone.listOrders()).toEqual([]);
});

describe('a first sync that is interrupted after one page', () => {
  async function interruptFirstSync() {
    const {phone, server, company} = fixture;
    await phone.sessionStore.signOut();
    await seedProducts(server, company.id, Array(MAX_PAGE_ROW_COUNT).fill({}));
    phone.interceptRequest = answerWithError(
      request => request.params?.since,
      503,
      'INTERNAL_ERROR',
    );
    await phone.signIn(company.rep);
    return phone;
  }

  test('does not claim a loaded or fresh catalog', async () => {
    const {syncStore, companyStore} = (await interruptFirstSync()).stores;

    expect(syncStore.isCatalogLoaded).toBe(false);
    expect(companyStore.company.catalogRefreshedAt).toBeNull();
  });

  test('ends with the indexes of a new database', async () => {
    const listIndexes = ({session}) =>
      session.database.execute(
        "SELECT name, sql FROM sqlite_master WHERE type = 'index' ORDER BY name",
      );
    const freePhone = await openTestPhone();
    const phone = await interruptFirstSync();

    phone.interceptRequest = null;
    await phone.sync();

    expect(await listIndexes(phone)).toEqual(await listIndexes(freePhone));
    await freePhone.stop();
  });

  test('resumes after a restart and receives each row once', async () => {
    const phone = await interruptFirstSync();
    const productCount = MAX_PAGE_ROW_COUNT + 3;

    phone.interceptRequest = null;
    await phone.restart();
    await phone.sync();

    expect(phone.stores.syncStore.getProgress('products')).toEqual({
      received: productCount,
      total: productCount,
    });
  });
});
