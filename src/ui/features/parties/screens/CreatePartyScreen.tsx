import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateParty } from '@data/queries/parties';
import { PARTY_NAME_LENGTH } from '@domain/textInput';
import { FormIntro } from '@ui/shared/components/FormIntro';
import { NameForm } from '@ui/shared/components/NameForm';
import type { ScreenProps } from '@ui/shared/routes';

export function CreatePartyScreen({ navigation }: ScreenProps<'CreateParty'>): ReactNode {
  const { t } = useTranslation();
  const createMutation = useCreateParty();
  return (
    <NameForm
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
      <FormIntro icon="account-group" title={t('party.create')} message={t('party.createHint')} />
    </NameForm>
  );
}
