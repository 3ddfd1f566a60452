import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

const textEncoder = new TextEncoder();

/** Each term is one SQL condition, and SQLite limits the depth of an expression. */
const MAX_SEARCH_TERMS = 100;

/** Control characters, and the bidirectional embedding, override and isolate characters. */
const UNSAFE_CHARACTERS = /[\p{Cc}\u202A-\u202E\u2066-\u2069]/gu;
const EMOJI_START = /^(?:\p{Extended_Pictographic}|\p{Regional_Indicator}{2}|[#*0-9]\uFE0F?\u20E3)/u;
const VISIBLE_CHARACTER = /[^\s\p{Default_Ignorable_Code_Point}]/u;

export function countUtf8Bytes(text: string): number {
  return textEncoder.encode(text).length;
}

export function fitsGraphemeLimit(text: string, maxGraphemes: number): boolean {
  // A grapheme has at least one code unit, so short text needs no segmentation.
  return text.length <= maxGraphemes || countGraphemes(text) <= maxGraphemes;
}

/** Returns the longest prefix of whole graphemes whose UTF-8 encoding has at most `maxBytes` bytes. */
export function truncateToBytes(text: string, maxBytes: number): string {
  let prefix = '';
  for (const grapheme of splitGraphemes(text)) {
    if (countUtf8Bytes(prefix + grapheme) > maxBytes) break;
    prefix += grapheme;
  }
  return prefix;
}

/** Trims `text` and removes NUL and lone surrogates, which SQLite cannot store as text. */
export function sanitizeText(text: string): string {
  return text.replace(/[\0\p{Cs}]/gu, '').trim();
}

/** Returns `text` as one trimmed line that cannot change the direction of adjacent text. */
export function sanitizeLine(text: string): string {
  return sanitizeText(text.replace(/[\t\r\n\u2028\u2029]+/g, ' ').replace(UNSAFE_CHARACTERS, ''));
}

export function hasVisibleCharacter(text: string): boolean {
  return VISIBLE_CHARACTER.test(text);
}

export function isSingleEmoji(text: string): boolean {
  return EMOJI_START.test(text) && countGraphemes(text) === 1;
}

/** Removes case and diacritics. The Turkish dotless i and the Greek final sigma have no decomposition. */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036F\u064B-\u065F\uFE0F]/g, '')
    .replaceAll('ı', 'i')
    .replaceAll('ς', 'σ')
    .replaceAll('ß', 'ss');
}

/** Returns the distinct folded words of `query`. */
export function splitSearchTerms(query: string): string[] {
  const words = foldForSearch(sanitizeText(query)).match(/\S+/g) ?? [];
  return [...new Set(words)].slice(0, MAX_SEARCH_TERMS);
}

/** `terms` is the result of `splitSearchTerms`. Without terms, every text matches. */
export function matchesSearchTerms(text: string, terms: string[]): boolean {
  const foldedText = foldForSearch(text);
  return terms.every((term) => foldedText.includes(term));
}
