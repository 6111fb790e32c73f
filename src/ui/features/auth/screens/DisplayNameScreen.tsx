import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useChangeDisplayName, useProfileQuery } from '@data/queries/profile';
import { DISPLAY_NAME_LENGTH } from '@domain/textInput';
import { NameForm } from '@ui/shared/components/NameForm';
import { Typography } from '@ui/shared/components/Typography';
import type { ScreenProps } from '@ui/shared/routes';

export function DisplayNameScreen({ navigation }: ScreenProps<'DisplayName'>): ReactNode {
  const { t } = useTranslation();
  const { data: profile } = useProfileQuery();
  const renameMutation = useChangeDisplayName();
  return (
    <NameForm
      title={t('account.displayName')}
      fieldLabel={t('account.displayName')}
      submitLabel={t('common.save')}
      initialName={profile?.displayName}
      length={DISPLAY_NAME_LENGTH}
      mutation={renameMutation}
      onSubmit={name => renameMutation.mutate(name, { onSuccess: () => navigation.goBack() })}
    >
      <Typography color="muted">{t('signIn.nameHint')}</Typography>
    </NameForm>
  );
}
