import {useEffect, useEffectEvent, useState} from 'react';
import {Platform} from 'react-native';
import {useSharedValue, withTiming} from 'react-native-reanimated';

export const TRANSITION_DURATION_MS = 200;

/**
 * Keeps the Modal presented during the closing animation. iOS can present
 * nothing else until the Modal's `onDismiss`, so `onHidden` waits for it.
 */
export function useSheetTransition(isVisible, onHidden) {
  const [isPresented, setIsPresented] = useState(isVisible);
  const progress = useSharedValue(0);
  const hasDismissEvent = Platform.OS === 'ios';

  if (isVisible && !isPresented) {
    setIsPresented(true);
  }

  const finishClosing = useEffectEvent(() => {
    setIsPresented(false);
    if (!hasDismissEvent) {
      onHidden?.();
    }
  });

  useEffect(() => {
    if (!isPresented) {
      return;
    }
    progress.set(
      withTiming(isVisible ? 1 : 0, {duration: TRANSITION_DURATION_MS}),
    );
    if (!isVisible) {
      const timer = setTimeout(() => finishClosing(), TRANSITION_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [isVisible, isPresented, progress]);

  return {
    isPresented,
    progress,
    onDismiss: hasDismissEvent ? onHidden : undefined,
  };
}
