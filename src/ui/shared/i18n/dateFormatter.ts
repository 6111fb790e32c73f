import type { TFunction } from 'i18next';
import moment, { type Moment } from 'moment';
import 'moment/locale/es';
import 'moment/locale/nl';

import type { Language } from '@data/api/generated/types.gen';
import { DAY_MS, MINUTE_MS, splitMinutes } from '@domain/time';

import { joinDetails } from './formatText';

type Timestamp = string | number;
type OffsetResolver = (timestampMs: number) => number;

export type DateFormatter = {
  /** 0 for today, 1 for tomorrow, -1 for yesterday. */
  countDaysFromToday(timestamp: Timestamp): number;
  /** "20:00" */
  formatTime(timestamp: Timestamp): string;
  /** "Today" or "Fri 9 Dec" */
  formatDay(timestamp: Timestamp): string;
  /** "Today · Thu 1 Dec" or "Fri 9 Dec" */
  formatDayWithDate(timestamp: Timestamp): string;
  /** "Today, 20:00" */
  formatDayAndTime(timestamp: Timestamp): string;
  /** "20:00" today, otherwise "Wed 30 Nov, 20:00" */
  formatPastTime(timestamp: Timestamp): string;
  /** "18 h 44 min" */
  formatDuration(totalMinutes: number): string;
  /** "2nd". Moment has the ordinal rules that Hermes lacks. */
  formatOrdinal(value: number): string;
};

type DateFormatterOptions = {
  t: TFunction;
  language: Language;
  uses24HourClock: boolean;
  getOffset: OffsetResolver;
  todayIndex: number;
};

/** The number of the local calendar day, counted from 1970. */
export function getDayIndex(timestampMs: number, getOffset: OffsetResolver): number {
  return Math.floor((timestampMs + getOffset(timestampMs) * MINUTE_MS) / DAY_MS);
}

export function createDateFormatter({
  t,
  language,
  uses24HourClock,
  getOffset,
  todayIndex,
}: DateFormatterOptions): DateFormatter {
  function convertToLocal(timestamp: Timestamp): Moment {
    const timestampMs = new Date(timestamp).getTime();
    return moment.utc(timestampMs).utcOffset(getOffset(timestampMs)).locale(language);
  }

  function countDaysFromToday(timestamp: Timestamp): number {
    return getDayIndex(new Date(timestamp).getTime(), getOffset) - todayIndex;
  }

  function formatRelativeDay(timestamp: Timestamp): string | undefined {
    return [t('time.yesterday'), t('time.today'), t('time.tomorrow')][
      countDaysFromToday(timestamp) + 1
    ];
  }

  function formatDate(timestamp: Timestamp): string {
    return convertToLocal(timestamp).format('ddd D MMM').replaceAll('.', '');
  }

  function formatTime(timestamp: Timestamp): string {
    return convertToLocal(timestamp).format(uses24HourClock ? 'HH:mm' : 'h:mm A');
  }

  function formatDay(timestamp: Timestamp): string {
    return formatRelativeDay(timestamp) ?? formatDate(timestamp);
  }

  return {
    countDaysFromToday,
    formatTime,
    formatDay,
    formatDayWithDate: timestamp =>
      joinDetails(formatRelativeDay(timestamp), formatDate(timestamp)),
    formatDayAndTime: timestamp => `${formatDay(timestamp)}, ${formatTime(timestamp)}`,
    formatPastTime(timestamp) {
      const time = formatTime(timestamp);
      return countDaysFromToday(timestamp) === 0 ? time : `${formatDate(timestamp)}, ${time}`;
    },
    formatOrdinal: value => moment.localeData(language).ordinal(value),
    formatDuration(totalMinutes) {
      const { days, hours, minutes } = splitMinutes(totalMinutes);
      const parts = [
        days > 0 && t('time.durationDays', { days }),
        hours > 0 && t('time.durationHours', { hours }),
        days === 0 && (minutes > 0 || hours === 0) && t('time.durationMinutes', { minutes }),
      ];
      return parts.filter(Boolean).join(' ');
    },
  };
}
