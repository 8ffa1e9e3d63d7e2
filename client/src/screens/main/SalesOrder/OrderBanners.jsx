import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components';
import {useOrderActions} from '../../../hooks/useOrderActions';
import {useStores} from '../../../hooks/useStores';
import {RefusalBanner} from './RefusalBanner';

const WAIT_APPEARANCES = {
  cancelling: {tone: 'warning', icon: 'cancel'},
  waitingForServer: {tone: 'warning', icon: 'cloud-upload-outline'},
  waitingForAccounting: {tone: 'primary', icon: 'cloud-check-outline'},
  waitingForDocument: {tone: 'primary', icon: 'file-clock-outline'},
};

/** Returns a key of WAIT_APPEARANCES, or null if the order waits for nothing. */
function getWaitReason({status, isModified, cancelRequested}) {
  if (cancelRequested) {
    return 'cancelling';
  }
  if (status === 'queued') {
    return isModified ? 'waitingForServer' : 'waitingForAccounting';
  }
  return status === 'sent' ? 'waitingForDocument' : null;
}

export function WaitBanner({order}) {
  const {t} = useTranslation();
  const reason = getWaitReason(order);
  return (
    reason && (
      <Banner
        {...WAIT_APPEARANCES[reason]}
        title={t(`orders.progress.${reason}.title`)}
        message={t(`orders.progress.${reason}.message`)}
      />
    )
  );
}

function NoticeBanner({notice}) {
  const {t} = useTranslation();
  const {syncStore} = useStores();
  const {openOrder} = useOrderActions();

  async function acknowledge() {
    await syncStore.dismissNotice(notice.id);
    if (notice.draftId) {
      openOrder({id: notice.draftId});
    }
  }

  return (
    <Banner
      tone="warning"
      message={t(`orders.notices.${notice.type}`)}
      action={{
        label: t(
          notice.draftId
            ? 'orders.notices.openDraft'
            : 'orders.notices.dismiss',
        ),
        onPress: acknowledge,
      }}
    />
  );
}

/** What needs the user's attention: a notice from sync, or a refusal. */
export function ProblemBanners({order, notice}) {
  const {t} = useTranslation();
  const isRefused = order.status === 'error';
  return (
    <>
      {notice && <NoticeBanner notice={notice} />}
      {isRefused && <RefusalBanner order={order} />}
      {isRefused && order.isModified && !order.errorCode && (
        <Banner
          icon="pencil-outline"
          message={t('orders.progress.unsentCorrection')}
        />
      )}
    </>
  );
}
