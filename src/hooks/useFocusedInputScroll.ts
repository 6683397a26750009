import { useRef } from 'react';
import {
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
  TextInput,
  type View,
} from 'react-native';

/** Room for the hint or the error under a field. */
const MARGIN_BELOW_INPUT = 48;

/** Scrolls the focused input back into view when the keyboard shrinks the scroll view. */
export function useFocusedInputScroll(isKeyboardVisible: boolean) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffset = useRef(0);

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
    scrollOffset.current = event.nativeEvent.contentOffset.y;
  }

  function handleLayout(event: LayoutChangeEvent) {
    if (!isKeyboardVisible || !contentRef.current) return;
    const viewportHeight = event.nativeEvent.layout.height;
    const input = TextInput.State.currentlyFocusedInput();
    input?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const requiredOffset = top + height + MARGIN_BELOW_INPUT - viewportHeight;
      if (requiredOffset > scrollOffset.current) {
        scrollViewRef.current?.scrollTo({ y: Math.min(requiredOffset, top) });
      }
    });
  }

  return {
    contentRef,
    scrollViewProps: {
      ref: scrollViewRef,
      onScroll: handleScroll,
      onLayout: handleLayout,
      scrollEventThrottle: 100,
    },
  };
}
