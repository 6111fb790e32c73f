import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Match } from '@data/api/generated/types.gen';
import { useServerTime } from '@data/stores/useServerTime';
import { isOpen, type Side, SIDES } from '@domain/match';
import { MAX_GOALS, type PredictedScore, stepScore } from '@domain/prediction';
import { countMinutesUntil } from '@domain/time';
import { Badge } from '@ui/shared/components/Badge';
import { Column, Row } from '@ui/shared/components/Flex';
import { Stepper } from '@ui/shared/components/Stepper';
import { Typography } from '@ui/shared/components/Typography';
import { joinDetails } from '@ui/shared/i18n/formatText';
import { useLocale } from '@ui/shared/i18n/LocaleProvider';
import { GlowCard } from '@ui/shared/matches/GlowCard';
import { TeamColumn } from '@ui/shared/matches/TeamColumn';

export type ScoreInputProps = {
  match: Match;
  score: PredictedScore | undefined;
  onChange(score: PredictedScore): void;
};

export function ScoreEditor({ match, score, onChange }: ScoreInputProps): ReactNode {
  const { formatDayAndTime, formatStage } = useLocale();
  return (
    <GlowCard teams={match} gap="lg">
      <Typography variant="caption" color="onGlowMuted" align="center">
        {joinDetails(formatStage(match), formatDayAndTime(match.kickoffUtc))}
      </Typography>
      <Column gap="none">
        <Row align="flex-start">
          {SIDES.map(side => (
            <TeamColumn key={side} teamId={match[`${side}TeamId`]} flagSize="lg" />
          ))}
        </Row>
        <Row>
          {SIDES.map(side => (
            <Column key={side} fill>
              <GoalStepper isLarge match={match} side={side} score={score} onChange={onChange} />
            </Column>
          ))}
        </Row>
      </Column>
      <Row justify="center">
        <DeadlineBadge match={match} />
      </Row>
    </GlowCard>
  );
}

export function GoalStepper({
  match,
  side,
  score,
  onChange,
  ...stepperProps
}: ScoreInputProps & { side: Side; isLarge?: boolean; isDisabled?: boolean }): ReactNode {
  const { getTeamName } = useLocale();
  return (
    <Stepper
      {...stepperProps}
      label={getTeamName(match[`${side}TeamId`])}
      value={score?.[`${side}Goals`]}
      max={MAX_GOALS}
      onStep={step => onChange(stepScore(score, side, step))}
    />
  );
}

function DeadlineBadge({ match }: { match: Match }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useLocale();
  const remainingMinutes = useServerTime(nowMs =>
    isOpen(match, nowMs) ? countMinutesUntil(match.kickoffUtc, nowMs) : 0,
  );
  return remainingMinutes > 0 ? (
    <Badge
      icon="lock-clock"
      label={t('prediction.closesIn', { duration: formatDuration(remainingMinutes) })}
    />
  ) : (
    <Badge icon="lock-outline" tone="accent" label={t('prediction.closed')} />
  );
}
