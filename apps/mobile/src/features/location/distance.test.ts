import { formatDistance } from './distance';

test.each([
  [0, 'en', '100 m'],
  [0.62, 'en', '600 m'],
  [0.97, 'en', '1 km'],
  [1.24, 'es', '1,2 km'],
  [24.4, 'en', '24 km'],
])('%s km in %s is %s', (kilometers, language, expected) => {
  expect(formatDistance(kilometers, language)).toBe(expected);
});
