import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { showSheet } from '@/components/ActionSheet';
import { i18n } from '@/i18n';

import { nativeDateTimePicker } from './dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('@/components/ActionSheet', () => ({ showSheet: jest.fn(), closeSheet: jest.fn() }));
jest.mock('@/components/Button', () => ({ Button: 'Button' }));

const initialValue = new Date('2027-03-10T21:00:00Z');
const pickedValue = new Date('2027-03-11T01:00:00Z');
const changeEvent = { nativeEvent: { timestamp: pickedValue.getTime(), utcOffset: -180 } };

function openPicker(os: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', os);
  const onConfirm = jest.fn();
  nativeDateTimePicker.openPicker({
    mode: 'time',
    title: 'Start time',
    value: initialValue,
    onConfirm,
  });
  return onConfirm;
}

function turnIosWheel() {
  render(<>{jest.mocked(showSheet).mock.lastCall?.[0].content}</>);
  const picker = screen.UNSAFE_getByProps({ timeZoneName: 'America/Montevideo' });
  fireEvent(picker, 'valueChange', changeEvent, pickedValue);
}

afterEach(() => jest.restoreAllMocks());

test('Android opens its dialog in Uruguay’s time zone', () => {
  openPicker('android');

  expect(DateTimePickerAndroid.open).toHaveBeenLastCalledWith(
    expect.objectContaining({
      mode: 'time',
      value: initialValue,
      timeZoneName: 'America/Montevideo',
    }),
  );
});

test('Android confirms the value that its dialog returns', () => {
  const onConfirm = openPicker('android');

  jest
    .mocked(DateTimePickerAndroid.open)
    .mock.lastCall?.[0].onValueChange?.(changeEvent, pickedValue);

  expect(onConfirm).toHaveBeenCalledWith(pickedValue);
});

test('turning the iOS wheel confirms nothing', () => {
  const onConfirm = openPicker('ios');

  turnIosWheel();

  expect(onConfirm).not.toHaveBeenCalled();
});

test('Done confirms the value of the iOS wheel', () => {
  const onConfirm = openPicker('ios');
  turnIosWheel();

  fireEvent.press(screen.UNSAFE_getByProps({ label: i18n.t('actions.done') }));

  expect(onConfirm).toHaveBeenCalledWith(pickedValue);
});
