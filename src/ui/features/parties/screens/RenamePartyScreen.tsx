import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRenameParty } from '@data/queries/parties';
import { PARTY_NAME_LENGTH } from '@domain/textInput';
import { NameForm } from '@ui/shared/components/NameForm';
import type { ScreenProps } from '@ui/shared/routes';

export function RenamePartyScreen({ navigation, route }: ScreenProps<'RenameParty'>): ReactNode {
  const { t } = useTranslation();
  const renameMutation = useRenameParty(route.params.partyId);
  return (
    <NameForm
      title={t('party.rename')}
      fieldLabel={t('party.name')}
      submitLabel={t('common.save')}
      initialName={route.params.name}
      length={PARTY_NAME_LENGTH}
      mutation={renameMutation}
      onSubmit={name => renameMutation.mutate(name, { onSuccess: () => navigation.goBack() })}
    />
  );
}
