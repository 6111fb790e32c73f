import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateParty } from '@data/queries/parties';
import { PARTY_NAME_LENGTH } from '@domain/textInput';
import { NameForm } from '@ui/shared/components/NameForm';
import { Typography } from '@ui/shared/components/Typography';
import type { ScreenProps } from '@ui/shared/routes';

export function CreatePartyScreen({ navigation }: ScreenProps<'CreateParty'>): ReactNode {
  const { t } = useTranslation();
  const createMutation = useCreateParty();
  return (
    <NameForm
      title={t('party.create')}
      fieldLabel={t('party.name')}
      placeholder={t('party.namePlaceholder')}
      submitLabel={t('common.save')}
      length={PARTY_NAME_LENGTH}
      mutation={createMutation}
      onSubmit={name =>
        createMutation.mutate(name, {
          onSuccess: party => navigation.replace('Invite', { partyId: party.id }),
        })
      }
    >
      <Typography color="muted">{t('party.createHint')}</Typography>
    </NameForm>
  );
}
