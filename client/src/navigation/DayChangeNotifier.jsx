import {useEffect, useRef} from 'react';
import {useToday} from '../hooks/useNow';
import {DAY_CHANGED_EVENT, i18n} from '../locales';

/** Renders translated components again on a new day, to renew relative dates. */
export function DayChangeNotifier() {
  const today = useToday();
  const renderedDay = useRef(today);

  useEffect(() => {
    if (today !== renderedDay.current) {
      renderedDay.current = today;
      i18n.emit(DAY_CHANGED_EVENT);
    }
  }, [today]);

  return null;
}
