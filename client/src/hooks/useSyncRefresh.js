import {useStores} from './useStores';

/** Returns the pull-to-refresh handler of synced data; free mode has none. */
export function useSyncRefresh() {
  const {syncStore} = useStores();
  return syncStore ? () => syncStore.syncNow() : undefined;
}
