import fc from 'fast-check';

import { splitHighlights } from './highlighting';

function listHighlighted(text: string, highlights: string[]) {
  return splitHighlights(text, highlights)
    .filter((segment) => segment.isHighlighted)
    .map((segment) => segment.text);
}

test('only whole words are highlighted', () => {
  expect(listHighlighted('car, carné, scar', ['car'])).toEqual(['car']);
});

test('an accent and Spanish punctuation do not split a word', () => {
  expect(listHighlighted('¿Cédula?', ['Cédula'])).toEqual(['Cédula']);
});

test('a dotted abbreviation is one word', () => {
  expect(listHighlighted('Perdí la C.I. ayer', ['C.I'])).toEqual(['C.I']);
});

test('consecutive matches form one segment', () => {
  expect(listHighlighted('Los gastos comunes', ['gastos', 'comunes'])).toEqual(['gastos comunes']);
});

test('the segments always join to the original text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), fc.lorem(), (arbitraryText, words) => {
      const text = `${arbitraryText} ${words}${arbitraryText}`;
      const segments = splitHighlights(text, words.split(' '));
      expect(segments.map((segment) => segment.text).join('')).toBe(text);
    }),
    { seed: 1 },
  );
});
