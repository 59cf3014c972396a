import { fireEvent, screen } from '@testing-library/react-native';

import { searchLibrary } from './library';
import { advanceTime, press } from '../render-app';

const REORDER_LABEL = /^Reorder (.+), position \d+$/;

/** The exercise names of the editor's rows, in order. */
export function getItemNames(): string[] {
  return screen
    .queryAllByLabelText(REORDER_LABEL)
    .map(({ props }) =>
      (props['aria-label'] ?? props.accessibilityLabel).replace(REORDER_LABEL, '$1'),
    );
}

/** Selects an exercise in the open picker. */
export async function selectExercise(
  database: 'Dumbbell' | 'Bodyweight',
  name: string,
): Promise<void> {
  await press(database, 'radio');
  await searchLibrary(name);
  await press(new RegExp(`^${name}, `), 'checkbox');
}

/** Reorders as a screen reader does. */
export async function moveItem(name: string, actionName: 'moveUp' | 'moveDown'): Promise<void> {
  const handle = screen.getByLabelText(new RegExp(`^Reorder ${name},`));
  fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(0);
}

export function typeRoutineName(name: string): void {
  fireEvent.changeText(screen.getByLabelText('Routine name'), name);
}

export function openRoutine(name: string): Promise<void> {
  return press(new RegExp(`^${name}, \\d+ exercise`));
}
