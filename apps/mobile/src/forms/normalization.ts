/** Must give the same result as normalizeText on the server, so that both count the same length. */
function normalizeText(text: string): string {
  return text
    .replace(/^[\s\u0085]+|[\s\u0085]+$/g, '')
    .replace(/\r\n?/g, '\n')
    .normalize('NFC');
}

export function countCodePoints(text: string): number {
  return [...normalizeText(text)].length;
}

/** Normalizes every string in a request body but passwords, and drops undefined fields. */
export function normalizeInput(input: unknown): unknown {
  return JSON.parse(JSON.stringify(input), (key, value: unknown) =>
    typeof value === 'string' && !/password$/i.test(key) ? normalizeText(value) : value,
  );
}
