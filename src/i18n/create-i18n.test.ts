import { createTestI18n } from '@test/create-test-i18n';

const english = createTestI18n({ timeZone: 'UTC' });
const french = createTestI18n({ locale: 'fr', languageTag: 'fr-FR', timeZone: 'UTC' });
const spanish = createTestI18n({ locale: 'es', languageTag: 'es-ES', timeZone: 'UTC' });
const EVENING_MS = Date.parse('2027-01-09T20:00Z');

describe('formatPercent', () => {
  test.each([
    [0, '0%'],
    [0.644, '64%'],
    [1, '100%'],
  ])('formats %d as %s', (fraction, expected) => {
    expect(english.formatPercent(fraction)).toBe(expected);
  });

  test('does not round an incomplete fraction up to 100%', () => {
    expect(english.formatPercent(0.999)).toBe('99%');
  });
});

describe('formatBytes', () => {
  test.each([
    [-1, '0\u00A0B'],
    [999, '999\u00A0B'],
    [1_000, '1\u00A0kB'],
    [412_400_000, '412\u00A0MB'],
    [999_600_000, '1\u00A0GB'],
    [14_200_000_000, '14.2\u00A0GB'],
    [9_400_000_000_000, '9.4\u00A0TB'],
  ])('formats %d as %s', (sizeBytes, expected) => {
    expect(english.formatBytes(sizeBytes)).toBe(expected);
  });

  test('uses octets and a decimal comma in French', () => {
    expect(french.formatBytes(14_200_000_000)).toBe('14,2\u00A0Go');
  });
});

test.each([
  [512 * 2 ** 20, '512\u00A0MB'],
  [16 * 2 ** 30, '16\u00A0GB'],
])('formatMemory formats %d as %s', (sizeBytes, expected) => {
  expect(english.formatMemory(sizeBytes)).toBe(expected);
});

test('formatByteProgress uses the unit of the total for both amounts', () => {
  expect(english.formatByteProgress(600_000_000, 14_200_000_000)).toBe('0.6 of 14.2\u00A0GB');
});

test('formatSpeed formats a size per second', () => {
  expect(english.formatSpeed(21_000_000)).toBe('21\u00A0MB/s');
});

test.each([
  [0, '0\u00A0min'],
  [59, '<\u00A01\u00A0min'],
  [240, '4\u00A0min'],
  [3_590, '1\u00A0h'],
  [8_340, '2\u00A0h 19\u00A0min'],
  [275_400, '3\u00A0d 4\u00A0h'],
])('formatDuration formats %d seconds as %s', (durationSec, expected) => {
  expect(english.formatDuration(durationSec)).toBe(expected);
});

describe('formatAge', () => {
  test.each([
    ['2027-01-09T19:59:30Z', 'just now'],
    ['2027-01-09T19:59Z', '1\u00A0minute ago'],
    ['2027-01-09T19:40Z', '20\u00A0minutes ago'],
    ['2027-01-09T17:01Z', '2\u00A0hours ago'],
    ['2027-01-06T20:00Z', '3\u00A0days ago'],
    ['2026-11-01T20:00Z', '2\u00A0months ago'],
    ['2025-06-01T20:00Z', '1\u00A0year ago'],
  ])('formats %s as %s', (instant, expected) => {
    expect(english.formatAge(Date.parse(instant), EVENING_MS)).toBe(expected);
  });

  test('treats an instant from a server clock that is ahead as the present', () => {
    expect(english.formatAge(EVENING_MS + 300_000, EVENING_MS)).toBe('just now');
  });
});

test.each([
  { languageTag: 'en-GB', uses24HourClock: undefined, expected: /^20:00$/ },
  { languageTag: 'en-US', uses24HourClock: undefined, expected: /^8:00\sPM$/ },
  { languageTag: 'en-US', uses24HourClock: true, expected: /^20:00$/ },
  { languageTag: 'en-GB', uses24HourClock: false, expected: /^8:00\spm$/ },
])('formatTime follows $languageTag with uses24HourClock $uses24HourClock', ({ expected, ...settings }) => {
  expect(createTestI18n({ locale: 'en', timeZone: 'UTC', ...settings }).formatTime(EVENING_MS)).toMatch(expected);
});

test('formatTime pads the hour on a 24-hour clock', () => {
  const { formatTime } = createTestI18n({ timeZone: 'UTC', uses24HourClock: true });

  expect(formatTime(Date.parse('2027-01-09T02:00Z'))).toBe('02:00');
});

test('formatDate shows the day of an instant in the local time zone', () => {
  const { formatDate } = createTestI18n({ timeZone: 'Pacific/Auckland' });

  expect(formatDate(EVENING_MS)).toBe('10 Jan 2027');
});

describe('formatCalendarDate', () => {
  test.each(['America/Los_Angeles', 'UTC', 'Pacific/Auckland'])('keeps the day in %s', (timeZone) => {
    const { formatCalendarDate } = createTestI18n({ timeZone });

    expect(formatCalendarDate('2027-01-09')).toBe('9 Jan 2027');
  });

  test('applies the named format in the language of the locale', () => {
    expect(spanish.formatCalendarDate('2027-01-09', 'monthYear')).toBe('enero de 2027');
  });
});

test.each([
  { i18n: english, expected: 'S2\u00A0E3' },
  { i18n: spanish, expected: 'T2\u00A0E3' },
])('formatEpisodeNumber formats season 2, episode 3 as $expected', ({ i18n, expected }) => {
  expect(i18n.formatEpisodeNumber(2, 3)).toBe(expected);
});
