import {useContext, useEffect, useEffectEvent} from 'react';
import {FocusedFieldContext} from '../FormScrollView/FormScrollView';
import {TRANSITION_DURATION_MS} from './useSheetTransition';

/**
 * Replaces `autoFocus` inside a BottomSheet: Android shows no keyboard for a
 * field that takes the focus before the Modal's window has it.
 */
export function useFocusWhenOpen(focusField) {
  const focusedFieldRef = useContext(FocusedFieldContext);
  const focusUnlessTyping = useEffectEvent(() => {
    if (!focusedFieldRef.current) {
      focusField();
    }
  });

  useEffect(() => {
    const timer = setTimeout(() => focusUnlessTyping(), TRANSITION_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
}
