import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  ButtonRow,
  IconButton,
  QueryScreen,
  ScreenContainer,
  ScreenHeader,
} from '../../../components';
import {SCREENS} from '../../../constants';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {useOrderActions} from '../../../hooks/useOrderActions';
import {useStores} from '../../../hooks/useStores';
import {useSyncRefresh} from '../../../hooks/useSyncRefresh';
import {ClientContacts} from './ClientContacts';
import {ClientSummary} from './ClientSummary';
import {RecentOrders} from './RecentOrders';

function OrderButtons({clientId}) {
  const {t} = useTranslation();
  const {salesOrderStore} = useStores();
  const {startOrder, repeatLastOrder} = useOrderActions();
  const {data: lastPurchase} = useLiveQuery(
    useCallback(
      () => salesOrderStore.findLastPurchase(clientId),
      [clientId, salesOrderStore],
    ),
  );
  return (
    <ButtonRow>
      {lastPurchase && (
        <ActionButton
          variant="tinted"
          icon="repeat"
          label={t('clients.client.repeatLast')}
          onPress={() => repeatLastOrder(clientId)}
        />
      )}
      <ActionButton
        icon="plus"
        label={t('clients.client.newOrder')}
        onPress={() => startOrder(clientId)}
      />
    </ButtonRow>
  );
}

export function ClientScreen({navigation, route}) {
  const {t} = useTranslation();
  const {clientStore} = useStores();
  const {clientId} = route.params;
  const refresh = useSyncRefresh();
  const query = useLiveQuery(
    useCallback(
      () => clientStore.findClient(clientId),
      [clientId, clientStore],
    ),
  );
  const editClient = () => navigation.navigate(SCREENS.clientEdit, {clientId});
  const header = (
    <ScreenHeader
      title={t('clients.client.title')}
      right={
        query.data && (
          <IconButton
            icon="pencil-outline"
            label={t('clients.edit.title')}
            onPress={editClient}
          />
        )
      }
    />
  );

  return (
    <QueryScreen query={query} header={header}>
      {client => (
        <ScreenContainer
          header={header}
          footer={!client.archived && <OrderButtons clientId={clientId} />}
          onRefresh={refresh}>
          <ClientSummary client={client} onEdit={editClient} />
          <ClientContacts client={client} />
          <RecentOrders clientId={clientId} />
        </ScreenContainer>
      )}
    </QueryScreen>
  );
}
