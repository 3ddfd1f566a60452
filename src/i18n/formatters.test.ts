import { createI18n } from './create-i18n';
import { createFormatters } from './formatters';

const clock = { getTime: () => Date.parse('2027-03-12T18:14') };
const english = createFormatters(createI18n(['en']), clock, true);
const turkish = createFormatters(createI18n(['tr']), clock, true);

test('formats a time for a 12-hour clock', () => {
  const { formatTime } = createFormatters(createI18n(['en']), clock, false);

  expect(formatTime(Date.parse('2027-03-12T18:07'))).toBe('6:07 PM');
});

test.each([
  ['2027-03-12T00:00', 'Today', 'Bugün'],
  ['2027-03-11T23:59', 'Yesterday', 'Dün'],
  ['2027-03-06T12:00', 'Saturday', 'Cumartesi'],
  ['2027-03-05T12:00', '5 March', '5 Mart'],
  ['2026-12-31T12:00', '31 December 2026', '31 Aralık 2026'],
  ['2027-03-14T12:00', '14 March', '14 Mart'],
])('formats the day of %s as %s', (isoTime, expectedEnglish, expectedTurkish) => {
  expect(english.formatDay(Date.parse(isoTime))).toBe(expectedEnglish);
  expect(turkish.formatDay(Date.parse(isoTime))).toBe(expectedTurkish);
});

test.each([
  ['2027-03-12T08:05', '08:05'],
  ['2027-03-11T08:05', 'Thu'],
  ['2027-01-02T08:05', '2 Jan'],
  ['2025-01-02T08:05', '2 Jan 2025'],
])('formats %s for a list row as %s', (isoTime, expected) => {
  expect(english.formatTimeOrDate(Date.parse(isoTime))).toBe(expected);
});

test('adds the day to a time that is not today', () => {
  expect(english.formatDateTime(Date.parse('2027-03-11T08:05'))).toBe('Thu 08:05');
});

test.each([
  [0, '0\u00A0B'],
  [999, '999\u00A0B'],
  [1024, '1\u00A0KB'],
  [1_048_575, '1\u00A0MB'],
  [8_808_038, '8.4\u00A0MB'],
  [15 * 1_048_576, '15\u00A0MB'],
  [193_200_000, '184\u00A0MB'],
])('formats %d bytes as %s', (sizeBytes, expected) => {
  expect(english.formatSize(sizeBytes)).toBe(expected);
});

test.each([
  [7_900, '0:07'],
  [600_000, '10:00'],
])('formats %d ms as %s', (durationMs, expected) => {
  expect(english.formatDuration(durationMs)).toBe(expected);
});

test('writes numbers in the Turkish notation', () => {
  expect(turkish.formatCount(2418)).toBe('2.418');
  expect(turkish.formatSize(8_808_038)).toBe('8,4\u00A0MB');
  expect(turkish.formatPercent(0.64)).toBe('%64');
});

test('upper-cases the dotted and the dotless i in Turkish', () => {
  expect(turkish.formatUpperCase('tanıdığın kişiler')).toBe('TANIDIĞIN KİŞİLER');
});
