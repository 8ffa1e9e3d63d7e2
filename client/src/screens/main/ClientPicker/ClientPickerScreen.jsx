import {observer} from 'mobx-react-lite';
import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ClientRow,
  EmptyListView,
  IconButton,
  ListToolbar,
  PagedList,
  ScreenContainer,
  ScreenHeader,
  SearchField,
  showErrorToast,
} from '../../../components';
import {SCREENS} from '../../../constants';
import {usePagedQuery} from '../../../hooks/usePagedQuery';
import {useStores} from '../../../hooks/useStores';
import {useSyncRefresh} from '../../../hooks/useSyncRefresh';

/**
 * Starts an order for the chosen client or, with the `isChanging` parameter,
 * moves the open order to them. Client edit returns with `createdClientId`.
 */
export const ClientPickerScreen = observer(function ClientPickerScreen({
  navigation,
  route,
}) {
  const {t} = useTranslation();
  const {clientStore, companyStore, salesOrderStore} = useStores();
  const {isChanging, createdClientId} = route.params ?? {};
  const {currency} = companyStore;
  const refresh = useSyncRefresh();
  const [query, setQuery] = useState('');
  const clients = usePagedQuery(
    useCallback(
      page => clientStore.searchClients({query}, page),
      [clientStore, query],
    ),
  );

  const selectClient = useCallback(
    async client => {
      if (isChanging) {
        salesOrderStore.editor.setClient(client);
      } else {
        await salesOrderStore.openEditor(
          salesOrderStore.createDraft(client.id),
        );
      }
      // Replaces this screen when no Order edit lies under it.
      navigation.popTo(SCREENS.salesOrderEdit);
    },
    [isChanging, navigation, salesOrderStore],
  );

  useEffect(() => {
    if (createdClientId) {
      clientStore
        .findClient(createdClientId)
        .then(selectClient)
        .catch(showErrorToast);
    }
  }, [clientStore, createdClientId, selectClient]);

  const newClientAction = {
    icon: 'plus',
    label: t('orderEntry.clientPicker.newClient'),
    onPress: () =>
      navigation.navigate(SCREENS.clientEdit, {returnTo: SCREENS.clientPicker}),
  };

  return (
    <ScreenContainer
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('orderEntry.clientPicker.title')}
          right={<IconButton {...newClientAction} />}
        />
      }>
      <ListToolbar>
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('orderEntry.clientPicker.search')}
        />
      </ListToolbar>
      <PagedList
        query={clients}
        onRefresh={refresh}
        empty={
          <EmptyListView
            icon={query ? 'magnify' : 'storefront-outline'}
            title={t(
              query
                ? 'common.states.noResultsTitle'
                : 'orderEntry.clientPicker.emptyTitle',
            )}
            message={t(
              query
                ? 'orderEntry.clientPicker.noResultsMessage'
                : 'orderEntry.clientPicker.emptyMessage',
            )}
            action={newClientAction}
          />
        }
        renderItem={({item: client}) => (
          <ClientRow
            client={client}
            currency={currency}
            onPress={() => selectClient(client)}
          />
        )}
      />
    </ScreenContainer>
  );
});
