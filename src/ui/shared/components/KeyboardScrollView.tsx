import { type ReactNode, useCallback, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, type ScrollViewProps, TextInput, View } from 'react-native';

// Room for an error message below the input.
const INPUT_MARGIN = 48;

/** Keeps the focused input in view when the keyboard shrinks this view or its content grows. */
export function KeyboardScrollView({ children, ...props }: ScrollViewProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const visibleHeight = useRef(0);

  const scrollToFocusedInput = useCallback(() => {
    if (Keyboard.isVisible() && contentRef.current && visibleHeight.current > 0) {
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_left, top, _width, height) => {
          const offset = Math.min(top, top + height + INPUT_MARGIN - visibleHeight.current);
          scrollRef.current?.scrollTo({ y: Math.max(0, offset) });
        },
      );
    }
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedInput);
    return () => subscription.remove();
  }, [scrollToFocusedInput]);

  return (
    <ScrollView
      {...props}
      ref={scrollRef}
      onContentSizeChange={scrollToFocusedInput}
      onLayout={({ nativeEvent }) => {
        visibleHeight.current = nativeEvent.layout.height;
        scrollToFocusedInput();
      }}
    >
      <View ref={contentRef}>{children}</View>
    </ScrollView>
  );
}
