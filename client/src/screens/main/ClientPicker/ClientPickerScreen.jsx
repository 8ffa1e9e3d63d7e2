import {observer} from 'mobx-react-lite';
import {useCallback, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ClientRow,
  EmptyListView,
  IconButton,
  ScreenContainer,
  ScreenHeader,
  showErrorToast,
} from '../../../components';
import {SCREENS} from '../../../constants';
import {useStores} from '../../../hooks/useStores';
import {ClientSearchList} from '../Clients/ClientSearchList';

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
      <ClientSearchList
        empty={
          <EmptyListView
            icon="storefront-outline"
            title={t('orderEntry.clientPicker.emptyTitle')}
            message={t('orderEntry.clientPicker.emptyMessage')}
            action={newClientAction}
          />
        }
        noResults={
          <EmptyListView
            icon="magnify"
            title={t('common.states.noResultsTitle')}
            message={t('orderEntry.clientPicker.noResultsMessage')}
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
