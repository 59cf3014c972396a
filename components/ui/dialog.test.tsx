import { render } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { Dialog } from './dialog';

it('dismisses a keyboard that would cover its buttons', () => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  render(<Dialog isOpen title="Discard changes?" onClose={jest.fn()} />);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
