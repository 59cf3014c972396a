import { render, screen } from '@testing-library/react-native';

import { ListCell } from './list-cell';

function renderCell() {
  const onLayout = jest.fn();
  render(<ListCell testID="cell" index={5} onLayout={onLayout} />);
  return { onLayout, sendLayoutEvent: screen.getByTestId('cell').props.onLayout };
}

it('forwards a layout event for its current index', () => {
  const { onLayout, sendLayoutEvent } = renderCell();

  sendLayoutEvent();

  expect(onLayout).toHaveBeenCalledTimes(1);
});

it('drops a layout event that arrives after it was recycled', () => {
  const { onLayout, sendLayoutEvent } = renderCell();

  screen.rerender(<ListCell index={0} onLayout={onLayout} />);
  sendLayoutEvent();

  expect(onLayout).not.toHaveBeenCalled();
});

it('drops a layout event that arrives after it was unmounted', () => {
  const { onLayout, sendLayoutEvent } = renderCell();

  screen.unmount();
  sendLayoutEvent();

  expect(onLayout).not.toHaveBeenCalled();
});
