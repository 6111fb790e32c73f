import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppData } from '@data/appData';
import { formatSpacedScore } from '@domain/match';
import { isSameScore, type PredictedScore } from '@domain/prediction';
import { Chip } from '@ui/shared/components/Chip';
import { Column, Row } from '@ui/shared/components/Flex';
import { Typography } from '@ui/shared/components/Typography';
import { useLocale } from '@ui/shared/i18n/LocaleProvider';
import { CONTROL_HEIGHT, SPACING } from '@ui/shared/theme/metrics';
import { DENSE_TEXT_MAX_SCALE } from '@ui/shared/theme/typography';

import type { ScoreInputProps } from './ScoreEditor';

// Each row has a home win, a draw and an away win.
const COMMON_SCORES = [
  [
    [1, 0],
    [0, 0],
    [0, 1],
  ],
  [
    [2, 0],
    [1, 1],
    [0, 2],
  ],
  [
    [2, 1],
    [2, 2],
    [1, 2],
  ],
] as const;

export function QuickScores({ match, score, onChange }: ScoreInputProps): ReactNode {
  const { t } = useTranslation();
  const { getTeamName } = useLocale();
  const { haptics } = useAppData().services;
  const columnTitles = [
    getTeamName(match.homeTeamId),
    t('prediction.draw'),
    getTeamName(match.awayTeamId),
  ];

  function selectScore(selectedScore: PredictedScore): void {
    haptics.playSelection();
    onChange(selectedScore);
  }

  return (
    <Column role="radiogroup">
      <Row aria-hidden align="flex-end" style={styles.titles}>
        {columnTitles.map((title, index) => (
          <Typography
            key={index}
            variant="overline"
            color="muted"
            align="center"
            maxScale={DENSE_TEXT_MAX_SCALE}
            numberOfLines={2}
            fill
          >
            {title}
          </Typography>
        ))}
      </Row>
      {COMMON_SCORES.map((rowScores, rowIndex) => (
        <Row key={rowIndex}>
          {rowScores.map(([homeGoals, awayGoals], columnIndex) => (
            <Column key={columnIndex} fill>
              <Chip
                textVariant="number"
                label={formatSpacedScore(homeGoals, awayGoals)}
                isSelected={isSameScore({ homeGoals, awayGoals }, score)}
                onPress={() => selectScore({ homeGoals, awayGoals })}
                style={styles.chip}
              />
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  titles: { marginTop: SPACING.xs },
  chip: { minHeight: CONTROL_HEIGHT },
});
