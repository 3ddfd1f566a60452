import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { foldForSearch, sanitizeLine } from '@/utils/text';

/** Lengths are in graphemes. Text before a later match is cut, so that the match fits within two lines. */
const MAX_UNCUT_MATCH_INDEX = 36;
const MAX_LEADING_CONTEXT = 24;
const MAX_SNIPPET_LENGTH = 140;
const ELLIPSIS = '…';

export interface SnippetSegment {
  text: string;
  isMatch: boolean;
}

/** Folding changes lengths ("ß" becomes "ss"), so each folded code unit is mapped back to its grapheme. */
function findMatchedGraphemes(graphemes: string[], foldedTerms: string[]): boolean[] {
  // A long message repeats few graphemes, and normalization is a native call on Hermes.
  const foldedByGrapheme = new Map(
    [...new Set(graphemes)].map((grapheme) => [grapheme, foldForSearch(grapheme)]),
  );
  const foldedGraphemes = graphemes.map((grapheme) => foldedByGrapheme.get(grapheme) ?? '');
  const foldedText = foldedGraphemes.join('');
  const indexesByOffset = foldedGraphemes.flatMap((folded, index) =>
    Array<number>(folded.length).fill(index),
  );

  const matchFlags = graphemes.map(() => false);
  for (const term of foldedTerms) {
    let offset = foldedText.indexOf(term);
    while (offset !== -1) {
      for (const index of indexesByOffset.slice(offset, offset + term.length)) matchFlags[index] = true;
      offset = foldedText.indexOf(term, offset + term.length);
    }
  }
  return matchFlags;
}

/** Prefers the start of a word. */
function findStartIndex(graphemes: string[], matchIndex: number): number {
  if (matchIndex <= MAX_UNCUT_MATCH_INDEX) return 0;
  const earliestIndex = matchIndex - MAX_LEADING_CONTEXT;
  return earliestIndex + graphemes.slice(earliestIndex, matchIndex).indexOf(' ') + 1;
}

/** Returns the part of `text` around its first match, as one line. `foldedTerms` come from `splitSearchTerms`. */
export function buildSnippet(text: string, foldedTerms: string[]): SnippetSegment[] {
  const graphemes = [...splitGraphemes(sanitizeLine(text))];
  const matchFlags = findMatchedGraphemes(graphemes, foldedTerms);
  const startIndex = findStartIndex(graphemes, matchFlags.indexOf(true));
  const endIndex = startIndex + MAX_SNIPPET_LENGTH;
  const segments: SnippetSegment[] = [];

  function appendText(addition: string, isMatch = false): void {
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += addition;
    else segments.push({ text: addition, isMatch });
  }

  if (startIndex > 0) appendText(ELLIPSIS);
  graphemes
    .slice(startIndex, endIndex)
    .forEach((grapheme, index) => appendText(grapheme, matchFlags[startIndex + index]));
  if (endIndex < graphemes.length) appendText(ELLIPSIS);
  return segments;
}
