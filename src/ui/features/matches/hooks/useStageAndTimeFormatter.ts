import type { Match } from '@data/api/generated/types.gen';
import { joinDetails } from '@ui/shared/i18n/formatText';
import { useLocale } from '@ui/shared/i18n/LocaleProvider';

/** "Group E · 20:00", for a match whose score has taken the position of its kickoff time. */
export function useStageAndTimeFormatter(): (match: Match) => string {
  const { formatStage, formatTime } = useLocale();
  return match => joinDetails(formatStage(match), formatTime(match.kickoffUtc));
}
