import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';

const DOUBLE_TAP_INTERVAL_MS = 350;

/** False until the screen has been in front for longer than a double tap takes. */
export function useIsSettled() {
  const [isSettled, setIsSettled] = useState(false);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(
        () => setIsSettled(true),
        DOUBLE_TAP_INTERVAL_MS,
      );
      return () => {
        clearTimeout(timer);
        setIsSettled(false);
      };
    }, []),
  );
  return isSettled;
}
