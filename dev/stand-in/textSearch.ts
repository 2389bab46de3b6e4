export function splitWords(text: unknown): string[] {
  const foldedText = String(text).normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
  return foldedText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Whether each word of `searchText` starts a word of `text`, ignoring case and accents. */
export function matchesText(text: string, searchText: unknown): boolean {
  const words = splitWords(text);
  return splitWords(searchText).every((prefix) => words.some((word) => word.startsWith(prefix)));
}
