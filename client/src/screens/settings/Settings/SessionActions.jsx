import {useTranslation} from 'react-i18next';
import {ActionButton, ListRow, useConfirmation} from '../../../components';
import {useSignOut} from '../../../hooks/useSignOut';
import {useSessionStore} from '../../../hooks/useStores';

export function SignOutButton() {
  const {t} = useTranslation();
  const signOut = useSignOut();
  return (
    <ActionButton
      variant="dangerTinted"
      icon="logout"
      label={t('auth.signOut.action')}
      onPress={signOut}
    />
  );
}

/** Leaves free mode for Sign-in. The trader's database stays on the phone. */
export function CompanySignInRow() {
  const {t} = useTranslation();
  const confirm = useConfirmation();
  const sessionStore = useSessionStore();

  async function openSignIn() {
    const isConfirmed = await confirm({
      title: t('settings.companySignIn.title'),
      message: t('settings.companySignIn.message'),
      confirmLabel: t('settings.companySignIn.action'),
    });
    if (isConfirmed) {
      await sessionStore.signOut();
    }
  }

  return (
    <ListRow
      icon="login"
      title={t('settings.companySignIn.title')}
      subtitle={t('settings.companySignIn.subtitle')}
      onPress={openSignIn}
    />
  );
}
