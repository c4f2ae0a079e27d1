import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { TimePickerProps } from '../services/Services';
import { NativeTimePicker } from './NativeTimePicker';

// Only the system picker is replaced. react-native-modal-datetime-picker runs unchanged.
jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = require('react-native');
  return (props: object) => <View {...props} testID="system-picker" />;
});

function renderPicker(overrides: Partial<TimePickerProps> = {}) {
  const props = {
    isVisible: true,
    title: 'Morning reminder',
    time: '07:00',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
    ...overrides,
  };
  render(<NativeTimePicker {...props} />);
  return props;
}

const getSystemPicker = () => screen.getByTestId('system-picker');

function selectTime(hour: number, minute: number) {
  const date = new Date(getSystemPicker().props.value);
  date.setUTCHours(hour, minute);
  fireEvent(getSystemPicker(), 'change', { type: 'set' }, date);
}

function confirmTime(hour: number, minute: number) {
  selectTime(hour, minute);
  if (Platform.OS === 'ios') {
    fireEvent.press(screen.getByRole('button', { name: 'Confirm' }));
  }
}

function cancelPicker() {
  if (Platform.OS === 'ios') {
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  } else {
    fireEvent(getSystemPicker(), 'change', { type: 'dismissed' });
  }
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('renders no picker while isVisible is false', () => {
  renderPicker({ isVisible: false });

  expect(screen.queryByTestId('system-picker')).toBeNull();
});

it('opens at the given time in GMT', () => {
  renderPicker({ time: '21:30' });

  expect(getSystemPicker().props).toMatchObject({
    mode: 'time',
    timeZoneName: 'GMT',
    value: new Date('2001-01-15T21:30Z'),
  });
});

it.each([
  [0, 0, '00:00'],
  [6, 5, '06:05'],
  [23, 59, '23:59'],
])('confirms hour %d and minute %d as %s', (hour, minute, expected) => {
  const { onConfirm } = renderPicker();

  confirmTime(hour, minute);

  expect(onConfirm).toHaveBeenCalledWith(expected);
});

it('calls only onCancel when cancelled', () => {
  const { onConfirm, onCancel } = renderPicker();

  cancelPicker();

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

it('calls an onConfirm that was replaced while the picker was open', () => {
  const props = renderPicker();
  const onConfirm = jest.fn();
  screen.rerender(<NativeTimePicker {...props} onConfirm={onConfirm} />);

  confirmTime(8, 15);

  expect(onConfirm).toHaveBeenCalledWith('08:15');
});

it('keeps the value of the open picker when the parent renders again', () => {
  const props = renderPicker();
  const { value } = getSystemPicker().props;

  screen.rerender(<NativeTimePicker {...props} />);

  expect(getSystemPicker().props.value).toBe(value);
});

it('reopens at the given time, not at the previous selection', () => {
  const props = renderPicker();
  selectTime(8, 15);
  screen.rerender(<NativeTimePicker {...props} isVisible={false} />);
  act(() => jest.runAllTimers());

  screen.rerender(<NativeTimePicker {...props} time="09:45" />);

  expect(getSystemPicker().props.value).toEqual(new Date('2001-01-15T09:45Z'));
});

it("does not override the system's hour format", () => {
  renderPicker();

  expect(getSystemPicker()).not.toHaveProp('is24Hour');
  expect(getSystemPicker()).not.toHaveProp('locale');
});

if (Platform.OS === 'ios') {
  it('shows the title', () => {
    renderPicker();

    expect(screen.getByRole('header', { name: 'Morning reminder' })).toBeOnTheScreen();
  });
}
