import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  ActionButton,
  ButtonRow,
  Card,
  EmptyListView,
  ErrorBanner,
  ListRow,
  QueryView,
  ScreenContainer,
  ScreenHeader,
  ThemedText,
  useConfirmation,
} from '../../../components';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {useStores} from '../../../hooks/useStores';
import {formatDate} from '../../../utils';

const CHANGE_ICONS = {
  saveClient: 'storefront',
  saveClientLocation: 'map-marker',
  saveRoute: 'map',
  checkIn: 'map-marker-check',
  savePlan: 'flag',
  recoverClient: 'storefront',
  recoverOrder: 'receipt-text',
  recoverPlan: 'flag',
  recoverRoute: 'map',
};

function describeSubject({subjectName, payload}) {
  const date = payload.date ?? payload.checkInAt;
  return [
    subjectName,
    date && formatDate(date),
    payload.month && formatDate(payload.month, 'month'),
  ]
    .filter(Boolean)
    .join(' · ');
}

function RejectedChangeCard({change}) {
  const {t} = useTranslation();
  const confirm = useConfirmation();
  const {syncStore} = useStores();

  async function discardChange() {
    const isConfirmed = await confirm({
      title: t('settings.rejected.discardTitle'),
      message: t('settings.rejected.discardMessage'),
      confirmLabel: t('settings.rejected.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await syncStore.discardRejectedChange(change.id);
    }
  }

  return (
    <Card>
      <ListRow
        icon={CHANGE_ICONS[change.type]}
        title={t(`settings.rejected.types.${change.type}`)}
        subtitle={describeSubject(change)}
        style={styles.subject}
      />
      <ErrorBanner
        error={{code: change.errorCode, message: change.errorText}}
      />
      <ButtonRow>
        <ActionButton
          isCompact
          variant="neutral"
          label={t('settings.rejected.discard')}
          onPress={discardChange}
        />
        <ActionButton
          isCompact
          icon="refresh"
          label={t('common.actions.retry')}
          onPress={() => syncStore.retryRejectedChange(change.id)}
        />
      </ButtonRow>
    </Card>
  );
}

export function RejectedChangesScreen() {
  const {t} = useTranslation();
  const {syncStore} = useStores();
  const query = useLiveQuery(
    useCallback(() => syncStore.listRejectedChanges(), [syncStore]),
  );

  return (
    <ScreenContainer
      header={<ScreenHeader title={t('settings.rejected.title')} />}>
      <QueryView
        query={query}
        empty={
          <EmptyListView
            icon="check-all"
            tone="success"
            title={t('settings.rejected.emptyTitle')}
            message={t('settings.rejected.emptyMessage')}
          />
        }>
        {changes => (
          <>
            <ThemedText color="secondary">
              {t('settings.rejected.message')}
            </ThemedText>
            {changes.map(change => (
              <RejectedChangeCard key={change.id} change={change} />
            ))}
          </>
        )}
      </QueryView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({subject: {paddingVertical: 0}});
