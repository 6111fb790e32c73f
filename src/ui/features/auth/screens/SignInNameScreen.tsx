import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useChangeDisplayName } from '@data/queries/profile';
import { DISPLAY_NAME_LENGTH } from '@domain/textInput';
import { FormIntro } from '@ui/shared/components/FormIntro';
import { NameForm } from '@ui/shared/components/NameForm';
import type { ScreenProps } from '@ui/shared/routes';

import { useFinishSignIn } from '../hooks/useFinishSignIn';

export function SignInNameScreen({ route }: ScreenProps<'SignInName'>): ReactNode {
  const { t } = useTranslation();
  const renameMutation = useChangeDisplayName();
  const finishSignIn = useFinishSignIn();
  const openNextScreen = (): void => finishSignIn(route.params.next);

  return (
    <NameForm
      headerAction={{ label: t('signIn.skip'), onPress: openNextScreen }}
      fieldLabel={t('account.displayName')}
      submitLabel={t('signIn.continue')}
      length={DISPLAY_NAME_LENGTH}
      mutation={renameMutation}
      onSubmit={name => renameMutation.mutate(name, { onSuccess: openNextScreen })}
    >
      <FormIntro
        icon="account-edit-outline"
        title={t('signIn.nameTitle')}
        message={t('signIn.nameHint')}
      />
    </NameForm>
  );
}
