import {findOpenVisit, isPlannedStop} from '@routebook/domain';
import {useTranslation} from 'react-i18next';
import {useStores} from '../../../hooks/useStores';

/**
 * Returns `{currentStop, leaveAction}`: the open visit, otherwise the first
 * planned stop. `leaveAction` moves on from a visit that brought no order.
 */
export function useCurrentStop(stops) {
  const {t} = useTranslation();
  const {routeStore} = useStores();
  const openVisit = findOpenVisit(stops);
  const nextStop = stops.find(isPlannedStop);

  if (!openVisit || openVisit.id === routeStore.leftStopId) {
    return {currentStop: nextStop, leaveAction: null};
  }
  return {
    currentStop: openVisit,
    leaveAction: {
      label: t(nextStop ? 'route.nextStop' : 'route.finish'),
      onPress: () => routeStore.leaveVisit(openVisit),
    },
  };
}
