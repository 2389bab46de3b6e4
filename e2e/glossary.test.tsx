import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { fillField, launchApp, pressControl } from './support/app';

test('the glossary finds a word typed without its accent', async () => {
  await launchApp({ path: '/glossary' });

  await fillField('Search words and meanings', 'CALEFON');
  fireEvent(screen.getByLabelText('Search words and meanings'), 'submitEditing');

  expect(screen.getByText('Calefón')).toBeVisible();
  expect(screen.queryByText('Aguinaldo')).toBeNull();
});

test('a tap on an emergency number opens the dialer', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await launchApp({ path: '/emergency' });

  await pressControl('Call Children at risk, 0800 5050');

  expect(openUrl).toHaveBeenCalledWith('tel:08005050');
});
