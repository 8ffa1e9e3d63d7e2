import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner, ErrorBanner} from '../components';
import {SCREENS} from '../constants';
import {useLiveQuery} from '../hooks/useLiveQuery';
import {useStores} from '../hooks/useStores';

const STORAGE_ERROR_CODES = ['STORAGE_FULL', 'DATABASE_DAMAGED'];

/** Shows, on every tab, a sync problem that only the user can resolve. */
export const SyncAlertBar = observer(function SyncAlertBar() {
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
  if (STORAGE_ERROR_CODES.includes(syncStore.error?.code)) {
    return <ErrorBanner error={syncStore.error} style={styles.bar} />;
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

const styles = StyleSheet.create({bar: {borderRadius: 0}});
