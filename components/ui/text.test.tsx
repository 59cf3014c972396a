import { render, screen } from '@testing-library/react-native';

import { Text } from './text';

it('passes aria-live to the prop that Android reads', () => {
  render(<Text aria-live="polite">Rest</Text>);

  expect(screen.getByText('Rest')).toHaveProp('accessibilityLiveRegion', 'polite');
});

it('sets no line height on text that shrinks to fit', () => {
  render(<Text adjustsFontSizeToFit>12,345</Text>);

  expect(screen.getByText('12,345').props.className).not.toContain('leading-');
});
