import {useCallback} from 'react';
import {WeekStrip} from '../../../components';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {useStores} from '../../../hooks/useStores';

/** The week of `date`, with the days on which `repId` has a route. */
export function RouteWeek({repId, date, today, selectDate}) {
  const {routeStore} = useStores();
  const {data: routeDates} = useLiveQuery(
    useCallback(
      () => routeStore.listWeekRouteDates(repId, date),
      [date, repId, routeStore],
    ),
  );
  return (
    <WeekStrip
      value={date}
      today={today}
      routeDates={routeDates}
      onChange={selectDate}
    />
  );
}
