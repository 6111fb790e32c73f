export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Rounds up, so that a countdown reads zero only when the time has come. */
export function countMinutesUntil(timestamp: string, nowMs: number): number {
  return Math.max(0, Math.ceil((Date.parse(timestamp) - nowMs) / MINUTE_MS));
}

export function splitMinutes(totalMinutes: number): {
  days: number;
  hours: number;
  minutes: number;
} {
  return {
    days: Math.floor(totalMinutes / (24 * 60)),
    hours: Math.floor(totalMinutes / 60) % 24,
    minutes: totalMinutes % 60,
  };
}

/** Returns a function that gives the UTC offset of `timeZone`, in minutes, at any instant. */
export function createOffsetResolver(timeZone: string): (timestampMs: number) => number {
  const wallClockFormat = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  // Intl calls are slow on Hermes, and lists format the same kickoffs again and again.
  const offsetsByMinute = new Map<number, number>();

  function computeOffset(minuteStartMs: number): number {
    const numbers = wallClockFormat.format(minuteStartMs).split(/\D+/).map(Number);
    const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = numbers;
    // With `hour12: false`, some engines print midnight as 24.
    return (Date.UTC(year, month - 1, day, hour % 24, minute) - minuteStartMs) / MINUTE_MS;
  }

  return timestampMs => {
    const minuteStartMs = Math.floor(timestampMs / MINUTE_MS) * MINUTE_MS;
    const offset = offsetsByMinute.get(minuteStartMs) ?? computeOffset(minuteStartMs);
    offsetsByMinute.set(minuteStartMs, offset);
    return offset;
  };
}
