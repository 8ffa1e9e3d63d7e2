import {getDisplayNumber} from '@routebook/domain';
import {observer} from 'mobx-react-lite';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  ActionSheet,
  ButtonRow,
  EmptyListView,
  IconButton,
  ListRow,
  PagedList,
  ScreenContainer,
  ScreenHeader,
} from '../../../components';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {useStores} from '../../../hooks/useStores';
import {useSyncRefresh} from '../../../hooks/useSyncRefresh';
import {formatMoney, formatPrice, formatQuantity} from '../../../utils';
import {OrderSummary} from './OrderSummary';
import {useDetailActions} from './useDetailActions';

function FooterButtons({actions}) {
  return (
    <ButtonRow>
      {actions.map((action, index) => (
        <ActionButton
          key={action.icon}
          variant={index === actions.length - 1 ? 'primary' : 'tinted'}
          {...action}
        />
      ))}
    </ButtonRow>
  );
}

export const SalesOrderScreen = observer(function SalesOrderScreen({
  navigation,
  route,
}) {
  const {t} = useTranslation();
  const {companyStore, salesOrderStore} = useStores();
  const {currency} = companyStore;
  const refresh = useSyncRefresh();
  const {orderId} = route.params;
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const query = useLiveQuery(
    useCallback(
      () => salesOrderStore.findOrderDetails(orderId),
      [orderId, salesOrderStore],
    ),
  );
  // After a repeat is sent, the previous order's data stays until the next read.
  const isStale = Boolean(query.data) && query.data.order.id !== orderId;
  const details = isStale ? null : query.data;
  const order = details?.order;
  const {footerActions, menuActions} = useDetailActions(details);
  const title = order ? getDisplayNumber(order) : t('orders.detail.title');

  return (
    <ScreenContainer
      isScrollable={false}
      header={
        <ScreenHeader
          title={title}
          subtitle={
            order && !order.number && t('orders.detail.temporaryNumber')
          }
          right={
            menuActions.length > 0 && (
              <IconButton
                icon="dots-horizontal"
                label={t('common.actions.more')}
                onPress={() => setIsMenuVisible(true)}
              />
            )
          }
        />
      }
      footer={
        footerActions.length > 0 && <FooterButtons actions={footerActions} />
      }>
      <PagedList
        query={{
          ...query,
          isLoading: query.isLoading || isStale,
          items: order?.lines ?? [],
        }}
        onRefresh={refresh}
        header={details && <OrderSummary details={details} />}
        empty={
          !order && (
            <EmptyListView
              icon="file-remove-outline"
              tone="secondary"
              title={t('orders.detail.missingTitle')}
              message={t('orders.detail.missingMessage')}
              action={{
                label: t('common.actions.close'),
                onPress: () => navigation.goBack(),
              }}
            />
          )
        }
        renderItem={({item: line}) => (
          <ListRow
            title={line.name}
            titleLineCount={4}
            subtitle={`${formatQuantity(line.qty, line.unit)} × ${formatPrice(line.price, currency)}`}
            value={formatMoney(line.sum, currency)}
          />
        )}
      />
      <ActionSheet
        isVisible={isMenuVisible}
        title={title}
        actions={menuActions}
        onClose={() => setIsMenuVisible(false)}
      />
    </ScreenContainer>
  );
});
