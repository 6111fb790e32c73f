import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Invitation } from '@data/api/generated/types.gen';
import { useIsOffline } from '@data/queries/connection';
import { useInvitationsQuery, useRevokeInvitation } from '@data/queries/parties';
import { ListCard } from '@ui/shared/components/Card';
import { ConfirmedAction } from '@ui/shared/components/ConfirmedAction';
import { Icon } from '@ui/shared/components/Icon';
import { ListItem } from '@ui/shared/components/ListItem';
import { QueryFallback } from '@ui/shared/components/QueryView';
import { Section } from '@ui/shared/components/Section';
import { ListSkeleton } from '@ui/shared/components/Skeleton';
import { TextButton } from '@ui/shared/components/TextButton';
import { useBreakpoints } from '@ui/shared/hooks/useBreakpoints';
import { joinDetails } from '@ui/shared/i18n/formatText';
import { useLocale } from '@ui/shared/i18n/LocaleProvider';

export function PendingInvitations({ partyId }: { partyId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useInvitationsQuery(partyId);
  if (!query.data) {
    return (
      <Section title={t('invite.pending')}>
        <QueryFallback query={query} skeleton={<ListSkeleton rowCount={1} />} />
      </Section>
    );
  }

  const { invitations } = query.data;
  return (
    invitations.length > 0 && (
      <Section title={joinDetails(t('invite.pending'), String(invitations.length))}>
        <ListCard>
          {invitations.map(invitation => (
            <PendingInvitationRow key={invitation.id} invitation={invitation} />
          ))}
        </ListCard>
      </Section>
    )
  );
}

function PendingInvitationRow({ invitation }: { invitation: Invitation }): ReactNode {
  const { t } = useTranslation();
  const { isNarrow } = useBreakpoints();
  const isOffline = useIsOffline();
  const revokeMutation = useRevokeInvitation(invitation.id);
  const ageDays = -useLocale().countDaysFromToday(invitation.createdAt);
  return (
    <ListItem
      leading={!isNarrow && <Icon name="email-outline" />}
      title={invitation.email}
      subtitle={
        ageDays > 0 ? t('invite.invitedDaysAgo', { count: ageDays }) : t('invite.invitedToday')
      }
      trailing={
        <ConfirmedAction
          title={t('invite.revokeTitle')}
          message={t('invite.revokeHint', { email: invitation.email })}
          confirmLabel={t('invite.revoke')}
          mutation={revokeMutation}
        >
          {openDialog => (
            <TextButton
              color="live"
              label={t('invite.revoke')}
              subject={invitation.email}
              isDisabled={isOffline}
              onPress={openDialog}
            />
          )}
        </ConfirmedAction>
      }
    />
  );
}
