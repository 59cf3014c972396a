import { act, fireEvent, screen } from '@testing-library/react-native';

import { DATABASE_LABELS } from '@/constants/labels';
import { getExercise } from '@/lib/catalog/exercises';

import { getLatestVideoPlayer } from '../expo-video.fake';
import { advanceTime, openTab, press } from '../render-app';

const EXERCISE_ROW_NAME = /, (Beginner|Intermediate|Advanced)(, New)?(, Premium)?$/;

export async function searchLibrary(query: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Search exercises'), query);
  await advanceTime(0);
}

/** The labels of the rows that the virtualized list has rendered. */
export function getRowLabels(): string[] {
  return screen
    .queryAllByRole('button', { name: EXERCISE_ROW_NAME })
    .map((row) => row.props['aria-label'] ?? row.props.accessibilityLabel);
}

export async function openExerciseDetail(exerciseId: string): Promise<void> {
  const { name, database } = getExercise(exerciseId);
  await openTab('Library');
  await press(DATABASE_LABELS[database], 'radio');
  await searchLibrary(name);
  await press(new RegExp(`^${name}, `));
}

export async function emitVideoStatus(status: 'loading' | 'readyToPlay' | 'error'): Promise<void> {
  await act(async () => getLatestVideoPlayer().emitStatus(status));
}

/** Jest performs no layout, and the coach creates its GL view only once it has a size. */
export async function layOutCoach(width = 340, height = 340): Promise<void> {
  const layout = { x: 0, y: 0, width, height };
  fireEvent(screen.getByTestId('coach-content'), 'layout', { nativeEvent: { layout } });
  await advanceTime(0);
}
