import {observer} from 'mobx-react-lite';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Banner,
  EmptyListView,
  IconButton,
  PagedList,
  ScreenContainer,
  ScreenHeader,
  SectionHeader,
} from '../../../components';
import {SPACING} from '../../../constants';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {useOrderActions} from '../../../hooks/useOrderActions';
import {usePagedQuery} from '../../../hooks/usePagedQuery';
import {useStores} from '../../../hooks/useStores';
import {useSyncRefresh} from '../../../hooks/useSyncRefresh';
import {formatAsOf, formatRelativeDay} from '../../../utils';
import {OrderFilterBar} from './OrderFilterBar';
import {SalesOrderCard} from './SalesOrderCard';

function createFilter({clientId, status, repId, from, to} = {}) {
  return {
    query: '',
    clientId: clientId ?? null,
    status: status ?? null,
    repId: repId ?? null,
    startDate: from ?? null,
    endDate: to ?? from ?? null,
  };
}

/** Returns `{[date]: count}` for the days that the loaded `orders` reach. */
function useDayCounts(filter, orders) {
  const {salesOrderStore} = useStores();
  const {data: counts = {}} = useLiveQuery(
    useCallback(
      () => salesOrderStore.countLoadedDays(filter, orders),
      [filter, orders, salesOrderStore],
    ),
  );
  return counts;
}

const ListHeader = observer(function ListHeader({clientId, newOrderAction}) {
  const {t} = useTranslation();
  const {clientStore, syncStore} = useStores();
  const {data: client} = useLiveQuery(
    useCallback(
      async () => clientId && clientStore.findClient(clientId),
      [clientId, clientStore],
    ),
  );
  const offlineText =
    syncStore?.isOffline &&
    syncStore.lastSyncAt &&
    t('orders.list.offline', {time: formatAsOf(syncStore.lastSyncAt)});
  return (
    <ScreenHeader
      title={t('orders.list.title')}
      subtitle={[client?.name, offlineText].filter(Boolean).join(' · ')}
      right={<IconButton {...newOrderAction} />}
    />
  );
});

const SalesOrderList = observer(function SalesOrderList({parameters}) {
  const {t} = useTranslation();
  const {companyStore, salesOrderStore, syncStore} = useStores();
  const {currency, isSupervisor} = companyStore;
  const refresh = useSyncRefresh();
  const {openOrder, startOrder} = useOrderActions();
  const [filter, setFilter] = useState(() => createFilter(parameters));
  const {clientId, ...clearableFilter} = filter;
  const orders = usePagedQuery(
    useCallback(
      page => salesOrderStore.searchOrders(filter, page),
      [filter, salesOrderStore],
    ),
  );
  const dayCounts = useDayCounts(filter, orders.items);
  const isHistoryLoading = syncStore && !syncStore.isHistoryLoaded;
  const newOrderAction = {
    icon: 'plus',
    label: t('orders.newOrder'),
    onPress: () => startOrder(clientId),
  };

  function renderOrder({item: order, index}) {
    const count = dayCounts[order.date];
    return (
      <>
        {order.date !== orders.items[index - 1]?.date && (
          <SectionHeader
            title={formatRelativeDay(order.date)}
            caption={count && t('orders.list.orderCount', {count})}
            style={styles.dayHeader}
          />
        )}
        <SalesOrderCard
          order={order}
          currency={currency}
          hasRepName={isSupervisor && !filter.repId}
          onPress={() => openOrder(order)}
        />
      </>
    );
  }

  return (
    <ScreenContainer
      isScrollable={false}
      header={
        <ListHeader clientId={clientId} newOrderAction={newOrderAction} />
      }>
      <OrderFilterBar
        filter={filter}
        onChange={changes => setFilter(current => ({...current, ...changes}))}
      />
      <PagedList
        // Another status, rep or period scrolls back to the top.
        key={[
          filter.status,
          filter.repId,
          filter.startDate,
          filter.endDate,
        ].join()}
        query={{...orders, isLoading: orders.isLoading || isHistoryLoading}}
        isGrouped={false}
        isFiltered={Object.values(clearableFilter).some(Boolean)}
        onClearFilters={() => setFilter(createFilter({clientId}))}
        onRefresh={refresh}
        keyboardDismissMode="on-drag"
        header={
          isHistoryLoading && (
            <Banner icon="sync" message={t('orders.list.loadingHistory')} />
          )
        }
        empty={
          <EmptyListView
            icon="file-document-outline"
            title={t(
              clientId
                ? 'orders.list.emptyClientTitle'
                : 'orders.list.emptyTitle',
            )}
            message={t('orders.list.emptyMessage')}
            action={newOrderAction}
          />
        }
        renderItem={renderOrder}
      />
    </ScreenContainer>
  );
});

/**
 * The Orders tab, and a stack screen with the parameters `{clientId, status,
 * repId, from, to}`, each optional. New parameters reset the filters.
 */
export function SalesOrderListScreen({route}) {
  return (
    <SalesOrderList
      key={JSON.stringify(route.params)}
      parameters={route.params}
    />
  );
}

const styles = StyleSheet.create({dayHeader: {paddingBottom: SPACING.sm}});
