interface TextSegment {
  text: string;
  isHighlighted: boolean;
}

/** The server's definition of a word: a dotted abbreviation, or a run of letters and digits. */
const WORD_PATTERN = /([A-Za-z](?:\.[A-Za-z])+(?![\p{L}\p{N}\p{M}])|[\p{L}\p{N}\p{M}]+)/u;

/** Splits `text` at the whole words in `highlights`. Consecutive ones form one segment. */
export function splitHighlights(text: string, highlights: string[]): TextSegment[] {
  const parts = text.split(WORD_PATTERN).filter(Boolean);
  const isMatch = (index: number): boolean => highlights.includes(parts[index] ?? '');
  const segments: TextSegment[] = [];
  parts.forEach((part, index) => {
    const isHighlighted = part === ' ' ? isMatch(index - 1) && isMatch(index + 1) : isMatch(index);
    const previous = segments.at(-1);
    if (previous?.isHighlighted === isHighlighted) {
      previous.text += part;
    } else {
      segments.push({ text: part, isHighlighted });
    }
  });
  return segments;
}
