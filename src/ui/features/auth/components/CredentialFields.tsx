import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@ui/shared/components/Icon';
import { TextField, type TextFieldProps } from '@ui/shared/components/TextField';
import { Touchable } from '@ui/shared/components/Touchable';

type CredentialFieldProps = Omit<TextFieldProps, 'label'>;

export function EmailField(props: CredentialFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('signIn.email')}
      placeholder={t('signIn.emailPlaceholder')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      {...props}
    />
  );
}

export function PasswordField({
  isNew,
  ...props
}: CredentialFieldProps & { isNew?: boolean }): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      label={t(isNew ? 'account.newPassword' : 'signIn.password')}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      returnKeyType="done"
      secureTextEntry={!isVisible}
      trailing={
        <Touchable
          role="button"
          label={t(isVisible ? 'signIn.hidePassword' : 'signIn.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
          style={styles.toggle}
        >
          <Icon name={isVisible ? 'eye-off-outline' : 'eye-outline'} />
        </Touchable>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  toggle: { alignItems: 'center' },
});
