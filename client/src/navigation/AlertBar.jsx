import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner, ErrorBanner} from '../components';
import {SCREENS} from '../constants';
import {useLiveQuery} from '../hooks/useLiveQuery';
import {useStores} from '../hooks/useStores';

const SyncAlert = observer(function SyncAlert() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {syncStore} = useStores();
  const {data: rejectedChanges = []} = useLiveQuery(
    useCallback(() => syncStore.listRejectedChanges(), [syncStore]),
  );

  if (syncStore.isPasswordRequired) {
    return (
      <Banner
        tone="warning"
        icon="lock"
        title={t('auth.passwordPrompt.alert')}
        onPress={() => navigation.navigate(SCREENS.passwordPrompt)}
        style={styles.bar}
      />
    );
  }
  return rejectedChanges.length > 0 ? (
    <Banner
      tone="error"
      title={t('settings.rejected.alert', {count: rejectedChanges.length})}
      onPress={() => navigation.navigate(SCREENS.rejectedChanges)}
      style={styles.bar}
    />
  ) : null;
});

/** Shows, on every tab, a problem that only the user can resolve. */
export const AlertBar = observer(function AlertBar() {
  const {t} = useTranslation();
  const {database, syncStore} = useStores();
  if (database.storageError) {
    return (
      <ErrorBanner
        error={database.storageError}
        action={{
          label: t('common.actions.close'),
          onPress: () => database.dismissStorageError(),
        }}
        style={styles.bar}
      />
    );
  }
  return syncStore ? <SyncAlert /> : null;
});

const styles = StyleSheet.create({bar: {borderRadius: 0}});
