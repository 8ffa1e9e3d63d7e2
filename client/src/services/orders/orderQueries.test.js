import {createTestTrader} from '../../../../dev/testing/testTrader';
import {orderRepository} from '../../repositories/orderRepository';

async function createStoreWithOrders(dates) {
  const {salesOrderStore, database} = await createTestTrader();
  for (const date of dates) {
    const {id} = await salesOrderStore.saveDraft(
      salesOrderStore.createDraft('client'),
    );
    await orderRepository.update(database, id, {date});
  }
  return salesOrderStore;
}

test('a day that spans two pages has its full count', async () => {
  const store = await createStoreWithOrders([
    ...['2026-03-03', '2026-03-03'],
    ...['2026-03-02', '2026-03-02', '2026-03-02'],
    '2026-03-01',
  ]);
  const orders = await store.searchOrders({}, {limit: 3, offset: 0});

  expect(await store.countLoadedDays({}, orders)).toEqual({
    '2026-03-03': 2,
    '2026-03-02': 3,
  });
});
