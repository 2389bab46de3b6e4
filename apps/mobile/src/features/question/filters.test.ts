import { usePreferences } from '@/session/preferences';

import { useQuestionFilters } from './filters';

test('selecting a city turns off the country-wide filter', () => {
  useQuestionFilters.setState({ isCountryWide: true });

  usePreferences.setState({ city: 'punta_del_este' });

  expect(useQuestionFilters.getState().isCountryWide).toBe(false);
});
