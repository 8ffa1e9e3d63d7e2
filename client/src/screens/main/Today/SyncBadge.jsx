import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StatusBadge} from '../../../components';
import {useStores} from '../../../hooks/useStores';
import {formatAsOf} from '../../../utils';

const SYNC_APPEARANCES = {
  synced: {tone: 'success', icon: 'cloud-check-outline'},
  syncing: {tone: 'primary', icon: 'cloud-sync-outline'},
  offline: {tone: 'warning', icon: 'cloud-off-outline'},
  failed: {tone: 'error', icon: 'cloud-alert-outline'},
};

function getSyncState({isOffline, error, lastSyncAt}) {
  if (isOffline) {
    return 'offline';
  }
  if (error) {
    return 'failed';
  }
  return lastSyncAt ? 'synced' : 'syncing';
}

export const SyncBadge = observer(function SyncBadge() {
  const {t} = useTranslation();
  const {syncStore} = useStores();
  const state = getSyncState(syncStore);
  const {lastSyncAt} = syncStore;
  const parts = [
    t(`today.sync.${state}`),
    lastSyncAt && formatAsOf(lastSyncAt),
  ];
  return (
    <StatusBadge
      {...SYNC_APPEARANCES[state]}
      label={parts.filter(Boolean).join(' · ')}
    />
  );
});
