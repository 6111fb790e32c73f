import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Match, OutcomeCounts } from '@data/api/generated/types.gen';
import { getOutcomePercentages } from '@domain/ranking';
import { Card } from '@ui/shared/components/Card';
import { Column, Row } from '@ui/shared/components/Flex';
import { Footnote } from '@ui/shared/components/Section';
import { Typography } from '@ui/shared/components/Typography';
import { joinPhrases } from '@ui/shared/i18n/formatText';
import { useLocale } from '@ui/shared/i18n/LocaleProvider';
import { RADII } from '@ui/shared/theme/metrics';
import { useTheme } from '@ui/shared/theme/useTheme';

export function OutcomeSplit({
  match,
  counts,
}: {
  match: Match;
  counts: OutcomeCounts;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { getTeamName } = useLocale();
  if (counts.home + counts.draw + counts.away === 0) {
    return (
      <Card>
        <Footnote>{t('prediction.nobody')}</Footnote>
      </Card>
    );
  }

  const { home, draw, away } = getOutcomePercentages(counts);
  const outcomes = [
    { name: getTeamName(match.homeTeamId), percent: home, color: colors.primary, align: undefined },
    { name: t('prediction.draw'), percent: draw, color: colors.muted, align: 'center' },
    {
      name: getTeamName(match.awayTeamId),
      percent: away,
      color: colors.awayOutcome,
      align: 'right',
    },
  ] as const;
  return (
    <Card
      accessible
      aria-label={joinPhrases(...outcomes.map(({ name, percent }) => `${name} ${percent}%`))}
      gap="sm"
    >
      <Row align="flex-start">
        {outcomes.map(({ name, percent, align }) => (
          <Column key={name} fill gap="none">
            <Typography variant="number" align={align}>{`${percent}%`}</Typography>
            <Typography variant="cell" color="muted" align={align} numberOfLines={2}>
              {name}
            </Typography>
          </Column>
        ))}
      </Row>
      <View style={styles.bar}>
        {outcomes
          .filter(({ percent }) => percent > 0)
          .map(({ name, percent, color }) => (
            <View key={name} style={{ flexGrow: percent, backgroundColor: color }} />
          ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: RADII.round, flexDirection: 'row', gap: 2, overflow: 'hidden' },
});
