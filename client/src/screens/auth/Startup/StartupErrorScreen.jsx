import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  Banner,
  EmptyListView,
  ScreenContainer,
  useConfirmation,
} from '../../../components';
import {useSessionStore} from '../../../hooks/useStores';
import {getErrorText} from '../../../utils';

const PROBLEMS = {
  STORAGE_FULL: {icon: 'harddisk', titleKey: 'auth.startup.storageFull'},
  DATABASE_DAMAGED: {
    icon: 'database-alert-outline',
    titleKey: 'auth.startup.damaged',
  },
  DATABASE_TOO_NEW: {icon: 'update', titleKey: 'auth.startup.tooNew'},
  MIGRATION_FAILED: {
    icon: 'database-cog-outline',
    titleKey: 'auth.startup.migrationFailed',
  },
};
const OTHER_PROBLEM = {
  icon: 'alert-circle-outline',
  titleKey: 'auth.startup.other',
};

/** The saved account's data did not open. No action deletes it. */
export const StartupErrorScreen = observer(function StartupErrorScreen() {
  const {t} = useTranslation();
  const sessionStore = useSessionStore();
  const confirm = useConfirmation();
  const {error} = sessionStore;
  const {icon, titleKey} = PROBLEMS[error.code] ?? OTHER_PROBLEM;

  async function startOver() {
    const isConfirmed = await confirm({
      title: t('auth.startOver.title'),
      message: t('auth.startOver.message'),
      confirmLabel: t('auth.startOver.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await sessionStore.startWithEmptyDatabase();
    }
  }

  return (
    <ScreenContainer>
      <EmptyListView
        icon={icon}
        tone="warning"
        title={t(titleKey)}
        message={getErrorText(error)}
        action={{
          label: t('common.actions.retry'),
          icon: 'refresh',
          onPress: () => sessionStore.start(),
        }}
        secondaryAction={{
          label: t('auth.startup.switchAccount'),
          onPress: () => sessionStore.signOut(),
        }}
      />
      <Banner
        tone="success"
        icon="shield-check"
        title={t('auth.startup.nothingDeleted')}
        message={t('auth.startup.keepApp')}
      />
      {error.code === 'DATABASE_DAMAGED' && (
        <ActionButton
          variant="dangerTinted"
          label={t('auth.startOver.action')}
          onPress={startOver}
        />
      )}
    </ScreenContainer>
  );
});
