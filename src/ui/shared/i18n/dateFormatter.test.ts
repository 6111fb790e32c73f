import { NOW } from '@dev/testing/builders';
import { createOffsetResolver } from '@domain/time';

import { createI18n } from './createI18n';
import { createDateFormatter, getDayIndex } from './dateFormatter';

function createFormatter({
  timeZone = 'Europe/Amsterdam',
  language = 'en',
  uses24HourClock = true,
} = {}) {
  const getOffset = createOffsetResolver(timeZone);
  const todayIndex = getDayIndex(Date.parse(NOW), getOffset);
  return createDateFormatter({
    t: createI18n(language).t,
    language,
    uses24HourClock,
    getOffset,
    todayIndex,
  });
}

test.each([
  ['Europe/Amsterdam', '2027-03-27T19:00Z', 'Sat 27 Mar, 20:00'],
  ['Europe/Amsterdam', '2027-03-28T19:00Z', 'Sun 28 Mar, 21:00'],
  ['Australia/Sydney', '2022-11-26T16:00Z', 'Sun 27 Nov, 03:00'],
  ['Europe/Amsterdam', '2022-12-01T23:00Z', 'Tomorrow, 00:00'],
  ['Asia/Kathmandu', '2022-12-01T15:00Z', 'Today, 20:45'],
  ['America/Los_Angeles', '2022-12-01T07:00Z', 'Yesterday, 23:00'],
])('in %s, %s is %s', (timeZone, timestamp, expected) => {
  expect(createFormatter({ timeZone }).formatDayAndTime(timestamp)).toBe(expected);
});

test.each([
  ['es', 'Mañana · vie 2 dic'],
  ['nl', 'Morgen · vr 2 dec'],
])('formats the date in %s', (language, expected) => {
  expect(createFormatter({ language }).formatDayWithDate('2022-12-02T15:00Z')).toBe(expected);
});

test('follows a 12-hour device in any language', () => {
  expect(
    createFormatter({ language: 'nl', uses24HourClock: false }).formatTime('2022-12-01T19:00Z'),
  ).toBe('8:00 PM');
});

test.each([
  ['2022-12-01T09:41Z', '10:41'],
  ['2022-11-30T19:41Z', 'Wed 30 Nov, 20:41'],
])('adds the date to the past time %s unless it is today', (timestamp, expected) => {
  expect(createFormatter().formatPastTime(timestamp)).toBe(expected);
});

test.each([
  [0, '0 min'],
  [59, '59 min'],
  [60, '1 h'],
  [1441, '1 d'],
  [1124, '18 h 44 min'],
  [2564, '1 d 18 h'],
])('formats %d minutes as %s', (minutes, expected) => {
  expect(createFormatter().formatDuration(minutes)).toBe(expected);
});

test.each([
  ['en', '2nd'],
  ['es', '2º'],
  ['nl', '2de'],
])('formats an ordinal in %s', (language, expected) => {
  expect(createFormatter({ language }).formatOrdinal(2)).toBe(expected);
});
