import fc from 'fast-check';

/** Characters that sanitizing removes or replaces, or that join their neighbours. */
const SPECIAL_CHARACTERS = [...' \t\n\0\u0001\u0301\u200D\u202E\u2028\uFEFF./\\', '\uD83D', '\uDE00'];

/** Arbitrary text in any script, with many special characters and with lone surrogates. */
export const unicodeText = fc.string({
  unit: fc.oneof(fc.string({ unit: 'grapheme', maxLength: 1 }), fc.constantFrom(...SPECIAL_CHARACTERS)),
  size: 'medium',
});
