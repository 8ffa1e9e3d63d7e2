import {useTranslation} from 'react-i18next';
import {
  Banner,
  BottomSheet,
  showToast,
  SubmitButton,
  ThemedText,
} from '../../../components';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useStores} from '../../../hooks/useStores';
import {OpenWorkRows} from './OpenWorkRows';

function DeactivationButton({user, onDeactivated}) {
  const {t} = useTranslation();
  const {adminStore} = useStores();
  const submission = useAsyncAction(async () => {
    await adminStore.updateUser(user.id, {active: false});
    showToast(t('admin.deactivation.completed'));
    onDeactivated();
  });
  return (
    <SubmitButton
      variant="danger"
      label={t('admin.deactivation.action')}
      submission={submission}
    />
  );
}

export function DeactivationSheet({user, isVisible, onClose}) {
  const {t} = useTranslation();
  return (
    <BottomSheet
      title={t('admin.deactivation.title', {name: user.name})}
      isVisible={isVisible}
      onClose={onClose}
      footer={<DeactivationButton user={user} onDeactivated={onClose} />}>
      <ThemedText color="secondary">
        {t('admin.deactivation.message')}
      </ThemedText>
      <OpenWorkRows user={user} />
      <Banner tone="warning" message={t('admin.deactivation.warning')} />
    </BottomSheet>
  );
}
