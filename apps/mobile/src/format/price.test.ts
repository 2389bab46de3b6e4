import fc from 'fast-check';

import { formatPrice, formatPriceRange, parsePrice, removeCurrency } from './price';

fc.configureGlobal({ seed: 1, numRuns: 500 });

const amounts = fc.integer({ min: 1, max: 999_999_999_900 }).map((cents) => cents / 100);
const currencies = fc.constantFrom('USD', 'UYU');
const languages = fc.constantFrom('en', 'es');

test.each([
  ['900', 900, undefined],
  ['30.000', 30_000, undefined],
  ['30,000', 30_000, undefined],
  ['30\u202f000', 30_000, undefined],
  ['1.200,50', 1200.5, undefined],
  ['1,200.50', 1200.5, undefined],
  ['1.250.000', 1_250_000, undefined],
  ['12,5', 12.5, undefined],
  [',99', 0.99, undefined],
  ['30.', 30, undefined],
  ['0', 0, undefined],
  ['30 mil', 30_000, undefined],
  ['30K', 30_000, undefined],
  ['1,1 mil', 1100, undefined],
  ['1,2 millones', 1_200_000, undefined],
  ['U$S 1.200', 1200, 'USD'],
  ['US$1,200', 1200, 'USD'],
  ['u$ 900', 900, 'USD'],
  ['900usd', 900, 'USD'],
  ['900 dólares', 900, 'USD'],
  ['$900 USD', 900, 'USD'],
  ['$US 900', 900, 'USD'],
  ['900 USD/mes', 900, 'USD'],
  ['$ 30.000', 30_000, 'UYU'],
  ['$U 30.000', 30_000, 'UYU'],
  ['UYU 30000', 30_000, 'UYU'],
  ['UYU$ 30000', 30_000, 'UYU'],
  ['30 mil pesos', 30_000, 'UYU'],
  ['$30.000.-', 30_000, 'UYU'],
  ['$ 30.000 + GC', 30_000, 'UYU'],
  [' $30.000.- más gastos comunes ', 30_000, 'UYU'],
])('%j is %d %s', (text, amount, currency) => {
  expect(parsePrice(text)).toEqual({ amount, currency });
});

test.each([
  ['1.20.5', 'price_ambiguous'],
  ['1200.500', 'price_ambiguous'],
  ['0.500', 'price_ambiguous'],
  ['1.200,500', 'price_ambiguous'],
  ['1.200.50', 'price_ambiguous'],
  ['1.250 mil', 'price_ambiguous'],
  ['', 'price_invalid'],
  ['consultar', 'price_invalid'],
  ['-5', 'price_invalid'],
  ['1e3', 'price_invalid'],
  ['800-900', 'price_invalid'],
  ['$100 $200', 'price_invalid'],
  ['€ 100', 'price_invalid'],
  ['R$ 100', 'price_invalid'],
  ['30.000 + GC 5.000', 'price_invalid'],
  ['USD 900 pesos', 'price_two_currencies'],
])('%j is refused with %s', (text, error) => {
  expect(parsePrice(text)).toEqual({ error });
});

test('a price never shows a bare dollar sign', () => {
  expect(formatPrice(30_000, 'UYU', 'es')).toBe('$U 30.000');
  expect(formatPrice(1200.5, 'USD', 'en')).toBe('US$ 1,200.50');
});

test('a range shows the bounds that it has', () => {
  expect(formatPriceRange({ currency: 'USD', minPrice: 500, maxPrice: 1000 }, 'en')).toBe(
    'US$ 500–1,000',
  );
  expect(formatPriceRange({ currency: 'USD', minPrice: 500 }, 'en')).toBe('US$ 500+');
});

test('any formatted price parses back to itself', () => {
  fc.assert(
    fc.property(amounts, currencies, languages, (amount, currency, language) => {
      expect(parsePrice(formatPrice(amount, currency, language))).toEqual({ amount, currency });
    }),
  );
});

test('removing the currency keeps the amount', () => {
  fc.assert(
    fc.property(amounts, currencies, languages, (amount, currency, language) => {
      expect(parsePrice(removeCurrency(formatPrice(amount, currency, language)))).toEqual({
        amount,
      });
    }),
  );
});

test('swapping dots and commas never changes the result', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[\d.,]{1,12}$/), (text) => {
      const swappedText = text.replace(/[.,]/g, (separator) => (separator === '.' ? ',' : '.'));
      expect(parsePrice(swappedText)).toEqual(parsePrice(text));
    }),
  );
});
