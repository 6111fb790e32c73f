import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePasswordSignIn } from '@data/queries/session';
import { isCompleteAddress } from '@domain/emailAddresses';
import { Button } from '@ui/shared/components/Button';
import { Screen } from '@ui/shared/components/Screen';
import { ScrollBody } from '@ui/shared/components/ScrollBody';
import { TextButton } from '@ui/shared/components/TextButton';
import { Typography } from '@ui/shared/components/Typography';
import { formatError } from '@ui/shared/i18n/formatText';
import type { ScreenProps } from '@ui/shared/routes';

import { EmailField, PasswordField } from '../components/CredentialFields';
import { useCodeRequest } from '../hooks/useCodeRequest';
import { useFinishSignIn } from '../hooks/useFinishSignIn';

export function SignInPasswordScreen({ route }: ScreenProps<'SignInPassword'>): ReactNode {
  const { t } = useTranslation();
  const signIn = usePasswordSignIn();
  const codeRequest = useCodeRequest();
  const finishSignIn = useFinishSignIn();
  const [emailText, setEmailText] = useState(route.params.email);
  const [password, setPassword] = useState('');
  const [lastAction, setLastAction] = useState<'signIn' | 'reset'>();
  const email = emailText.trim();
  const isEmailValid = isCompleteAddress(email);

  function submitCredentials(): void {
    setLastAction('signIn');
    if (isEmailValid && password !== '' && !signIn.isPending) {
      signIn.mutate({ email, password }, { onSuccess: () => finishSignIn(route.params.next) });
    }
  }

  function resetPassword(): void {
    setLastAction('reset');
    if (isEmailValid) {
      codeRequest.requestCode(email, { name: 'SetPassword' });
    }
  }

  return (
    <Screen
      title={t('signIn.passwordTitle')}
      footer={
        <Button label={t('signIn.title')} isBusy={signIn.isPending} onPress={submitCredentials} />
      }
    >
      <ScrollBody isForm>
        <Typography color="muted">{t('signIn.passwordHint')}</Typography>
        <EmailField
          autoFocus={route.params.email === ''}
          value={emailText}
          onChangeText={setEmailText}
          errorMessage={
            lastAction && !isEmailValid ? t('errors.invalid_email') : codeRequest.errorMessage
          }
        />
        <PasswordField
          autoFocus={route.params.email !== ''}
          value={password}
          onChangeText={setPassword}
          onSubmitEditing={submitCredentials}
          errorMessage={
            lastAction === 'signIn' && password === ''
              ? t('signIn.passwordMissing')
              : formatError(t, signIn.error)
          }
        />
        <TextButton
          label={t('signIn.forgotPassword')}
          isDisabled={codeRequest.isPending}
          onPress={resetPassword}
        />
      </ScrollBody>
    </Screen>
  );
}
