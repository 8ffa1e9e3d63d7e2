import {useRef, useState} from 'react';

/**
 * Returns `{run, isPending, error}` for an async `action` whose failure stays
 * on the screen. Several controls may share `run`: one call runs at a time.
 */
export function useAsyncAction(action) {
  const isPendingRef = useRef(false);
  const [state, setState] = useState({isPending: false, error: null});

  async function run() {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setState({isPending: true, error: null});
    const error = await action().then(
      () => null,
      cause => cause,
    );
    isPendingRef.current = false;
    setState({isPending: false, error});
  }

  return {run, ...state};
}
