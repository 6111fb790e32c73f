import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Party, PartyLeaderboardRow } from '@data/api/generated/types.gen';
import { usePartyQuery, useRemoveMember } from '@data/queries/parties';
import { usePartyLeaderboardQuery } from '@data/queries/rankings';
import { useUserId } from '@data/queries/session';
import { useMatchesQuery } from '@data/queries/tournament';
import { isLive } from '@domain/match';
import { applyLiveRanking } from '@domain/ranking';
import { Badge } from '@ui/shared/components/Badge';
import { Button } from '@ui/shared/components/Button';
import { ListCard } from '@ui/shared/components/Card';
import { ConfirmedAction } from '@ui/shared/components/ConfirmedAction';
import { Row } from '@ui/shared/components/Flex';
import { HeroMessage } from '@ui/shared/components/HeroMessage';
import { LIST_ITEM_STYLE } from '@ui/shared/components/ListItem';
import { OnlineButton } from '@ui/shared/components/OnlineButton';
import { QueryView } from '@ui/shared/components/QueryView';
import { Screen } from '@ui/shared/components/Screen';
import { ScrollBody } from '@ui/shared/components/ScrollBody';
import { SwitchRow } from '@ui/shared/components/SwitchRow';
import { Typography } from '@ui/shared/components/Typography';
import { Podium } from '@ui/shared/rankings/Podium';
import { RankingSkeleton } from '@ui/shared/rankings/RankingSkeleton';
import { RankingTable } from '@ui/shared/rankings/RankingTable';
import { type ScreenProps, useAppNavigation } from '@ui/shared/routes';
import { SPACING } from '@ui/shared/theme/metrics';

export function LeaderboardScreen({ navigation, route }: ScreenProps<'Leaderboard'>): ReactNode {
  const { partyId } = route.params;
  const { t } = useTranslation();
  const userId = useUserId();
  const { data: party } = usePartyQuery(partyId);
  const leaderboardQuery = usePartyLeaderboardQuery(partyId);
  const isOwner = party?.ownerId === userId;

  return (
    <Screen
      title={party?.name ?? t('leaderboard.title')}
      headerAction={
        isOwner && {
          label: t('party.manage'),
          onPress: () => navigation.navigate('ManageParty', { partyId }),
        }
      }
    >
      <QueryView query={leaderboardQuery} skeleton={<RankingSkeleton />}>
        {({ rows }) => (
          <ScrollBody>
            <PartyRanking partyId={partyId} storedRows={rows} />
            {party && userId !== null && !isOwner && (
              <LeavePartyButton party={party} userId={userId} />
            )}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

function PartyRanking({
  partyId,
  storedRows,
}: {
  partyId: string;
  storedRows: PartyLeaderboardRow[];
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const liveMatchCount = useMatchesQuery().data?.filter(isLive).length ?? 0;
  const [ranksLive, setRanksLive] = useState(false);
  const rows = ranksLive ? applyLiveRanking(storedRows) : storedRows;

  return (
    <>
      {rows.length > 1 ? (
        <Podium rows={rows} />
      ) : (
        <HeroMessage
          icon="account-multiple-plus"
          title={t('leaderboard.aloneTitle')}
          message={t('leaderboard.aloneHint')}
        >
          <Button
            variant="onHero"
            label={t('invite.action')}
            onPress={() => navigation.navigate('Invite', { partyId })}
          />
        </HeroMessage>
      )}
      {liveMatchCount > 0 && (
        <ListCard>
          <SwitchRow
            label={t('leaderboard.rankAsItStands')}
            isOn={ranksLive}
            onChange={setRanksLive}
            style={LIST_ITEM_STYLE}
          >
            <Row fill wrap style={styles.switchLabel}>
              <Badge tone="live" label={`${liveMatchCount} ${t('match.live')}`} />
              <Typography variant="label">{t('leaderboard.rankAsItStands')}</Typography>
            </Row>
          </SwitchRow>
        </ListCard>
      )}
      <RankingTable
        title={t('common.members', { count: rows.length })}
        rows={rows}
        onPressRow={({ userId, displayName }) =>
          navigation.navigate('MemberPredictions', { partyId, userId, displayName })
        }
      />
    </>
  );
}

function LeavePartyButton({ party, userId }: { party: Party; userId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const removeMutation = useRemoveMember(party.id, userId);
  return (
    <ConfirmedAction
      title={t('party.leaveTitle', { name: party.name })}
      message={t('party.leaveHint')}
      confirmLabel={t('party.leave')}
      mutation={removeMutation}
      onSuccess={() => navigation.popToTop()}
    >
      {openDialog => (
        <OnlineButton
          variant="secondary"
          icon="exit-run"
          label={t('party.leave')}
          onPress={openDialog}
        />
      )}
    </ConfirmedAction>
  );
}

const styles = StyleSheet.create({
  switchLabel: { paddingVertical: SPACING.sm },
});
