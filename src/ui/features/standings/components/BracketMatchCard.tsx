import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Match } from '@data/api/generated/types.gen';
import { getWinningSide, hasStarted, isFinished, isLive, type Side, SIDES } from '@domain/match';
import { Card } from '@ui/shared/components/Card';
import { Row } from '@ui/shared/components/Flex';
import { Touchable } from '@ui/shared/components/Touchable';
import { Typography } from '@ui/shared/components/Typography';
import { joinPhrases } from '@ui/shared/i18n/formatText';
import { useLocale } from '@ui/shared/i18n/LocaleProvider';
import { useStatusBadge } from '@ui/shared/matches/badges';
import { Flag } from '@ui/shared/matches/Flag';
import { TeamName } from '@ui/shared/matches/TeamName';
import { useAppNavigation } from '@ui/shared/routes';
import { SPACING } from '@ui/shared/theme/metrics';
import { DENSE_TEXT_MAX_SCALE } from '@ui/shared/theme/typography';

export const BracketMatchCard = memo(function BracketMatchCard({
  match,
}: {
  match: Match;
}): ReactNode {
  const navigation = useAppNavigation();
  const { formatDayAndTime, formatResult, formatShootoutResult } = useLocale();
  const caption = useStatusBadge(match)?.label ?? formatDayAndTime(match.kickoffUtc);
  return (
    <Touchable
      role="button"
      label={joinPhrases(
        formatResult(match),
        caption,
        isFinished(match) && formatShootoutResult(match),
      )}
      onPress={() => navigation.navigate('MatchDetail', { matchId: match.id })}
      style={styles.container}
    >
      <Card fill gap="xs" justify="center" style={styles.card}>
        <Typography variant="cell" color={isLive(match) ? 'live' : 'muted'} numberOfLines={1}>
          {caption}
        </Typography>
        {SIDES.map(side => (
          <TeamLine key={side} match={match} side={side} />
        ))}
      </Card>
    </Touchable>
  );
});

function TeamLine({ match, side }: { match: Match; side: Side }): ReactNode {
  const teamId = match[`${side}TeamId`];
  const shootoutScore = match[`${side}ShootoutScore`];
  const isEliminated = isFinished(match) && getWinningSide(match) !== side;
  const color = isEliminated || teamId === null ? 'muted' : 'text';
  return (
    <Row gap="xs">
      <Row fill>
        <Flag teamId={teamId} size="xs" />
        <TeamName
          teamId={teamId}
          maxWordLength={13}
          variant="cellStrong"
          color={color}
          maxScale={DENSE_TEXT_MAX_SCALE}
          numberOfLines={1}
        />
      </Row>
      {hasStarted(match) && (
        <Typography variant="numberSmall" color={color}>
          {match[`${side}Score`]}
        </Typography>
      )}
      {shootoutScore !== null && (
        <Typography variant="cell" color={color}>{`(${shootoutScore})`}</Typography>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  card: { paddingHorizontal: SPACING.sm, paddingVertical: 0 },
});
