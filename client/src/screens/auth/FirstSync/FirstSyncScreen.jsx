import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  ActionButton,
  AppLogo,
  Banner,
  ErrorBanner,
  IconTile,
  LinkButton,
  ProgressBar,
  RowGroup,
  ScreenContainer,
  ThemedText,
} from '../../../components';
import {SCREENS, SPACING} from '../../../constants';
import {useSignOut} from '../../../hooks/useSignOut';
import {useStores} from '../../../hooks/useStores';
import {formatQuantity} from '../../../utils';

function TableProgress({icon, label, progress: {received, total}}) {
  const {t} = useTranslation();
  const isComplete = total !== null && received >= total;
  const tone = isComplete ? 'success' : 'primary';
  const valueText =
    total === null
      ? t('auth.firstSync.waiting')
      : t('auth.firstSync.progress', {
          received: formatQuantity(Math.min(received, total)),
          total: formatQuantity(total),
        });
  return (
    <View style={styles.row}>
      <IconTile icon={isComplete ? 'check' : icon} tone={tone} />
      <ProgressBar
        label={label}
        valueText={valueText}
        percent={isComplete ? 100 : total && (100 * received) / total}
        tone={tone}
        style={styles.bar}
      />
    </View>
  );
}

/** Shown until clients and goods have arrived. The history loads afterwards. */
export const FirstSyncScreen = observer(function FirstSyncScreen({navigation}) {
  const {t} = useTranslation();
  const {companyStore, syncStore} = useStores();
  const signOut = useSignOut();
  const {error, isOffline, isPasswordRequired} = syncStore;

  function retrySync() {
    return isPasswordRequired
      ? navigation.navigate(SCREENS.passwordPrompt)
      : syncStore.syncNow();
  }

  return (
    <ScreenContainer>
      <View style={styles.content}>
        <AppLogo />
        <View style={styles.titles}>
          <ThemedText role="heading" variant="title" align="center">
            {companyStore.company
              ? t('auth.firstSync.companyTitle', {
                  name: companyStore.company.name,
                })
              : t('auth.firstSync.title')}
          </ThemedText>
          <ThemedText color="secondary" align="center">
            {t('auth.firstSync.message')}
          </ThemedText>
        </View>
        <RowGroup>
          <TableProgress
            icon="storefront"
            label={t('common.tabs.clients')}
            progress={syncStore.getProgress('clients')}
          />
          <TableProgress
            icon="archive"
            label={t('common.tabs.goods')}
            progress={syncStore.getProgress('products')}
          />
        </RowGroup>
        {isOffline ? (
          <Banner
            tone="warning"
            icon="cloud-off-outline"
            title={t('auth.firstSync.offlineTitle')}
            message={t('auth.firstSync.offlineMessage')}
          />
        ) : (
          <ErrorBanner title={t('auth.firstSync.errorTitle')} error={error} />
        )}
        {(isOffline || error) && (
          <ActionButton
            icon="refresh"
            label={t('common.actions.retry')}
            onPress={retrySync}
          />
        )}
      </View>
      <LinkButton label={t('auth.signOut.action')} onPress={signOut} />
    </ScreenContainer>
  );
});

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.lg,
  },
  titles: {gap: SPACING.xs, padding: SPACING.sm},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  bar: {flex: 1},
});
