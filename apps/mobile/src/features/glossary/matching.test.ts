import fc from 'fast-check';

import { splitAtTerms } from './matching';
import { glossaryTerms } from './terms';

function listMarkedTexts(text: string) {
  return splitAtTerms(text).flatMap((segment) => (segment.term ? [segment.text] : []));
}

test('marks only the first use of a term', () => {
  expect(listMarkedTexts('A mutualista bills BPS. Compare mutualistas, then tell BPS.')).toEqual([
    'mutualista',
    'BPS',
  ]);
});

test.each(['CEDULA', 'cedula', 'Cédulas', 'ce\u0301dula', 'carnet de salud', 'Gastos  comunes'])(
  'marks %p as it was typed',
  (spelling) => {
    expect(listMarkedTexts(`¿Y (${spelling})?`)).toEqual([spelling]);
  },
);

test('marks the longest phrase', () => {
  expect(listMarkedTexts('Bring a constancia de domicilio.')).toEqual(['constancia de domicilio']);
});

test.each([
  'El horno anda bien',
  'My pension is stuck in a rut while clearing',
  'Es feriado',
  'See https://www.bps.gub.uy or gub.uy/tramites',
  'Write to brou@example.com',
])('marks nothing in %p', (text) => {
  expect(listMarkedTexts(text)).toEqual([]);
});

test('every spelling resolves to its own term', () => {
  for (const term of glossaryTerms) {
    for (const spelling of [...(term.spellings ?? []), ...(term.exactSpellings ?? [])]) {
      expect(splitAtTerms(spelling)).toEqual([{ text: spelling, term }]);
    }
  }
});

test('the segments always join to the original text', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom(' ', '\n', '. ', ...glossaryTerms.map((term) => term.name)),
  );
  fc.assert(
    fc.property(fc.array(fragment), (fragments) => {
      const text = fragments.join('');
      expect(
        splitAtTerms(text)
          .map((segment) => segment.text)
          .join(''),
      ).toBe(text);
    }),
    { seed: 1 },
  );
});
