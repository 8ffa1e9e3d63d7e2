import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ListToolbar, PagedList, SearchField} from '../../../components';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {usePagedQuery} from '../../../hooks/usePagedQuery';
import {useStores} from '../../../hooks/useStores';
import {useSyncRefresh} from '../../../hooks/useSyncRefresh';

/** The active clients under a search field. `listProps` go to the PagedList. */
export function ClientSearchList(listProps) {
  const {t} = useTranslation();
  const {clientStore} = useStores();
  const refresh = useSyncRefresh();
  const [query, setQuery] = useState('');
  const clients = usePagedQuery(
    useCallback(
      page => clientStore.searchClients({query}, page),
      [clientStore, query],
    ),
  );
  const {data: clientCount} = useLiveQuery(
    useCallback(() => clientStore.countClients(), [clientStore]),
  );

  return (
    <>
      {clientCount !== 0 && (
        <ListToolbar>
          <SearchField
            placeholder={t('clients.list.search')}
            value={query}
            onChangeText={setQuery}
          />
        </ListToolbar>
      )}
      <PagedList
        query={clients}
        isFiltered={query !== ''}
        onClearFilters={() => setQuery('')}
        onRefresh={refresh}
        {...listProps}
      />
    </>
  );
}
