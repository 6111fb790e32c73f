import { type PropsWithChildren, type ReactNode, useState } from 'react';
import {
  Platform,
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { CONTROL_HEIGHT, RADII, SPACING } from '@ui/shared/theme/metrics';
import { INPUT_TEXT_STYLE, TEXT_VARIANTS } from '@ui/shared/theme/typography';
import { useTheme } from '@ui/shared/theme/useTheme';

import { useTextScale } from './AppSizeProvider';
import { ErrorText } from './ErrorText';
import { Column, Row } from './Flex';
import { Typography } from './Typography';

type InputFrameProps = PropsWithChildren<{
  isFocused: boolean;
  hasError?: boolean;
  style?: StyleProp<ViewStyle>;
}>;

export function InputFrame({ isFocused, hasError, style, children }: InputFrameProps): ReactNode {
  const { colors } = useTheme();
  const validColor = isFocused ? colors.primary : colors.divider;
  const frameColors = {
    backgroundColor: colors.card,
    borderColor: hasError ? colors.live : validColor,
  };
  return <Row style={[styles.frame, frameColors, style]}>{children}</Row>;
}

export type TextFieldProps = TextInputProps & {
  label: string;
  isLabelHidden?: boolean;
  errorMessage?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
};

export function TextField({
  label,
  isLabelHidden,
  errorMessage,
  leading,
  trailing,
  ...props
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const scale = useTextScale(TEXT_VARIANTS.body.maxScale);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column>
      {!isLabelHidden && (
        <Typography aria-hidden variant="overline" color="muted" style={styles.label}>
          {label}
        </Typography>
      )}
      <InputFrame isFocused={isFocused} hasError={errorMessage !== undefined} style={styles.field}>
        {leading}
        <TextInput
          aria-label={label}
          autoCorrect={false}
          placeholderTextColor={colors.muted}
          selectionColor={Platform.select({ ios: colors.primary })}
          allowFontScaling={false}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            INPUT_TEXT_STYLE,
            styles.input,
            { color: colors.text, fontSize: INPUT_TEXT_STYLE.fontSize * scale },
          ]}
          {...props}
        />
        {trailing}
      </InputFrame>
      <ErrorText message={errorMessage} />
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1.5, borderRadius: RADII.control },
  field: { flexWrap: 'wrap', rowGap: 0, paddingHorizontal: SPACING.md },
  label: { paddingHorizontal: SPACING.xs },
  input: {
    flex: 1,
    minWidth: '70%',
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
});
