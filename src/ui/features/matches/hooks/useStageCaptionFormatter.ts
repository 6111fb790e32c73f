import { type Match } from '@data/api/generated/types.gen';
import { formatMatchScore } from '@domain/match';
import { joinDetails } from '@ui/shared/i18n/formatText';
import { useLocale } from '@ui/shared/i18n/LocaleProvider';

/** "Group E", or "Group E · 20:00" once the score has replaced the kickoff time in a match row. */
export function useStageCaptionFormatter(): (match: Match) => string {
  const { formatStage, formatTime } = useLocale();
  return match =>
    joinDetails(formatStage(match), formatMatchScore(match) && formatTime(match.kickoffUtc));
}
