import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { GroupStanding, Match } from '@data/api/generated/types.gen';
import { usePreference } from '@data/queries/profile';
import { groupBy } from '@domain/groupBy';
import { isLive } from '@domain/match';
import { useAppSize, useTextScale } from '@ui/shared/components/AppSizeProvider';
import { Badge } from '@ui/shared/components/Badge';
import { ListCard } from '@ui/shared/components/Card';
import { Row } from '@ui/shared/components/Flex';
import { Icon } from '@ui/shared/components/Icon';
import { PulsingDot } from '@ui/shared/components/PulsingDot';
import { ScrollBody } from '@ui/shared/components/ScrollBody';
import { type TypographyProps, Typography } from '@ui/shared/components/Typography';
import { useBreakpoints } from '@ui/shared/hooks/useBreakpoints';
import { formatSigned, joinPhrases } from '@ui/shared/i18n/formatText';
import { useLocale } from '@ui/shared/i18n/LocaleProvider';
import { Flag } from '@ui/shared/matches/Flag';
import { SPACING } from '@ui/shared/theme/metrics';
import { DENSE_TEXT_MAX_SCALE } from '@ui/shared/theme/typography';
import { useTheme } from '@ui/shared/theme/useTheme';

const COLUMN_WIDTHS = {
  played: 21,
  won: 19,
  drawn: 19,
  lost: 19,
  goalsFor: 25,
  goalsAgainst: 25,
  goalDifference: 28,
};
const POINTS_WIDTH = 28;
// The screen width at which a row with a team code exactly fits, at the default text size.
const MIN_SCREEN_WIDTH = 320;
const COLUMNS = Object.keys(COLUMN_WIDTHS) as (keyof typeof COLUMN_WIDTHS)[];

type GroupTableListProps = { standings: GroupStanding[]; matches: Match[]; emptyState: ReactNode };

export function GroupTableList({ standings, matches, emptyState }: GroupTableListProps): ReactNode {
  const liveTeamIds = matches
    .filter(match => match.stage === 'group' && isLive(match))
    .map(match => match.homeTeamId);
  return (
    <ScrollBody>
      {standings.length === 0 && emptyState}
      {groupBy(standings, row => row.groupCode).map(([groupCode, rows]) => (
        <ListCard key={groupCode}>
          <HeaderRow
            groupCode={groupCode}
            hasLiveMatch={rows.some(row => liveTeamIds.includes(row.teamId))}
          />
          {rows.map(row => (
            <StandingRow key={row.teamId} row={row} />
          ))}
        </ListCard>
      ))}
      {standings.some(row => row.isQualified) && <Legend />}
    </ScrollBody>
  );
}

function HeaderRow({
  groupCode,
  hasLiveMatch,
}: {
  groupCode: string;
  hasLiveMatch: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { isNarrow } = useBreakpoints();
  const scale = useTableScale();
  return (
    <Row gap="none" style={styles.row}>
      <Row fill>
        <Typography role="heading" variant="numberSmall" maxScale={scale}>
          {t('match.group', { code: groupCode })}
        </Typography>
        {hasLiveMatch &&
          (isNarrow ? <PulsingDot /> : <Badge tone="live" label={t('match.live')} />)}
      </Row>
      <Row aria-hidden gap="none">
        {COLUMNS.map(column => (
          <Cell key={column} width={COLUMN_WIDTHS[column]}>
            {t(`standings.${column}`)}
          </Cell>
        ))}
        <Cell width={POINTS_WIDTH}>{t('standings.points')}</Cell>
      </Row>
    </Row>
  );
}

function StandingRow({ row }: { row: GroupStanding }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isCompact, isNarrow } = useBreakpoints();
  const scale = useTableScale();
  const team = useLocale().getTeamName(row.teamId);
  const isFavourite = row.teamId === usePreference('favouriteTeamId');
  const values = { ...row, goalDifference: formatSigned(row.goalsFor - row.goalsAgainst) };
  const label = joinPhrases(
    t('standings.rowLabel', { ...row, team }),
    row.isQualified && t('standings.qualified'),
    isFavourite && t('team.title'),
  );

  return (
    <Row
      accessible
      aria-label={label}
      gap="none"
      style={[styles.row, isFavourite && { backgroundColor: colors.primaryTint }]}
    >
      {row.isQualified && <QualifiedMarker />}
      <Row fill>
        <Cell width={10}>{row.position}</Cell>
        <Flag teamId={row.teamId} size="xs" />
        <Row fill gap="xs">
          <Typography variant="cellStrong" maxScale={scale} numberOfLines={2}>
            {isCompact ? row.teamId : team}
          </Typography>
          {isFavourite && !isNarrow && <Icon name="star" size="sm" color="primary" />}
        </Row>
      </Row>
      {COLUMNS.map(column => (
        <Cell
          key={column}
          width={COLUMN_WIDTHS[column]}
          color={column === 'goalDifference' ? 'text' : 'muted'}
        >
          {values[column]}
        </Cell>
      ))}
      <Cell width={POINTS_WIDTH} variant="numberSmall" color="text">
        {row.points}
      </Cell>
    </Row>
  );
}

function Cell({ width, ...props }: TypographyProps & { width: number }): ReactNode {
  const scale = useTableScale();
  return (
    <Typography
      variant="cell"
      color="muted"
      align="center"
      maxScale={scale}
      style={{ width: width * scale }}
      {...props}
    />
  );
}

/** A table follows the system's text size as far as its columns still fit the screen. */
function useTableScale(): number {
  return useTextScale(Math.min(DENSE_TEXT_MAX_SCALE, useAppSize().width / MIN_SCREEN_WIDTH));
}

function QualifiedMarker(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.marker, { backgroundColor: colors.primary }]} />;
}

function Legend(): ReactNode {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.legend}>
      <QualifiedMarker />
      <Typography variant="caption" color="muted">
        {t('standings.qualified')}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 42, paddingLeft: SPACING.md, paddingRight: SPACING.sm },
  marker: { position: 'absolute', left: 0, top: 0, bottom: 0, width: 3 },
  legend: { marginLeft: SPACING.xs, paddingLeft: SPACING.md },
});
