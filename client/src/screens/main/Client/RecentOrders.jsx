import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmptyListView,
  QueryView,
  RowGroup,
  SalesOrderRow,
  SectionHeader,
  SkeletonList,
} from '../../../components';
import {SCREENS} from '../../../constants';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {useOrderActions} from '../../../hooks/useOrderActions';
import {useStores} from '../../../hooks/useStores';

const FIRST_PAGE = {limit: 5, offset: 0};

export const RecentOrders = observer(function RecentOrders({clientId}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {companyStore, salesOrderStore, syncStore} = useStores();
  const {openOrder} = useOrderActions();
  const query = useLiveQuery(
    useCallback(
      () => salesOrderStore.searchOrders({clientId}, FIRST_PAGE),
      [clientId, salesOrderStore],
    ),
  );
  const seeAllAction = {
    label: t('common.actions.seeAll'),
    onPress: () => navigation.navigate(SCREENS.salesOrderList, {clientId}),
  };
  const emptyView =
    syncStore && !syncStore.isHistoryLoaded ? (
      <SkeletonList />
    ) : (
      <EmptyListView
        isCompact
        icon="file-document-outline"
        title={t('clients.client.noOrdersTitle')}
        message={t('clients.client.noOrdersMessage')}
      />
    );

  return (
    <>
      <SectionHeader
        title={t('clients.client.recentOrders')}
        action={query.data?.length > 0 && seeAllAction}
      />
      <QueryView query={query} empty={emptyView}>
        {orders => (
          <RowGroup>
            {orders.map(order => (
              <SalesOrderRow
                key={order.id}
                order={order}
                currency={companyStore.currency}
                onPress={() => openOrder(order)}
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </>
  );
});
