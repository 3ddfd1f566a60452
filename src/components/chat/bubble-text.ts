import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { isSingleEmoji } from '@/utils/text';

const MAX_LARGE_EMOJI_COUNT = 3;
const COLLAPSED_LIMITS = { length: 600, lineCount: 12 };
/** Exceeds `COLLAPSED_LIMITS`, so that Read more never hides only a few words. */
const UNCOLLAPSED_LIMITS = { length: 800, lineCount: 16 };

/** Bounded, so that text without spaces keeps its length. */
const TRAILING_WORD = /\s\S{1,20}$/;
const LETTER = /\p{L}/u;
/** Hebrew, Arabic, Syriac, Thaana, N'Ko and their presentation forms. */
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

export function isLargeEmojiText(text: string): boolean {
  let emojiCount = 0;
  for (const grapheme of splitGraphemes(text)) {
    if (grapheme === ' ') continue;
    emojiCount += 1;
    if (emojiCount > MAX_LARGE_EMOJI_COUNT || !isSingleEmoji(grapheme)) return false;
  }
  return emojiCount > 0;
}

/** The first letter sets the direction, as in the Unicode bidirectional algorithm. */
export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_LETTER.test(LETTER.exec(text)?.[0] ?? '');
}

/** Returns the part that precedes Read more, or null when `text` is short enough to show whole. */
export function collapseText(text: string): string | null {
  const lines = text.split('\n');
  if (text.length <= UNCOLLAPSED_LIMITS.length && lines.length <= UNCOLLAPSED_LIMITS.lineCount) return null;

  let prefix = '';
  for (const grapheme of splitGraphemes(lines.slice(0, COLLAPSED_LIMITS.lineCount).join('\n'))) {
    if (prefix.length + grapheme.length > COLLAPSED_LIMITS.length) {
      prefix = prefix.replace(TRAILING_WORD, '');
      break;
    }
    prefix += grapheme;
  }
  return `${prefix.trimEnd()}…`;
}
