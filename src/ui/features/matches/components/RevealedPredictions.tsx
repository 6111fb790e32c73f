import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Match, MemberPrediction, PartyPredictions } from '@data/api/generated/types.gen';
import { useMatchPredictionsQuery } from '@data/queries/predictions';
import { formatSpacedScore } from '@domain/match';
import { Avatar } from '@ui/shared/components/Avatar';
import { Badge } from '@ui/shared/components/Badge';
import { ListCard } from '@ui/shared/components/Card';
import { Chip, ChipScroller } from '@ui/shared/components/Chip';
import { Column } from '@ui/shared/components/Flex';
import { LIST_ITEM_STYLE } from '@ui/shared/components/ListItem';
import { QueryFallback } from '@ui/shared/components/QueryView';
import { Section } from '@ui/shared/components/Section';
import { ListSkeleton } from '@ui/shared/components/Skeleton';
import { Typography } from '@ui/shared/components/Typography';
import { usePlayerName } from '@ui/shared/hooks/usePlayerName';
import { formatEarnedPoints, joinPhrases } from '@ui/shared/i18n/formatText';
import { buildPointsBadge } from '@ui/shared/matches/badges';
import { ROW_TEXT_MAX_SCALE } from '@ui/shared/theme/typography';
import { useTheme } from '@ui/shared/theme/useTheme';

import { OutcomeSplit } from './OutcomeSplit';

export function RevealedPredictions({ match }: { match: Match }): ReactNode {
  const { t } = useTranslation();
  const query = useMatchPredictionsQuery(match.id);
  return (
    <>
      <Section title={t('prediction.everyone')}>
        {query.data ? (
          <OutcomeSplit match={match} counts={query.data.outcomeCounts} />
        ) : (
          <QueryFallback query={query} skeleton={<ListSkeleton rowCount={2} />} />
        )}
      </Section>
      {query.data && <PartyPredictionList parties={query.data.parties} />}
    </>
  );
}

function PartyPredictionList({ parties }: { parties: PartyPredictions[] }): ReactNode {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useState<string>();
  const selectedParty = parties.find(party => party.id === selectedId) ?? parties[0];
  if (!selectedParty) {
    return null;
  }
  return (
    <Section title={parties.length > 1 ? t('challenge.yourParties') : selectedParty.name}>
      {parties.length > 1 && (
        <ChipScroller>
          {parties.map(party => (
            <Chip
              key={party.id}
              label={party.name}
              isSelected={party === selectedParty}
              onPress={() => setSelectedId(party.id)}
            />
          ))}
        </ChipScroller>
      )}
      <ListCard>
        {selectedParty.members.map(member => (
          <MemberPredictionRow key={member.userId} member={member} />
        ))}
      </ListCard>
    </Section>
  );
}

function MemberPredictionRow({ member }: { member: MemberPrediction }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { name, isOwnRow } = usePlayerName(member);
  const score = member.homeGoals !== null && formatSpacedScore(member.homeGoals, member.awayGoals);
  const points = member.livePoints ?? member.points;
  const label = joinPhrases(
    name,
    score || t('prediction.none'),
    points !== null && formatEarnedPoints(t, points),
  );

  return (
    <View
      accessible
      aria-label={label}
      style={[LIST_ITEM_STYLE, isOwnRow && { backgroundColor: colors.primaryTint }]}
    >
      <Avatar userId={member.userId} name={member.displayName} />
      <Typography variant="strong" maxScale={ROW_TEXT_MAX_SCALE} numberOfLines={2} fill>
        {name}
      </Typography>
      {score ? (
        <Typography variant="number">{score}</Typography>
      ) : (
        <Typography variant="cell" color="muted">
          {t('prediction.none')}
        </Typography>
      )}
      {points !== null && (
        <Column align="flex-end" style={styles.points}>
          <Badge {...buildPointsBadge(points)} icon={undefined} />
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  points: { minWidth: 36 },
});
