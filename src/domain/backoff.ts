import { SECOND_MS } from './time';

/** Exponential backoff from 1 s to 30 s. The jitter keeps phones from retrying in step. */
export function computeRetryDelayMs(previousFailureCount: number): number {
  const maxDelayMs = Math.min(SECOND_MS * 2 ** previousFailureCount, 30 * SECOND_MS);
  return maxDelayMs * (0.5 + Math.random() / 2);
}
