import { screen } from '@testing-library/react-native';

import { launchApp, pressControl, setAirplaneMode } from './support/app';

test('the selected city survives a restart', async () => {
  await launchApp();
  await pressControl('City: Montevideo');
  await pressControl('Punta del Este');

  await launchApp();

  expect(screen.getByRole('button', { name: 'City: Punta del Este' })).toBeVisible();
});

test('airplane mode shows the offline bar', async () => {
  await launchApp();

  setAirplaneMode(true);

  expect(await screen.findByText(/You’re offline/)).toBeVisible();
});

test('an unknown link offers the way to Home', async () => {
  await launchApp({ path: '/no-such-page' });

  await pressControl('Go to Home');

  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});
