import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '@data/queries/connection';
import { useDeleteParty, usePartyQuery } from '@data/queries/parties';
import { ListCard } from '@ui/shared/components/Card';
import { ConfirmedAction } from '@ui/shared/components/ConfirmedAction';
import { Icon } from '@ui/shared/components/Icon';
import { ListItem } from '@ui/shared/components/ListItem';
import { QueryView } from '@ui/shared/components/QueryView';
import { Screen } from '@ui/shared/components/Screen';
import { ScrollBody } from '@ui/shared/components/ScrollBody';
import { Footnote, Section } from '@ui/shared/components/Section';
import { ListSkeleton } from '@ui/shared/components/Skeleton';
import type { ScreenProps } from '@ui/shared/routes';

import { MemberList } from '../components/MemberList';

export function ManagePartyScreen({ navigation, route }: ScreenProps<'ManageParty'>): ReactNode {
  const { partyId } = route.params;
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const partyQuery = usePartyQuery(partyId);
  const deleteMutation = useDeleteParty(partyId);

  return (
    <Screen title={t('party.manageTitle')}>
      <QueryView query={partyQuery} skeleton={<ListSkeleton />}>
        {party => (
          <ScrollBody>
            <ListCard>
              <ListItem
                leading={<Icon name="pencil-outline" />}
                title={party.name}
                subtitle={t('party.rename')}
                isDisabled={isOffline}
                onPress={() => navigation.navigate('RenameParty', { partyId, name: party.name })}
              />
              <ListItem
                leading={<Icon name="account-plus-outline" />}
                title={t('invite.action')}
                onPress={() => navigation.navigate('Invite', { partyId })}
              />
              <ConfirmedAction
                title={t('party.deleteTitle', { name: party.name })}
                message={t('party.deleteHint')}
                confirmLabel={t('party.delete')}
                mutation={deleteMutation}
                onSuccess={() => navigation.popToTop()}
              >
                {openDialog => (
                  <ListItem
                    isDestructive
                    leading={<Icon name="trash-can-outline" color="live" />}
                    title={t('party.delete')}
                    isDisabled={isOffline}
                    onPress={openDialog}
                  />
                )}
              </ConfirmedAction>
            </ListCard>
            {isOffline && <Footnote>{t('connection.neededForParties')}</Footnote>}
            <Section title={t('common.members', { count: party.memberCount })}>
              <MemberList party={party} />
            </Section>
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
