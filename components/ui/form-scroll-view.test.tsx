import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput, View } from 'react-native';

import { FormScrollView } from './form-scroll-view';

const FIELD_HEIGHT = 44;
const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

function focusField(fieldTop: number): void {
  const field = new View({});
  jest
    .mocked(field.measureLayout)
    .mockImplementation((_scrollView, onSuccess) => onSuccess(0, fieldTop, 200, FIELD_HEIGHT));
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
}

function resizeViewport(height: number): void {
  fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height } } });
}

function showKeyboard(): void {
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: {} }));
}

beforeEach(() => {
  scrollTo.mockClear();
  jest.mocked(ScrollView.prototype.getNativeScrollRef).mockReturnValue(new View({}));
  render(<FormScrollView testID="form" />);
  resizeViewport(600);
});

afterEach(() => act(() => DeviceEventEmitter.emit('keyboardDidHide', {})));

it('reveals a covered field when the resize precedes the keyboard event, as on iOS', () => {
  focusField(400);

  resizeViewport(300);
  showKeyboard();

  expect(scrollTo.mock.calls).toEqual([[{ y: 184 }]]);
});

it('reveals a covered field when the resize follows the keyboard event, as on Android', () => {
  focusField(400);

  showKeyboard();
  resizeViewport(300);

  expect(scrollTo.mock.calls).toEqual([[{ y: 184 }]]);
});

it('does not scroll to a field that is already in view', () => {
  focusField(400);
  fireEvent.scroll(screen.getByTestId('form'), { nativeEvent: { contentOffset: { y: 250 } } });

  resizeViewport(300);
  showKeyboard();

  expect(scrollTo).not.toHaveBeenCalled();
});

it('shows the top of the field when the viewport has no room for the margin', () => {
  focusField(400);

  resizeViewport(60);
  showKeyboard();

  expect(scrollTo.mock.calls).toEqual([[{ y: 400 }]]);
});
