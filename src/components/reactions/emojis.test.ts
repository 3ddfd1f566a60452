import { emojiSchema } from '@/protocol/text-schemas';

import { applySkinTone, listEmojis, QUICK_REACTIONS, searchEmojis, SKIN_TONES } from './emojis';

const ENTRIES = listEmojis();
const OFFERED_EMOJIS = SKIN_TONES.flatMap((skinTone) =>
  ENTRIES.map((entry) => applySkinTone(entry, skinTone)),
);

test('the protocol accepts every emoji of the picker in every skin tone', () => {
  expect(OFFERED_EMOJIS.filter((emoji) => !emojiSchema.safeParse(emoji).success)).toEqual([]);
});

test('a quick reaction has the same code points as in the picker', () => {
  expect(OFFERED_EMOJIS).toEqual(expect.arrayContaining(QUICK_REACTIONS));
});

test.each([
  ['👍', '👍🏽'],
  ['✌️', '✌🏽'],
  ['🕵️‍♀️', '🕵🏽‍♀️'],
  ['👩‍❤️‍👨', '👩🏽‍❤️‍👨🏽'],
  ['🤝', '🤝🏽'],
  ['🧑‍🤝‍🧑', '🧑🏽‍🤝‍🧑🏽'],
  ['🫶', '🫶🏽'],
])('applies a skin tone to %s', (emoji, expected) => {
  const entry = ENTRIES.find((candidate) => candidate.emoji === emoji);

  expect(applySkinTone(entry, '\u{1F3FD}')).toBe(expected);
});

test.each(['FLASHLIGHT', '🔦', 'camping dark'])('finds an emoji by "%s"', (query) => {
  expect(searchEmojis(ENTRIES, query)).toMatchObject([{ emoji: '🔦' }]);
});
