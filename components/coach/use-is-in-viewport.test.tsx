import { act, renderHook } from '@testing-library/react-native';
import { View } from 'react-native';

import { useIsInViewport } from './use-is-in-viewport';

const VIEW_HEIGHT = 200;
const viewRef = { current: new View({}) };

function scrollViewTo(top: number): void {
  jest
    .mocked(viewRef.current.measureInWindow)
    .mockImplementation((callback) => callback(0, top, 300, VIEW_HEIGHT));
  act(() => jest.advanceTimersByTime(250));
}

it.each([
  { position: 'above the window', top: -201, expected: false },
  { position: 'partly inside the window', top: -199, expected: true },
  { position: 'below the window', top: 5000, expected: false },
])('is $expected for a view $position', ({ top, expected }) => {
  const { result } = renderHook(() => useIsInViewport(viewRef, true));

  scrollViewTo(top);

  expect(result.current).toBe(expected);
});

it('becomes true again when the view scrolls back', () => {
  const { result } = renderHook(() => useIsInViewport(viewRef, true));
  scrollViewTo(5000);

  scrollViewTo(100);

  expect(result.current).toBe(true);
});
