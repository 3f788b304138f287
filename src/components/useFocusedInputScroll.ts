import { type RefObject, useRef } from 'react';
import { Platform, type ScrollView, type ScrollViewProps, TextInput, type View } from 'react-native';

// Leaves room for the field's border and one line of its error.
const FIELD_CLEARANCE = 32;

/**
 * Returns the props that keep the focused input in view when the keyboard shrinks a `ScrollView`.
 * Android and browsers do that themselves. iOS scrolls only on focus, before the view has shrunk.
 */
export function useFocusedInputScroll(): ScrollViewProps & { ref?: RefObject<ScrollView | null> } {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffset = useRef(0);
  if (Platform.OS !== 'ios') return {};

  function scrollToFocusedInput(viewportHeight: number): void {
    if (!contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const minimumOffset = Math.min(y, y + height + FIELD_CLEARANCE - viewportHeight);
      if (minimumOffset > scrollOffset.current)
        scrollViewRef.current?.scrollTo({ y: minimumOffset, animated: false });
    });
  }

  return {
    ref: scrollViewRef,
    innerViewRef: contentRef as RefObject<View>,
    onLayout: (event) => scrollToFocusedInput(event.nativeEvent.layout.height),
    onScroll: (event) => {
      scrollOffset.current = event.nativeEvent.contentOffset.y;
    },
  };
}
