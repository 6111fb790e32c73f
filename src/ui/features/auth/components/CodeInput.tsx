import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

import { SIGN_IN_CODE_LENGTH } from '@domain/textInput';
import { Row } from '@ui/shared/components/Flex';
import { InputFrame } from '@ui/shared/components/TextField';
import { Typography } from '@ui/shared/components/Typography';

type CodeInputProps = { code: string; hasError: boolean; onChange(code: string): void };

/** One invisible field over six boxes, so that pasting and autofill work. */
export function CodeInput({ code, hasError, onChange }: CodeInputProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <InputFrame
            key={index}
            isFocused={index === code.length}
            hasError={hasError}
            style={styles.box}
          >
            <Typography variant="title">{code[index]}</Typography>
          </InputFrame>
        ))}
      </Row>
      <TextInput
        autoFocus
        // On Android, hiding the caret also hides Paste.
        caretHidden={Platform.OS === 'ios'}
        aria-label={t('signIn.code')}
        inputMode="numeric"
        autoComplete={Platform.OS === 'android' ? 'email-otp' : 'one-time-code'}
        value={code}
        onChangeText={text => onChange(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, height: 64, justifyContent: 'center' },
  // iOS ignores touches on a fully transparent view.
  input: { opacity: 0.02, color: 'transparent' },
});
