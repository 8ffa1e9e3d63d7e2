import {useTranslation} from 'react-i18next';
import {useConfirmation} from '../components';
import {useSessionStore, useStores} from './useStores';

const UNSENT_COUNT_NAMES = [
  'queuedOrderCount',
  'draftCount',
  'editedOrderCount',
  'otherChangeCount',
];

/** Returns a function that says what is unsent, asks, and signs out. */
export function useSignOut() {
  const {t} = useTranslation();
  const confirm = useConfirmation();
  const sessionStore = useSessionStore();
  const {syncStore} = useStores();

  function describeUnsentWork(unsentWork) {
    const list = UNSENT_COUNT_NAMES.filter(name => unsentWork[name] > 0)
      .map(name => `•  ${t(`auth.signOut.${name}`, {count: unsentWork[name]})}`)
      .join('\n');
    return t('auth.signOut.unsentMessage', {list});
  }

  return async function signOut() {
    const unsentWork = await syncStore.countUnsentWork();
    const syncedMessageKey = syncStore.isPasswordRequired
      ? 'auth.signOut.sessionEndedMessage'
      : 'auth.signOut.message';
    const isConfirmed = await confirm({
      title: t(
        unsentWork.isEmpty ? 'auth.signOut.title' : 'auth.signOut.unsentTitle',
      ),
      message: unsentWork.isEmpty
        ? t(syncedMessageKey)
        : describeUnsentWork(unsentWork),
      confirmLabel: t('auth.signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await sessionStore.signOut();
    }
  };
}
