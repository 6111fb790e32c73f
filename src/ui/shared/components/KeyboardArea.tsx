import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '@ui/shared/hooks/useKeyboardHeight';

/** Fills the space between the status bar and the keyboard. */
export function KeyboardArea({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const style = { flex: 1, paddingTop: insets.top };

  // Android sends no event for a keyboard that stays open from the previous screen.
  if (Platform.OS === 'android') {
    return <View style={[style, { paddingBottom: keyboardHeight }]}>{children}</View>;
  }
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={style}>
      {children}
    </KeyboardAvoidingView>
  );
}
