/** Wraps shapes in the 400 x 260 canvas that the demo illustrations share. */
export function buildSvg(body: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 260">${body}</svg>`;
}

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}
