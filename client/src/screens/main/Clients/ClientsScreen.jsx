import {observer} from 'mobx-react-lite';
import {useCallback, useState} from 'react';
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
} from '../../../components';
import {SCREENS} from '../../../constants';
import {useCatalogTimestamp} from '../../../hooks/useCatalogTimestamp';
import {usePagedQuery} from '../../../hooks/usePagedQuery';
import {useStores} from '../../../hooks/useStores';
import {useSyncRefresh} from '../../../hooks/useSyncRefresh';
import {ArchiveLink} from '../Archive/ArchiveLink';

export const ClientsScreen = observer(function ClientsScreen({navigation}) {
  const {t} = useTranslation();
  const {clientStore, companyStore} = useStores();
  const {isFreeMode, currency} = companyStore;
  const refresh = useSyncRefresh();
  const timestamp = useCatalogTimestamp('clients.list.asOf');
  const [query, setQuery] = useState('');
  const clients = usePagedQuery(
    useCallback(
      page => clientStore.searchClients({query}, page),
      [clientStore, query],
    ),
  );
  const isFiltered = query !== '';

  const addClient = () => navigation.navigate(SCREENS.clientEdit);
  const importAction = {
    label: t('goods.list.import'),
    onPress: () => navigation.navigate(SCREENS.import, {entity: 'clients'}),
  };

  return (
    <ScreenContainer
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('common.tabs.clients')}
          subtitle={timestamp}
          left={isFreeMode && <ArchiveLink entity="clients" />}
          right={
            <IconButton
              icon="plus"
              label={t('clients.list.new')}
              onPress={addClient}
            />
          }
        />
      }>
      <ListToolbar>
        <SearchField
          placeholder={t('clients.list.search')}
          value={query}
          onChangeText={setQuery}
        />
      </ListToolbar>
      <PagedList
        query={clients}
        renderItem={({item}) => (
          <ClientRow
            client={item}
            currency={currency}
            onPress={() =>
              navigation.navigate(SCREENS.client, {clientId: item.id})
            }
          />
        )}
        isFiltered={isFiltered}
        onClearFilters={() => setQuery('')}
        empty={
          <EmptyListView
            icon="storefront-outline"
            title={t('clients.list.emptyTitle')}
            message={t('clients.list.emptyMessage')}
            action={{
              icon: 'plus',
              label: t('clients.list.add'),
              onPress: addClient,
            }}
            secondaryAction={isFreeMode && importAction}
          />
        }
        onRefresh={refresh}
      />
    </ScreenContainer>
  );
});
