import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isCompleteAddress } from '@domain/emailAddresses';
import { Button } from '@ui/shared/components/Button';
import { FormIntro } from '@ui/shared/components/FormIntro';
import { Screen } from '@ui/shared/components/Screen';
import { ScrollBody } from '@ui/shared/components/ScrollBody';
import { TextButton } from '@ui/shared/components/TextButton';
import type { ScreenProps } from '@ui/shared/routes';

import { EmailField } from '../components/CredentialFields';
import { useCodeRequest } from '../hooks/useCodeRequest';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactNode {
  const { next } = route.params;
  const { t } = useTranslation();
  const codeRequest = useCodeRequest();
  const [text, setText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const email = text.trim();

  function submitAddress(): void {
    setHasSubmitted(true);
    if (isCompleteAddress(email) && !codeRequest.isPending) {
      codeRequest.requestCode(email, next);
    }
  }

  return (
    <Screen
      footer={
        <Button
          label={t('signIn.sendCode')}
          isBusy={codeRequest.isPending}
          onPress={submitAddress}
        />
      }
    >
      <ScrollBody isForm>
        <FormIntro icon="bugle" title={t('signIn.title')} message={t('signIn.hint')} />
        <EmailField
          autoFocus
          returnKeyType="send"
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitAddress}
          errorMessage={
            hasSubmitted && !isCompleteAddress(email)
              ? t('errors.invalid_email')
              : codeRequest.errorMessage
          }
        />
        <TextButton
          label={t('signIn.usePassword')}
          onPress={() => navigation.navigate('SignInPassword', { email, next })}
        />
      </ScrollBody>
    </Screen>
  );
}
