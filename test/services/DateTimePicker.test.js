import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DateTimePicker from '../../src/services/DateTimePicker';

// A string renders as a host component of that name.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('../../src/components/Button', () => 'Button');
jest.mock('../../src/components/Sheet', () => 'Sheet');
jest.mock('react-i18next', () => ({
  useTranslation: () => ({ t: (key) => key, i18n: { language: 'en' } }),
}));

const nativePicker = Platform.select({
  android: {
    getProps: () => DateTimePickerAndroid.open.mock.lastCall[0],
    confirm: (date) => nativePicker.getProps().onValueChange({}, date),
    dismiss: () => nativePicker.getProps().onDismiss(),
  },
  ios: {
    getProps: () => screen.root.findByType('NativeDateTimePicker').props,
    confirm: (date) => {
      act(() => nativePicker.getProps().onValueChange({}, date));
      fireEvent.press(screen.root.findByType('Button'));
    },
    dismiss: () => fireEvent(screen.root, 'close'),
  },
});

const VALUE = new Date('2027-01-09T08:30:00+09:00');
const SELECTION = new Date('2026-12-24T23:15:00+09:00');

beforeEach(() => jest.clearAllMocks());

test('opens on the value in Japan time', () => {
  render(<DateTimePicker mode="date" value={VALUE} maximumDate={VALUE} />);

  expect(nativePicker.getProps()).toMatchObject({
    mode: 'date',
    value: VALUE,
    maximumDate: VALUE,
    timeZoneName: 'Asia/Tokyo',
  });
});

test.each([
  ['date', '2026-12-24T08:30:00+09:00'],
  ['time', '2027-01-09T23:15:00+09:00'],
])('replaces only the %s of the value', (mode, expected) => {
  const onConfirm = jest.fn();
  render(<DateTimePicker mode={mode} value={VALUE} onConfirm={onConfirm} />);

  nativePicker.confirm(SELECTION);

  expect(onConfirm.mock.calls).toEqual([[new Date(expected)]]);
});

test('calls onDismiss when it is closed without a choice', () => {
  const onDismiss = jest.fn();
  render(<DateTimePicker mode="date" value={VALUE} onDismiss={onDismiss} />);

  nativePicker.dismiss();

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('confirms through the callback of the latest render', () => {
  const onConfirm = jest.fn();
  render(<DateTimePicker mode="date" value={VALUE} onConfirm={jest.fn()} />);
  screen.rerender(<DateTimePicker mode="date" value={VALUE} onConfirm={onConfirm} />);

  nativePicker.confirm(SELECTION);

  expect(onConfirm).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  test('does not reopen the dialog when it renders again', () => {
    render(<DateTimePicker mode="date" value={VALUE} />);

    screen.rerender(<DateTimePicker mode="date" value={new Date(VALUE)} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog on unmount', () => {
    render(<DateTimePicker mode="time" value={VALUE} />);

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenLastCalledWith('time');
  });
}
