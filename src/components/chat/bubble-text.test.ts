import { collapseText, isLargeEmojiText, isRightToLeft } from './bubble-text';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

test.each(['👍', '🔥🏕️', `🇹🇷 👍🏽 ${FAMILY_EMOJI}`])('shows %s as large emoji', (text) => {
  expect(isLargeEmojiText(text)).toBe(true);
});

test.each(['👍👍👍👍', 'ok 👍', '123', ''])('shows "%s" as ordinary text', (text) => {
  expect(isLargeEmojiText(text)).toBe(false);
});

test.each([
  ['مرحبا Deniz', true],
  ['19:00 שלום', true],
  ['Deniz مرحبا', false],
  ['19:00', false],
])('takes the direction of "%s" from its first letter', (text, expected) => {
  expect(isRightToLeft(text)).toBe(expected);
});

test('does not collapse text that is only a little longer than its collapsed form', () => {
  expect(collapseText('a'.repeat(800))).toBeNull();
});

test('collapses many short lines', () => {
  expect(collapseText('a\n'.repeat(30))).toBe(`${'a\n'.repeat(11)}a…`);
});

test('collapses long text at a grapheme boundary', () => {
  expect(collapseText(FAMILY_EMOJI.repeat(100))).toBe(`${FAMILY_EMOJI.repeat(54)}…`);
});

test('collapses text at the end of a word', () => {
  expect(collapseText('bridge '.repeat(200))).toMatch(/ bridge…$/);
});
