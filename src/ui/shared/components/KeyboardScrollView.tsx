import { type ReactNode, useCallback, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, type ScrollViewProps, TextInput, View } from 'react-native';

// Room for an error message below the input.
const INPUT_MARGIN = 48;

/** Scrolls to the focused input when the keyboard or a change of content would hide it. */
export function KeyboardScrollView({ children, ...props }: ScrollViewProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const visibleHeight = useRef(0);
  const scrollOffset = useRef(0);
  const previousInputTop = useRef(0);

  const scrollToFocusedInput = useCallback(() => {
    if (Keyboard.isVisible() && contentRef.current && visibleHeight.current > 0) {
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_left, top, _width, height) => {
          const minOffset = Math.min(top, top + height + INPUT_MARGIN - visibleHeight.current);
          // A user who has scrolled past the input stays there, unless the input itself moved up.
          const hasMovedAboveView = top < previousInputTop.current && top < scrollOffset.current;
          if (scrollOffset.current < minOffset || hasMovedAboveView) {
            scrollRef.current?.scrollTo({ y: Math.max(0, minOffset) });
          }
          previousInputTop.current = top;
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
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        visibleHeight.current = nativeEvent.layout.height;
        scrollToFocusedInput();
      }}
    >
      <View ref={contentRef}>{children}</View>
    </ScrollView>
  );
}
