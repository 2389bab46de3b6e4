import { foldText } from '@/features/search/textMatching';

import { type GlossaryTerm, glossaryTerms } from './terms';

interface TextSegment {
  text: string;
  term?: GlossaryTerm;
}

const WORD_CHARACTER = '[0-9A-Za-zÀ-ÖØ-öø-ÿ\\u0300-\\u036f]';
/** A web or email address counts as one word, so that "bps.gub.uy" is not marked as BPS. */
const WORD_PATTERN = new RegExp(`${WORD_CHARACTER}+(?:[.@]${WORD_CHARACTER}\\S*)?`, 'g');
const MAX_TERM_WORD_COUNT = 3;

const termsBySpelling = new Map(
  glossaryTerms.flatMap((term) =>
    (term.spellings ?? [])
      .flatMap((spelling) => [spelling, `${spelling}s`])
      .map((spelling) => [spelling, term] as const),
  ),
);

const termsByExactSpelling = new Map(
  glossaryTerms.flatMap((term) =>
    (term.exactSpellings ?? []).map((spelling) => [spelling, term] as const),
  ),
);

/** Finds the longest term that starts at `startIndex` and ends with one of `words`. */
function findTerm(
  text: string,
  startIndex: number,
  words: RegExpExecArray[],
): { term: GlossaryTerm; endIndex: number } | undefined {
  for (const lastWord of [...words].reverse()) {
    const endIndex = lastWord.index + lastWord[0].length;
    const phrase = text.slice(startIndex, endIndex);
    const term = termsByExactSpelling.get(phrase) ?? termsBySpelling.get(foldText(phrase));
    if (term) return { term, endIndex };
  }
  return undefined;
}

/** Splits `text` so that the first use of each glossary term is a segment of its own. */
export function splitAtTerms(text: string): TextSegment[] {
  const words = [...text.matchAll(WORD_PATTERN)];
  const segments: TextSegment[] = [];
  let segmentStartIndex = 0;
  words.forEach((word, wordIndex) => {
    if (word.index < segmentStartIndex) return;
    const match = findTerm(
      text,
      word.index,
      words.slice(wordIndex, wordIndex + MAX_TERM_WORD_COUNT),
    );
    if (!match || segments.some(({ term }) => term === match.term)) return;
    segments.push(
      { text: text.slice(segmentStartIndex, word.index) },
      { text: text.slice(word.index, match.endIndex), term: match.term },
    );
    segmentStartIndex = match.endIndex;
  });
  segments.push({ text: text.slice(segmentStartIndex) });
  return segments.filter((segment) => segment.text !== '');
}
