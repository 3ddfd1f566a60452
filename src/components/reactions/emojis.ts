import { matchesSearchTerms, splitSearchTerms } from '@/utils/text';

export const QUICK_REACTIONS = ['❤️', '👍', '😂', '😮', '😢', '🙏'];

/** No modifier, then the five Fitzpatrick modifiers. */
export const SKIN_TONES = ['', '\u{1F3FB}', '\u{1F3FC}', '\u{1F3FD}', '\u{1F3FE}', '\u{1F3FF}'];

/** A modifier follows each person in a sequence, and replaces the variation selector. */
const MODIFIER_BASE = /(\p{Emoji_Modifier_Base})\uFE0F?/gu;

export interface EmojiEntry {
  emoji: string;
  name: string;
  toneEnabled: boolean;
  keywords?: string[];
}

export function applySkinTone({ emoji, toneEnabled }: EmojiEntry, skinTone: string): string {
  return toneEnabled && skinTone ? emoji.replace(MODIFIER_BASE, `$1${skinTone}`) : emoji;
}

export function getNextSkinTone(skinTone: string): string {
  return SKIN_TONES[SKIN_TONES.indexOf(skinTone) + 1] ?? '';
}

/** Matches the emoji itself, and its English name and keywords. */
export function searchEmojis(entries: EmojiEntry[], query: string): EmojiEntry[] {
  const terms = splitSearchTerms(query);
  return entries.filter(({ emoji, name, keywords = [] }) =>
    matchesSearchTerms([emoji, name, ...keywords].join(' '), terms),
  );
}
