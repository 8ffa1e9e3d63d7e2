import {useTranslation} from 'react-i18next';
import {showErrorToast, showToast, useConfirmation} from '../../../components';
import {useStores} from '../../../hooks/useStores';

/** Returns `checkIn(stop)`, which resolves once the visit is saved. */
export function useCheckIn() {
  const {t} = useTranslation();
  const {routeStore} = useStores();
  const confirm = useConfirmation();

  function confirmPrompt() {
    return confirm({
      title: t('route.location.title'),
      message: t('route.location.message'),
      confirmLabel: t('route.location.continue'),
      cancelLabel: t('route.location.notNow'),
    });
  }

  async function locateVisit(visit) {
    if (!(await routeStore.locateVisit(visit, confirmPrompt))) {
      showToast(t('route.location.missing'), 'warning');
    }
  }

  return async function checkIn(stop) {
    const visit = await routeStore.checkIn(stop);
    // Not awaited: a position takes seconds, and the rep can go on meanwhile.
    locateVisit(visit).catch(showErrorToast);
  };
}
