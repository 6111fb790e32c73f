import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Challenge } from '@data/api/generated/types.gen';
import { useIsOffline } from '@data/queries/connection';
import { useQueuedMatchIds } from '@data/queries/predictions';
import { useChallengeQuery } from '@data/queries/rankings';
import { useDeleteAccount, useSignOut } from '@data/queries/session';
import { ListCard } from '@ui/shared/components/Card';
import { ConfirmedAction } from '@ui/shared/components/ConfirmedAction';
import { Icon } from '@ui/shared/components/Icon';
import { ListItem } from '@ui/shared/components/ListItem';
import { QueryFallback } from '@ui/shared/components/QueryView';
import { ListSkeleton } from '@ui/shared/components/Skeleton';
import { useShowToast } from '@ui/shared/components/ToastProvider';
import { Typography } from '@ui/shared/components/Typography';

export function AccountActions(): ReactNode {
  return (
    <ListCard>
      <SignOutItem />
      <DeleteAccountItem />
    </ListCard>
  );
}

function SignOutItem(): ReactNode {
  const { t } = useTranslation();
  const unsentCount = useQueuedMatchIds().length;
  const signOut = useSignOut();
  const message =
    unsentCount > 0 ? t('account.unsent', { count: unsentCount }) : t('account.signOutHint');
  return (
    <ConfirmedAction
      title={t('account.signOutTitle')}
      message={message}
      confirmLabel={t('account.signOut')}
      mutation={signOut}
    >
      {openDialog => (
        <ListItem
          leading={<Icon name="logout" />}
          title={t('account.signOut')}
          onPress={openDialog}
        />
      )}
    </ConfirmedAction>
  );
}

function DeleteAccountItem(): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const isOffline = useIsOffline();
  const challengeQuery = useChallengeQuery();
  const deleteMutation = useDeleteAccount(() =>
    showToast({ icon: 'check-circle-outline', title: t('account.deleted') }),
  );
  const { data: challenge } = challengeQuery;

  return (
    <ConfirmedAction
      title={t('account.deleteTitle')}
      message={t('account.deleteHint')}
      details={
        challenge ? (
          <OwnedPartyList challenge={challenge} />
        ) : (
          <QueryFallback query={challengeQuery} skeleton={<ListSkeleton rowCount={1} />} />
        )
      }
      confirmLabel={t('account.delete')}
      isConfirmDisabled={!challenge}
      mutation={deleteMutation}
    >
      {openDialog => (
        <ListItem
          isDestructive
          leading={<Icon name="trash-can-outline" color="live" />}
          title={t('account.delete')}
          subtitle={isOffline ? t('connection.needed') : undefined}
          isDisabled={isOffline}
          onPress={openDialog}
        />
      )}
    </ConfirmedAction>
  );
}

function OwnedPartyList({ challenge }: { challenge: Challenge }): ReactNode {
  const { t } = useTranslation();
  const ownedParties = challenge.parties.filter(party => party.isOwner);
  return (
    ownedParties.length > 0 && (
      <>
        <Typography color="muted">{t('account.deleteParties')}</Typography>
        <ListCard>
          {ownedParties.map(party => (
            <ListItem
              key={party.id}
              title={party.name}
              subtitle={t('common.members', { count: party.memberCount })}
            />
          ))}
        </ListCard>
      </>
    )
  );
}
