import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components';
import {useStores} from '../../hooks/useStores';

/** Administration does not go through the outbox, so it needs the server. */
export const OfflineNotice = observer(function OfflineNotice() {
  const {t} = useTranslation();
  const {syncStore} = useStores();
  return syncStore.isOffline ? (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      message={t('admin.offline')}
    />
  ) : null;
});
