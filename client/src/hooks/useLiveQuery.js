import {NavigationContext} from '@react-navigation/native';
import {compareStructural, reaction} from 'mobx';
import {useCallback, useContext, useEffect, useRef, useState} from 'react';
import {useStores} from './useStores';

const INITIAL_STATE = {data: undefined, error: null, isLoading: true};

/**
 * Returns `{data, error, isLoading, reload}` of the async `query`, which must be
 * memoized with useCallback. It runs again after each commit while its screen
 * is visible, and when the screen regains focus. Earlier `data` stays until the
 * next result, and keeps its identity while the content is equal.
 */
export function useLiveQuery(query) {
  const {database} = useStores();
  const navigation = useContext(NavigationContext);
  const [state, setState] = useState(INITIAL_STATE);
  const runner = useRef({
    latestQuery: null,
    isRunning: false,
    isStale: false,
  }).current;

  // One run at a time: requests that arrive during a run share the next one.
  const reload = useCallback(async () => {
    runner.isStale = true;
    if (runner.isRunning) {
      return;
    }
    runner.isRunning = true;
    while (runner.isStale && runner.latestQuery) {
      runner.isStale = false;
      const startedQuery = runner.latestQuery;
      const result = await startedQuery().then(
        data => ({data, error: null, isLoading: false}),
        error => ({data: undefined, error, isLoading: false}),
      );
      if (startedQuery === runner.latestQuery) {
        setState(previous =>
          !result.error && compareStructural(previous, result)
            ? previous
            : result,
        );
      }
    }
    runner.isRunning = false;
  }, [runner]);

  useEffect(() => {
    runner.latestQuery = query;
    reload();
    const stopObserving = reaction(
      () => database.version,
      () => (navigation?.isFocused() ?? true) && reload(),
    );
    const removeFocusListener = navigation?.addListener('focus', reload);
    return () => {
      runner.latestQuery = null;
      stopObserving();
      removeFocusListener?.();
    };
  }, [database, navigation, query, reload, runner]);

  return {...state, reload};
}
