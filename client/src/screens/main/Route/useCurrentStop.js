import {findOpenVisit, isPlannedStop} from '@routebook/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

/**
 * Returns `{currentStop, leaveAction}`: the open visit, otherwise the first
 * planned stop. `leaveAction` moves on from a visit that brought no order.
 */
export function useCurrentStop(stops) {
  const {t} = useTranslation();
  const [leftStopId, setLeftStopId] = useState(null);
  const openVisit = findOpenVisit(stops);
  const nextStop = stops.find(isPlannedStop);

  if (!openVisit || openVisit.id === leftStopId) {
    return {currentStop: nextStop, leaveAction: null};
  }
  return {
    currentStop: openVisit,
    leaveAction: {
      label: t(nextStop ? 'route.nextStop' : 'route.finish'),
      onPress: () => setLeftStopId(openVisit.id),
    },
  };
}
