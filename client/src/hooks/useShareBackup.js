import {useTranslation} from 'react-i18next';
import {showToast} from '../components';
import {useStores} from './useStores';

/** Returns a press handler that shares a backup and confirms it in a toast. */
export function useShareBackup() {
  const {t} = useTranslation();
  const {dataFileStore} = useStores();
  return async function shareBackup() {
    if (await dataFileStore.shareBackup()) {
      showToast(t('files.settings.backupDone'));
    }
  };
}
