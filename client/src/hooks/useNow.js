import {toDateKey} from '@routebook/domain';
import {useEffect, useState} from 'react';
import {useAdapters} from './useStores';

const MINUTE_MS = 60 * 1000;

/** The current time, renewed as each minute begins and when the app resumes. */
export function useNow() {
  const {appState} = useAdapters();
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const timer = setTimeout(
      () => setNow(new Date()),
      MINUTE_MS - (now.getTime() % MINUTE_MS),
    );
    return () => clearTimeout(timer);
  }, [now]);
  useEffect(() => appState.subscribe(() => setNow(new Date())), [appState]);

  return now;
}

export function useToday() {
  return toDateKey(useNow());
}

/** Returns `{date, today, selectDate}`. Until another day is chosen, `date` follows today. */
export function useSelectedDate() {
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState(null);
  return {
    today,
    date: selectedDate ?? today,
    selectDate: date => setSelectedDate(date === today ? null : date),
  };
}
