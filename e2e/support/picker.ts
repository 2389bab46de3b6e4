import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressControl } from './device';

/** Sets a `PickerField`. Its picker covers the field on Android and is in a sheet on iOS. */
export async function choosePickerOption(label: string, value: string) {
  if (Platform.OS === 'ios') await pressControl(new RegExp(`^${label}: `));
  const picker = await screen.findByTestId(`picker-${label}`);
  fireEvent(picker, 'valueChange', value);
  screen.queryAllByRole('button', { name: 'Done' }).forEach((button) => fireEvent.press(button));
}
