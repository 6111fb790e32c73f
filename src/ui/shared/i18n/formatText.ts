import type { TFunction } from 'i18next';

import { ApiError } from '@data/api/ApiError';
import { type RankingRow } from '@data/api/generated/types.gen';

type OptionalText = string | false | null | undefined;

/** "Group E · 20:00" */
export function joinDetails(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** One sentence for a screen reader. */
export function joinPhrases(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}

export function formatSigned(value: number): string {
  return value > 0 ? `+${value}` : String(value);
}

/** "+3 points" */
export function formatEarnedPoints(t: TFunction, points: number): string {
  return (points > 0 ? '+' : '') + t('common.points', { count: points });
}

/** "7 exact · 17 right results" */
export function formatHits(
  t: TFunction,
  { exactHits, resultHits }: Pick<RankingRow, 'exactHits' | 'resultHits'>,
): string {
  return t('challenge.hits', { exactHits, count: resultHits });
}

export function formatRank(rank: number | null): string {
  return String(rank ?? '–');
}

export function formatError(t: TFunction, error: Error | null): string | undefined {
  if (error instanceof ApiError) {
    const minutes = Math.ceil(error.retryAfterSeconds / 60);
    // A newer server may send a code that this version cannot translate.
    return t([`errors.${error.code}`, 'errors.internal_error'], { minutes });
  }
  return error ? t('errors.unreachable') : undefined;
}
