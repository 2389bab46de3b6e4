import fc from 'fast-check';

import type { Listing } from '@/api/generated';
import { i18n } from '@/i18n';

import { buildListingInput, createListingValues, findListingErrors, parseArea } from './formValues';

const emptyValues = createListingValues(undefined, 'montevideo');

const draft: Listing = {
  id: '1',
  author: null,
  status: 'draft',
  commonExpensesCurrency: 'UYU',
  acceptedGuarantees: [],
  furnished: false,
  petsAllowed: false,
  neighborhood: '',
  address: '',
  photoKeys: [],
  createdAt: '2027-01-01T00:00:00Z',
  updatedAt: '2027-01-01T00:00:00Z',
};

test.each([
  ['68', 68],
  ['68,5', 68.5],
  ['68 m2', 68],
  ['1.200 m²', 1200],
  ['1,200mts', 1200],
  ['big', undefined],
  ['US$ 68', undefined],
])('parseArea reads %j as %s', (text, expected) => {
  expect(parseArea(text)).toBe(expected);
});

test.each(['en', 'es'])('an untouched form in %s returns the stored amounts', async (language) => {
  await i18n.changeLanguage(language);
  const amount = fc.integer({ min: 100, max: 2_000_000_000 }).map((cents) => cents / 100);
  fc.assert(
    fc.property(amount, amount, amount, (price, commonExpenses, areaM2) => {
      const expected = { price, commonExpenses, areaM2 };
      const values = createListingValues({ ...draft, ...expected }, 'montevideo');
      expect(buildListingInput(values)).toMatchObject(expected);
    }),
    { seed: 1 },
  );
});

test.each([
  ['', null],
  ['0', 0],
])('common expenses typed as %j are sent as %s', (text, expected) => {
  const input = buildListingInput({ ...emptyValues, commonExpenses: { text, currency: 'UYU' } });
  expect(input.commonExpenses).toBe(expected);
});

test('land is sent without the facts that its form hides', () => {
  const values = { ...emptyValues, bedrooms: 2, bathrooms: 1, furnished: true };
  expect(buildListingInput({ ...values, kind: 'land' })).toMatchObject({
    bedrooms: null,
    bathrooms: null,
    furnished: false,
  });
});

test('an empty draft has no errors', () => {
  expect(findListingErrors({ ...emptyValues, status: 'draft' })).toEqual([]);
});

test('publishing an empty form names every missing field', () => {
  const fields = findListingErrors({ ...emptyValues, status: 'active' }).map(({ field }) => field);
  expect(fields.sort()).toEqual(['address', 'contactPhone', 'photoKeys', 'price']);
});
