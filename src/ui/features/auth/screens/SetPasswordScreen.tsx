import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@data/api/ApiError';
import { useProfileQuery, useSetPassword } from '@data/queries/profile';
import { hasValidLength, PASSWORD_LENGTH } from '@domain/textInput';
import { OnlineButton } from '@ui/shared/components/OnlineButton';
import { Screen } from '@ui/shared/components/Screen';
import { ScrollBody } from '@ui/shared/components/ScrollBody';
import { useShowToast } from '@ui/shared/components/ToastProvider';
import { Typography } from '@ui/shared/components/Typography';
import { formatError } from '@ui/shared/i18n/formatText';
import type { ScreenProps } from '@ui/shared/routes';

import { PasswordField } from '../components/CredentialFields';
import { useCodeRequest } from '../hooks/useCodeRequest';

export function SetPasswordScreen({ navigation }: ScreenProps<'SetPassword'>): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { data: profile } = useProfileQuery();
  const { reset: resetMutation, ...saveMutation } = useSetPassword();
  const codeRequest = useCodeRequest();
  const [password, setPassword] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isValid = hasValidLength(password, PASSWORD_LENGTH);
  const needsNewSignIn = hasErrorCode(saveMutation.error, 'recent_sign_in_required');

  // On return from the code screen, the typed password can be saved again.
  useEffect(() => navigation.addListener('focus', resetMutation), [navigation, resetMutation]);

  function savePassword(): void {
    setHasSubmitted(true);
    if (isValid && !saveMutation.isPending) {
      saveMutation.mutate(password, {
        onSuccess() {
          showToast({ icon: 'check-circle-outline', title: t('account.passwordSaved') });
          navigation.goBack();
        },
      });
    }
  }

  const action =
    needsNewSignIn && profile
      ? {
          label: t('signIn.sendCode'),
          isBusy: codeRequest.isPending,
          onPress: () => codeRequest.requestCode(profile.email),
        }
      : { label: t('common.save'), isBusy: saveMutation.isPending, onPress: savePassword };
  return (
    <Screen
      title={t(profile?.hasPassword ? 'account.changePassword' : 'account.setPassword')}
      footer={<OnlineButton {...action} />}
    >
      <ScrollBody isForm>
        <Typography color="muted">{t('account.passwordHint')}</Typography>
        <PasswordField
          isNew
          autoFocus
          value={password}
          onChangeText={setPassword}
          onSubmitEditing={savePassword}
          errorMessage={
            hasSubmitted && !isValid
              ? t('common.lengthHint', PASSWORD_LENGTH)
              : (codeRequest.errorMessage ?? formatError(t, saveMutation.error))
          }
        />
      </ScrollBody>
    </Screen>
  );
}
