import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReceivedInvitation } from '@data/api/generated/types.gen';
import { useIsOffline } from '@data/queries/connection';
import { useAcceptInvitation, useDeclineInvitation } from '@data/queries/parties';
import { Button } from '@ui/shared/components/Button';
import { Card } from '@ui/shared/components/Card';
import { ErrorText } from '@ui/shared/components/ErrorText';
import { Column, Row } from '@ui/shared/components/Flex';
import { Icon } from '@ui/shared/components/Icon';
import { OfflineNote } from '@ui/shared/components/OfflineNote';
import { Tile } from '@ui/shared/components/Tile';
import { Typography } from '@ui/shared/components/Typography';
import { formatError, joinDetails } from '@ui/shared/i18n/formatText';

export function InvitationCard({ invitation }: { invitation: ReceivedInvitation }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const acceptMutation = useAcceptInvitation(invitation.id);
  const declineMutation = useDeclineInvitation(invitation.id);
  // The card stays until the refreshed list arrives.
  const isAccepting = acceptMutation.isPending || acceptMutation.isSuccess;
  const isDeclining = declineMutation.isPending || declineMutation.isSuccess;

  return (
    <Card>
      <Row accessible gap="md">
        <Tile tone="accent">
          <Icon name="email-outline" color="accent" />
        </Tile>
        <Column fill gap="none">
          <Typography variant="strong">{invitation.partyName}</Typography>
          <Typography variant="caption" color="muted">
            {joinDetails(
              t('challenge.invitedBy', { name: invitation.inviterName }),
              t('common.members', { count: invitation.memberCount }),
            )}
          </Typography>
        </Column>
      </Row>
      <ErrorText message={formatError(t, acceptMutation.error ?? declineMutation.error)} />
      <Row wrap>
        <Button
          isSmall
          fill
          variant="secondary"
          label={t('challenge.decline')}
          isDisabled={isOffline || isAccepting}
          isBusy={isDeclining}
          onPress={declineMutation.mutate}
        />
        <Button
          isSmall
          fill
          label={t('challenge.accept')}
          isDisabled={isOffline || isDeclining}
          isBusy={isAccepting}
          onPress={acceptMutation.mutate}
        />
      </Row>
      <OfflineNote />
    </Card>
  );
}
