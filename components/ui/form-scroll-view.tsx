import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, type ScrollViewProps, TextInput } from 'react-native';

/** Room under the focused field for its error message. */
const FIELD_MARGIN = 40;

/** Keeps the focused field in view when a `KeyboardAvoidingView` shortens the scroll view. */
export function FormScrollView(
  props: Omit<ScrollViewProps, 'onLayout' | 'onScroll'>,
): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const viewportRef = useRef({ top: 0, height: 0 });

  const revealFocusedField = useCallback(() => {
    const nativeScrollView = scrollViewRef.current?.getNativeScrollRef();
    if (!nativeScrollView) return;
    // The measurement ignores the scroll offset, and fails for a field outside this scroll view.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      nativeScrollView,
      (_left, fieldTop, _width, fieldHeight) => {
        const { top, height } = viewportRef.current;
        const requiredTop = Math.min(fieldTop, fieldTop + fieldHeight + FIELD_MARGIN - height);
        if (requiredTop > top) scrollViewRef.current?.scrollTo({ y: requiredTop });
      },
    );
  }, []);

  // The view is shortened before this event on iOS, and after it on Android.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedField);
    return () => subscription.remove();
  }, [revealFocusedField]);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        if (Keyboard.isVisible()) revealFocusedField();
      }}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.top = nativeEvent.contentOffset.y;
      }}
      {...props}
    />
  );
}
