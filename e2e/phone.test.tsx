import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, ScrollView, View } from 'react-native';

import { usePreferences } from '@/session/preferences';

import { launchApp, pressControl } from './support/app';
import { createMember, executeSql } from './support/server';

/** Android's Back button, or VoiceOver's escape gesture. */
function performSystemBack() {
  if (Platform.OS === 'android') {
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  } else {
    fireEvent(screen.getByRole('button', { name: 'Close' }), 'accessibilityEscape');
  }
}

test('the system back action closes a sheet and stays on its screen', async () => {
  await launchApp();
  await pressControl('Rentals', 'tab');
  await pressControl('Filters');

  performSystemBack();

  expect(screen.getByRole('tab', { name: 'Rentals', selected: true })).toBeVisible();
});

test('an open sheet hides the screen behind it from screen readers', async () => {
  await launchApp({ path: '/listings' });

  await pressControl('Filters');

  expect(screen.queryByRole('tab', { name: 'Rentals' })).toBeNull();
});

test('a 401 closes the sheet that would cover the sign-in screen', async () => {
  await launchApp({ path: '/listings', account: await createMember('Ana') });
  await pressControl('Filters');
  const saleOption = screen.getByRole('radio', { name: 'For sale' });
  await executeSql('DELETE FROM sessions');

  fireEvent.press(saleOption);

  expect(await screen.findByText('Sign in again')).toBeVisible();
});

test('a rejected form scrolls to its topmost error', async () => {
  await launchApp({ path: '/questions/new', account: await createMember('Ana') });
  jest
    .mocked(View.prototype.measureLayout)
    .mockImplementationOnce((_, onSuccess) => onSuccess(0, 900, 0, 0))
    .mockImplementationOnce((_, onSuccess) => onSuccess(0, 316, 0, 0));

  await pressControl('Post question');

  await waitFor(() =>
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 300, animated: true }),
  );
});

test('the theme preference reaches the platform', async () => {
  const appearance = { setColorScheme: jest.fn() };
  await launchApp({ services: { appearance } });

  await act(async () => usePreferences.setState({ theme: 'dark' }));

  expect(appearance.setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('type tokens resolve to points, not to multiples of the font size', async () => {
  await launchApp({ path: '/questions' });

  expect(await screen.findByText('Questions')).toHaveStyle({ fontSize: 28, lineHeight: 32 });
});
