import {useRef, useState} from 'react';
import {showErrorToast} from '../Toast/Toast';

/**
 * Ignores presses while the promise of the last `onPress` is pending, and
 * shows its error in a toast.
 */
export function useGuardedPress(onPress) {
  // Two taps can arrive before the next render, so state alone is no guard.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function handlePress() {
    if (isPendingRef.current) {
      return;
    }
    try {
      const result = onPress?.();
      if (result?.then) {
        isPendingRef.current = true;
        setIsPending(true);
        await result;
      }
    } catch (error) {
      showErrorToast(error);
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return {handlePress, isPending};
}
