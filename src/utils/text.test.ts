import fc from 'fast-check';

import { unicodeText } from '../../test/helpers/unicode-text';
import {
  countUtf8Bytes,
  foldForSearch,
  isSingleEmoji,
  sanitizeLine,
  sanitizeText,
  splitSearchTerms,
  truncateToBytes,
} from './text';

describe('sanitizeText', () => {
  test('removes NUL, lone surrogates and outer white space', () => {
    expect(sanitizeText(' a\0b\uD83Dc\n')).toBe('abc');
  });

  test('keeps line breaks and emoji sequences', () => {
    expect(sanitizeText('a\n👩‍🚀')).toBe('a\n👩‍🚀');
  });
});

describe('sanitizeLine', () => {
  test('joins lines and removes control and direction override characters', () => {
    expect(sanitizeLine('Deniz\r\n\u202EYıl\u0007maz\u2066')).toBe('Deniz Yılmaz');
  });

  test('is idempotent', () => {
    fc.assert(
      fc.property(unicodeText.map(sanitizeLine), (line) => {
        expect(sanitizeLine(line)).toBe(line);
      }),
    );
  });
});

describe('truncateToBytes', () => {
  test('does not split a grapheme', () => {
    expect(truncateToBytes('a👩‍🚀', 11)).toBe('a');
    expect(truncateToBytes('a👩‍🚀', 12)).toBe('a👩‍🚀');
  });

  test('returns a prefix within the limit', () => {
    fc.assert(
      fc.property(unicodeText, fc.nat(100), (text, maxBytes) => {
        const prefix = truncateToBytes(text, maxBytes);
        expect(text.startsWith(prefix)).toBe(true);
        expect(countUtf8Bytes(prefix)).toBeLessThanOrEqual(maxBytes);
      }),
    );
  });
});

describe('isSingleEmoji', () => {
  test.each(['👍', '👍🏽', '❤️', '🇹🇷', '1️⃣', '👨‍👩‍👧‍👦'])('accepts %s', (text) => {
    expect(isSingleEmoji(text)).toBe(true);
  });

  test.each(['', 'a', '1', '#', '👍👍', '👍 ', '\u{1F1F9}'])('refuses %j', (text) => {
    expect(isSingleEmoji(text)).toBe(false);
  });
});

describe('foldForSearch', () => {
  test.each([
    ['İpek', 'ipek'],
    ['IŞIK', 'isik'],
    ['çğıöşü', 'cgiosu'],
    ['Straße', 'strasse'],
    ['ΟΔΌΣ', 'οδοσ'],
  ])('folds %s to %s', (text, expected) => {
    expect(foldForSearch(text)).toBe(expected);
  });

  test('lets every part of a text match the whole', () => {
    const part = fc.string({ unit: 'grapheme' });
    fc.assert(
      fc.property(part, part, part, (before, query, after) => {
        expect(foldForSearch(before + query + after)).toContain(foldForSearch(query));
      }),
    );
  });
});

test('splitSearchTerms returns each folded word once', () => {
  expect(splitSearchTerms(' Işık  yok\nIŞIK')).toEqual(['isik', 'yok']);
});
