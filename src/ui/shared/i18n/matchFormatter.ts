import type { TFunction } from 'i18next';

import type { GoalEvent, Language, Match, Team } from '@data/api/generated/types.gen';
import {
  formatMinute,
  formatScore,
  getWinningSide,
  isAwaitingScore,
  type MatchScore,
} from '@domain/match';
import type { StageFilter } from '@domain/schedule';
import { TEAM_CATALOG } from '@ui/shared/matches/teamCatalog';

export type MatchFormatter = {
  getTeamName(teamId: string | null): string;
  /** "Group E" or "Quarter-final", for one match. */
  formatStage(match: StageFilter): string;
  /** "Group E" or "Quarter-finals", for all matches of a stage. */
  formatRound(filter: StageFilter): string;
  /** "Japan 2–1 Spain", or "Japan against Spain" without a score. */
  formatResult(match: MatchScore): string;
  /** "Argentina win 4–2 on penalties", or an empty string without a shoot-out winner. */
  formatShootoutResult(match: MatchScore): string;
  /** "LIVE 59′", "Full time" and so on, or an empty string before kickoff. */
  formatStatus(match: Match, nowMs: number): string;
  formatScorer(goal: GoalEvent): string;
};

export function createMatchFormatter(
  t: TFunction,
  language: Language,
  teams: Team[],
): MatchFormatter {
  function getTeamName(teamId: string | null): string {
    if (teamId === null) {
      return t('match.undecided');
    }
    return (
      TEAM_CATALOG[teamId]?.[language] ?? teams.find(team => team.id === teamId)?.name ?? teamId
    );
  }

  function formatFinishedStatus(match: Match): string {
    if (match.homeShootoutScore !== null) {
      return t('match.afterPenalties');
    }
    return t(match.hasExtraTime ? 'match.afterExtraTime' : 'match.fullTime');
  }

  return {
    getTeamName,
    formatStage: ({ stage, groupCode }) =>
      stage === 'group' && groupCode ? t('match.group', { code: groupCode }) : t(`stages.${stage}`),
    formatRound: ({ stage, groupCode }) =>
      groupCode ? t('match.group', { code: groupCode }) : t(`rounds.${stage}`),
    formatResult({ homeTeamId, awayTeamId, homeScore, awayScore }) {
      const [home, away] = [getTeamName(homeTeamId), getTeamName(awayTeamId)];
      return homeScore === null
        ? t('match.fixture', { home, away })
        : `${home} ${formatScore(homeScore, awayScore)} ${away}`;
    },
    formatShootoutResult(match) {
      const winningSide = getWinningSide(match);
      const { homeShootoutScore: home, awayShootoutScore: away } = match;
      if (winningSide === null || home === null || away === null) {
        return '';
      }
      const score = formatScore(Math.max(home, away), Math.min(home, away));
      return t('match.shootoutResult', { team: getTeamName(match[`${winningSide}TeamId`]), score });
    },
    formatStatus(match, nowMs) {
      switch (match.status) {
        case 'scheduled':
          return isAwaitingScore(match, nowMs) ? t('match.awaitingScore') : '';
        case 'live':
          return match.minute === null
            ? t('match.live')
            : `${t('match.live')} ${formatMinute(match.minute, match.stoppageMinute)}`;
        case 'finished':
          return formatFinishedStatus(match);
        default:
          return t(`match.${match.status}`);
      }
    },
    formatScorer(goal) {
      const scorer = goal.scorer || t('match.unknownScorer');
      if (goal.ownGoal) {
        return t('match.ownGoal', { scorer });
      }
      return goal.isPenalty ? t('match.penaltyGoal', { scorer }) : scorer;
    },
  };
}
