import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeTimePicker } from './time-picker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

function renderPicker() {
  const callbacks = { onChange: jest.fn(), onClose: jest.fn() };
  render(<NativeTimePicker time="07:05" {...callbacks} />);
  return { ...callbacks, pickerProps: (DateTimePicker as jest.Mock).mock.lastCall[0] };
}

test('opens on the given local time', () => {
  const { value } = renderPicker().pickerProps;

  expect([value.getHours(), value.getMinutes()]).toEqual([7, 5]);
});

test('reports the selection as HH:mm', () => {
  const { pickerProps, onChange } = renderPicker();

  pickerProps.onValueChange({}, new Date(2027, 0, 11, 21, 9));

  expect(onChange).toHaveBeenCalledWith('21:09');
});

test('closes after a selection only on Android, where it is a dialog', () => {
  const { pickerProps, onClose } = renderPicker();

  pickerProps.onValueChange({}, new Date(2027, 0, 11, 21, 9));

  expect(onClose).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('closes when dismissed', () => {
  const { pickerProps, onClose } = renderPicker();

  pickerProps.onDismiss();

  expect(onClose).toHaveBeenCalledTimes(1);
});
