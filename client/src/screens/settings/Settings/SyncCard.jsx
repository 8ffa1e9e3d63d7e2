import {observer} from 'mobx-react-lite';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  ActionButton,
  Card,
  ListRow,
  showToast,
  ThemedText,
} from '../../../components';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {useStores} from '../../../hooks/useStores';
import {formatAsOf, getErrorText} from '../../../utils';

const SYNC_APPEARANCES = {
  offline: {icon: 'cloud-off-outline', tone: 'warning'},
  failed: {icon: 'cloud-alert', tone: 'error'},
  loading: {icon: 'cloud-download', tone: 'primary'},
  unsent: {icon: 'cloud-upload', tone: 'warning'},
  synced: {icon: 'cloud-check-variant', tone: 'success'},
};

function getSyncState(syncStore, unsentCount) {
  if (syncStore.isOffline) {
    return 'offline';
  }
  if (syncStore.error) {
    return 'failed';
  }
  if (!syncStore.isHistoryLoaded) {
    return 'loading';
  }
  return unsentCount > 0 ? 'unsent' : 'synced';
}

export const SyncCard = observer(function SyncCard() {
  const {t} = useTranslation();
  const {syncStore} = useStores();
  const {data: unsentWork} = useLiveQuery(
    useCallback(() => syncStore.countUnsentWork(), [syncStore]),
  );
  const unsentCount = unsentWork
    ? unsentWork.queuedOrderCount + unsentWork.otherChangeCount
    : 0;
  const syncState = getSyncState(syncStore, unsentCount);
  const {lastSyncAt} = syncStore;

  async function syncNow() {
    await syncStore.syncNow();
    if (syncStore.isOffline) {
      showToast(t('errors.NETWORK_ERROR'), 'warning');
    }
  }

  return (
    <Card>
      <ListRow
        {...SYNC_APPEARANCES[syncState]}
        title={t(`settings.sync.states.${syncState}`)}
        subtitle={
          lastSyncAt && t('settings.sync.last', {time: formatAsOf(lastSyncAt)})
        }
        style={styles.status}>
        {unsentCount > 0 && (
          <ThemedText variant="captionStrong" color="warning">
            {t('settings.sync.unsent', {count: unsentCount})}
          </ThemedText>
        )}
      </ListRow>
      {syncState === 'failed' && (
        <ThemedText color="error">{getErrorText(syncStore.error)}</ThemedText>
      )}
      <ActionButton
        isCompact
        variant="tinted"
        icon="sync"
        label={t('settings.sync.action')}
        onPress={syncNow}
      />
    </Card>
  );
});

const styles = StyleSheet.create({status: {paddingVertical: 0}});
