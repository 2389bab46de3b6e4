/** Hermes delegates `normalize` to the operating system, which is slow for every word of a text. */
const NON_ASCII_PATTERN = /[\u0080-\uffff]+/g;

/** Converts to lower case, removes accents and collapses runs of spaces. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .replace(NON_ASCII_PATTERN, (characters) => characters.normalize('NFD'))
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ \u00a0]+/g, ' ');
}

/** Whether each word of `searchText` occurs in one of `texts`, ignoring case and accents. */
export function containsEveryWord(texts: string[], searchText: string): boolean {
  const foldedText = foldText(texts.join(' '));
  return foldText(searchText)
    .split(/[\s¿?¡!,.]+/)
    .every((word) => foldedText.includes(word));
}
