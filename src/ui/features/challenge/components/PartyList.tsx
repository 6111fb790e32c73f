import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Challenge, ChallengeParty } from '@data/api/generated/types.gen';
import { useIsOffline } from '@data/queries/connection';
import { PartyAvatar } from '@ui/shared/components/Avatar';
import { Button } from '@ui/shared/components/Button';
import { ListCard } from '@ui/shared/components/Card';
import { Column, Row } from '@ui/shared/components/Flex';
import { ListItem } from '@ui/shared/components/ListItem';
import { Footnote, Section } from '@ui/shared/components/Section';
import { StateView } from '@ui/shared/components/StateView';
import { Typography } from '@ui/shared/components/Typography';
import { useBreakpoints } from '@ui/shared/hooks/useBreakpoints';
import { formatRank, joinPhrases } from '@ui/shared/i18n/formatText';
import { useAppNavigation } from '@ui/shared/routes';

export function PartyList({ challenge }: { challenge: Challenge }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();

  return (
    <>
      <Section title={t('challenge.yourParties')}>
        {challenge.parties.length === 0 ? (
          <StateView
            icon="account-group"
            title={t('challenge.noParties')}
            message={t('challenge.noPartiesHint')}
          />
        ) : (
          <ListCard>
            {challenge.parties.map(party => (
              <PartyRow key={party.id} party={party} ownPoints={challenge.points} />
            ))}
          </ListCard>
        )}
      </Section>
      {isOffline && <Footnote>{t('connection.neededForParties')}</Footnote>}
      <Column>
        <Button
          variant="secondary"
          icon="plus"
          label={t('party.create')}
          isDisabled={isOffline}
          onPress={() => navigation.navigate('CreateParty')}
        />
        <Button
          variant="secondary"
          icon="ticket-confirmation-outline"
          label={t('join.title')}
          isDisabled={isOffline}
          onPress={() => navigation.navigate('JoinParty')}
        />
      </Column>
    </>
  );
}

function PartyRow({ party, ownPoints }: { party: ChallengeParty; ownPoints: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isNarrow } = useBreakpoints();
  const gap = formatGap(t, party, ownPoints);
  const rankPhrase =
    party.rank !== null && t('challenge.rankOf', { rank: party.rank, total: party.memberCount });
  return (
    <ListItem
      title={party.name}
      subtitle={gap}
      label={joinPhrases(party.name, rankPhrase, gap)}
      leading={!isNarrow && <PartyAvatar partyId={party.id} />}
      trailing={
        <Row gap="xs" align="baseline">
          <Typography variant="title">{formatRank(party.rank)}</Typography>
          <Typography variant="numberSmall" color="muted">{`/ ${party.memberCount}`}</Typography>
        </Row>
      }
      onPress={() => navigation.navigate('Leaderboard', { partyId: party.id })}
    />
  );
}

function formatGap(t: TFunction, party: ChallengeParty, ownPoints: number): string {
  const { bestOpponentName: name, bestOpponentPoints, rank } = party;
  if (name === null || bestOpponentPoints === null) {
    return t('challenge.alone');
  }
  if (rank === null) {
    return t('challenge.noResults');
  }
  if (ownPoints === bestOpponentPoints) {
    return t('challenge.level', { name });
  }
  const points = t('common.points', { count: Math.abs(ownPoints - bestOpponentPoints) });
  return ownPoints > bestOpponentPoints
    ? t('challenge.ahead', { points })
    : t('challenge.behind', { points, name });
}
