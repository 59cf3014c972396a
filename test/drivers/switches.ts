import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '../render-app';

export async function setSwitch(label: string, value: boolean): Promise<void> {
  fireEvent(screen.getByLabelText(label), 'valueChange', value);
  await advanceTime(0);
}

export function getSwitchValue(label: string): boolean {
  // The native switch names its state `value` on iOS and `on` on Android.
  const { value, on } = screen.getByLabelText(label).props;
  return value ?? on;
}
