import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  Banner,
  ButtonRow,
  showToast,
  useConfirmation,
} from '../../../components';
import {useStores} from '../../../hooks/useStores';
import {formatDate} from '../../../utils';

export function SaveBar({routeKey}) {
  const {t} = useTranslation();
  const {routeBuilderStore, syncStore} = useStores();
  const confirm = useConfirmation();

  async function saveRoute() {
    await routeBuilderStore.saveRoute(routeKey);
    showToast(
      t(
        syncStore.isOffline
          ? 'routeBuilder.savedOffline'
          : 'routeBuilder.saved',
      ),
    );
  }

  async function discardChanges() {
    const isConfirmed = await confirm({
      title: t('common.unsavedChanges.title'),
      message: t('routeBuilder.discardMessage'),
      confirmLabel: t('common.unsavedChanges.discard'),
      cancelLabel: t('common.unsavedChanges.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await routeBuilderStore.discardChanges(routeKey);
    }
  }

  return (
    <ButtonRow>
      <ActionButton
        variant="neutral"
        label={t('common.unsavedChanges.discard')}
        onPress={discardChanges}
      />
      <ActionButton label={t('routeBuilder.save')} onPress={saveRoute} />
    </ButtonRow>
  );
}

/** Leads back to the first of the `drafts` that were left on other routes. */
export function OtherDraftsBanner({drafts, users, onOpen}) {
  const {t} = useTranslation();
  if (drafts.length === 0) {
    return null;
  }
  const [{repId, date}] = drafts;
  const name = users.find(user => user.id === repId)?.name;
  return (
    <Banner
      tone="warning"
      icon="pencil-outline"
      title={t('routeBuilder.otherDrafts', {count: drafts.length})}
      message={[name, formatDate(date, 'weekday')].filter(Boolean).join(' · ')}
      onPress={() => onOpen({repId, date})}
    />
  );
}
