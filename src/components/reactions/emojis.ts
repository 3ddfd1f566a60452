import keywordsByEmoji from 'emojilib';
import emojiGroups from 'unicode-emoji-json/data-by-group.json';

import { matchesSearchTerms, splitSearchTerms } from '@/utils/text';

export const QUICK_REACTIONS = ['❤️', '👍', '😂', '😮', '😢', '🙏'];

/** No modifier, then the five Fitzpatrick modifiers. */
export const SKIN_TONES = ['', '\u{1F3FB}', '\u{1F3FC}', '\u{1F3FD}', '\u{1F3FE}', '\u{1F3FF}'];

/** The newest set that iOS 16.4, the oldest supported version, can draw. A newer emoji would arrive as a box. */
const MAX_EMOJI_VERSION = 15;

/** A modifier follows each person in a sequence, but not the hands that join two, and replaces the variation selector. */
const MODIFIER_BASE = /(?!🤝\u200D)(\p{Emoji_Modifier_Base})\uFE0F?/gu;

interface EmojiEntry {
  emoji: string;
  category: string;
  hasSkinTones: boolean;
  /** The emoji itself, and its English name and keywords. */
  searchText: string;
}

export function listEmojis(): EmojiEntry[] {
  return emojiGroups.flatMap((group) =>
    group.emojis
      .filter((entry) => Number(entry.emoji_version) <= MAX_EMOJI_VERSION)
      .map(({ emoji, name, skin_tone_support: hasSkinTones }) => ({
        emoji,
        // Two groups share a tab, as on the system keyboard, because nine tabs do not fit a phone.
        category: group.slug === 'people_body' ? 'smileys_emotion' : group.slug,
        hasSkinTones,
        searchText: [emoji, name, ...(keywordsByEmoji[emoji] ?? [])].join(' '),
      })),
  );
}

export function applySkinTone({ emoji, hasSkinTones }: EmojiEntry, skinTone: string): string {
  return hasSkinTones && skinTone ? emoji.replace(MODIFIER_BASE, `$1${skinTone}`) : emoji;
}

export function getNextSkinTone(skinTone: string): string {
  return SKIN_TONES[SKIN_TONES.indexOf(skinTone) + 1] ?? '';
}

export function searchEmojis(entries: EmojiEntry[], query: string): EmojiEntry[] {
  const terms = splitSearchTerms(query);
  return entries.filter(({ searchText }) => matchesSearchTerms(searchText, terms));
}
