import {createContext, useImperativeHandle, useRef} from 'react';
import {ScrollView} from 'react-native';
import {SPACING} from '../../constants';

/** Holds a ref to the view of the TextField that has the focus. */
export const FocusedFieldContext = createContext(null);

/**
 * Keeps the focused TextField visible when the keyboard shortens the view,
 * which iOS does not do for a multiline field. A tap reaches a control while
 * the keyboard is open.
 */
export function FormScrollView({ref, onLayout, onScroll, ...scrollProps}) {
  const scrollRef = useRef(null);
  const focusedFieldRef = useRef(null);
  const offsetRef = useRef(0);
  useImperativeHandle(ref, () => scrollRef.current, []);

  function revealFocusedField(visibleHeight) {
    focusedFieldRef.current?.measureLayout(
      scrollRef.current.getInnerViewRef(),
      (left, top, width, height) => {
        const y = Math.min(top, top + height + SPACING.md - visibleHeight);
        if (y > offsetRef.current) {
          scrollRef.current?.scrollTo({y});
        }
      },
    );
  }

  return (
    <FocusedFieldContext value={focusedFieldRef}>
      <ScrollView
        {...scrollProps}
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        onLayout={event => {
          revealFocusedField(event.nativeEvent.layout.height);
          onLayout?.(event);
        }}
        onScroll={event => {
          offsetRef.current = event.nativeEvent.contentOffset.y;
          onScroll?.(event);
        }}
      />
    </FocusedFieldContext>
  );
}
