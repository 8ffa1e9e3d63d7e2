import {createScanFilter} from '@routebook/domain';
import {useEffect, useRef, useState} from 'react';

const TICK_INTERVAL_MS = 100;

/**
 * Returns a predicate that is true for the first read of each presentation of a
 * code. Time is counted in timer ticks: a blocked JavaScript thread delivers no
 * reads, and by the wall clock that would look like the code leaving the view.
 */
export function useScanFilter() {
  const [isNewPresentation] = useState(createScanFilter);
  const elapsedMsRef = useRef(0);

  useEffect(() => {
    const timer = setInterval(() => {
      elapsedMsRef.current += TICK_INTERVAL_MS;
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return code => isNewPresentation(code, elapsedMsRef.current);
}
