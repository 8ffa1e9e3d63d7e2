import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DateSheet, IconButton, WeekStrip} from '../../../components';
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

export function CalendarButton({date, selectDate}) {
  const {t} = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <IconButton
        icon="calendar-month-outline"
        label={t('route.chooseDay')}
        onPress={() => setIsVisible(true)}
      />
      <DateSheet
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        title={t('route.chooseDay')}
        value={date}
        onChange={selectDate}
      />
    </>
  );
}
