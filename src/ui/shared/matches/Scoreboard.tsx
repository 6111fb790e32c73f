import { type PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Match } from '@data/api/generated/types.gen';
import { formatMatchScore } from '@domain/match';
import { Column, Row } from '@ui/shared/components/Flex';
import { PopOnChange } from '@ui/shared/components/PopOnChange';
import { Typography } from '@ui/shared/components/Typography';
import { FLAG_SIZES } from '@ui/shared/theme/metrics';

import type { FlagSize } from './Flag';
import { TeamColumn } from './TeamColumn';

type ScoreboardProps = PropsWithChildren<{ match: Match; flagSize: FlagSize }>;

/** Both teams around a large score, with `children` below the score. */
export function Scoreboard({ match, flagSize, children }: ScoreboardProps): ReactNode {
  const { t } = useTranslation();
  const score = formatMatchScore(match);
  return (
    <Row align="flex-start" gap="xs">
      <TeamColumn teamId={match.homeTeamId} flagSize={flagSize} />
      <Column align="center" gap="xs">
        <Column justify="center" style={{ minHeight: FLAG_SIZES[flagSize] }}>
          {score ? (
            <PopOnChange value={score}>
              <Typography variant="display">{score}</Typography>
            </PopOnChange>
          ) : (
            <Typography variant="title" color="onGlowMuted">
              {t('match.versus')}
            </Typography>
          )}
        </Column>
        {children}
      </Column>
      <TeamColumn teamId={match.awayTeamId} flagSize={flagSize} />
    </Row>
  );
}
