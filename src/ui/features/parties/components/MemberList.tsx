import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Party, RankingRow } from '@data/api/generated/types.gen';
import { useIsOffline } from '@data/queries/connection';
import { useRemoveMember } from '@data/queries/parties';
import { usePartyLeaderboardQuery } from '@data/queries/rankings';
import { Avatar } from '@ui/shared/components/Avatar';
import { Badge } from '@ui/shared/components/Badge';
import { ListCard } from '@ui/shared/components/Card';
import { ConfirmedAction } from '@ui/shared/components/ConfirmedAction';
import { ListItem } from '@ui/shared/components/ListItem';
import { QueryFallback } from '@ui/shared/components/QueryView';
import { ListSkeleton } from '@ui/shared/components/Skeleton';
import { TextButton } from '@ui/shared/components/TextButton';
import { useLocale } from '@ui/shared/i18n/LocaleProvider';

export function MemberList({ party }: { party: Party }): ReactNode {
  const { t } = useTranslation();
  const { language } = useLocale();
  const query = usePartyLeaderboardQuery(party.id);
  if (!query.data) {
    return <QueryFallback query={query} skeleton={<ListSkeleton />} />;
  }

  const { compare } = new Intl.Collator(language);
  const members = [...query.data.rows].sort((first, second) =>
    compare(first.displayName, second.displayName),
  );
  return (
    <ListCard>
      {members.map(member => (
        <ListItem
          key={member.userId}
          leading={<Avatar userId={member.userId} name={member.displayName} />}
          title={member.displayName}
          trailing={
            member.userId === party.ownerId ? (
              <Badge label={t('party.owner')} />
            ) : (
              <RemoveMemberButton partyId={party.id} member={member} />
            )
          }
        />
      ))}
    </ListCard>
  );
}

function RemoveMemberButton({
  partyId,
  member,
}: {
  partyId: string;
  member: RankingRow;
}): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const removeMutation = useRemoveMember(partyId, member.userId);
  return (
    <ConfirmedAction
      title={t('party.removeTitle', { name: member.displayName })}
      message={t('party.removeHint')}
      confirmLabel={t('party.remove')}
      mutation={removeMutation}
    >
      {openDialog => (
        <TextButton
          color="live"
          label={t('party.remove')}
          subject={member.displayName}
          isDisabled={isOffline}
          onPress={openDialog}
        />
      )}
    </ConfirmedAction>
  );
}
