import { splitSearchTerms } from '@/utils/text';

import { buildSnippet } from './snippet';

/** Puts each match in brackets. */
function formatSnippet(text: string, query: string) {
  return buildSnippet(text, splitSearchTerms(query))
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

test.each([
  ['a dotted capital I', 'Selam İpek!', 'ipek', 'Selam [İpek]!'],
  ['a dotless capital I', 'IŞIK yok', 'isik', '[IŞIK] yok'],
  ['a match after a letter that folds to two', 'Straße zum See', 'see', 'Straße zum [See]'],
  ['half of a letter that folds to two', 'Straße', 'stras', '[Straß]e'],
  ['a combining mark', 'cafe\u0301 au lait', 'cafe', '[cafe\u0301] au lait'],
  ['a whole emoji sequence', 'we 👨‍👩‍👧 camp', '👩', 'we [👨‍👩‍👧] camp'],
  ['every term, each time it occurs', 'tent pole, tent peg', 'peg tent', '[tent] pole, [tent] [peg]'],
  ['pattern characters as text', '100% of a.b and axb', '% a.b', '100[%] of [a.b] and axb'],
])('highlights %s', (_description, text, query, expected) => {
  expect(formatSnippet(text, query)).toBe(expected);
});

test('starts at a word shortly before a late match', () => {
  expect(formatSnippet(`${'filler '.repeat(50)}meet at the gate`, 'gate')).toBe('…filler meet at the [gate]');
});

test('keeps context before a late match in text without spaces', () => {
  expect(formatSnippet(`${'湖'.repeat(100)}山`, '山')).toBe(`…${'湖'.repeat(24)}[山]`);
});

test('cuts a long text after the match', () => {
  expect(formatSnippet(`gate ${'x'.repeat(10_000)}`, 'gate')).toBe(`[gate] ${'x'.repeat(135)}…`);
});

test('joins lines', () => {
  expect(formatSnippet('When?\nSunrise\nNoon', 'noon')).toBe('When? Sunrise [Noon]');
});
