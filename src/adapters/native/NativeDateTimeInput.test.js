import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimeInput } from './NativeDateTimeInput.js';
import { OverlayProvider } from '../../components/ui/index.js';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('./device.js', () => ({ device: { uses24HourClock: () => true } }));

const VALUE = new Date(2027, 0, 11, 9, 30);
const SELECTION = new Date(2027, 0, 20, 14, 45);

function openInput(mode) {
  const onChange = jest.fn();
  render(
    <NativeDateTimeInput
      mode={mode}
      value={VALUE}
      onChange={onChange}
      accessibilityLabel="Start"
    />,
    { wrapper: OverlayProvider },
  );
  fireEvent.press(screen.getByRole('button', { name: 'Start' }));
  return onChange;
}

function confirmSelection(selection) {
  if (Platform.OS === 'android') {
    act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, selection));
  } else {
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, selection);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  }
}

test.each([
  ['date', new Date(2027, 0, 20, 9, 30)],
  ['time', new Date(2027, 0, 11, 14, 45)],
])('choosing a %s changes only that part of the value', (mode, expected) => {
  const onChange = openInput(mode);
  confirmSelection(SELECTION);
  expect(onChange.mock.calls).toEqual([[expected]]);
});
