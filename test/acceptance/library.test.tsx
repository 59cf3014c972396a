import { screen } from '@testing-library/react-native';

import { EXERCISES } from '@/lib/catalog/exercises';

import { emitVideoStatus, getRowLabels, layOutCoach, openExerciseDetail } from '../drivers/library';
import { openTab, press, renderApp } from '../render-app';

test('acceptance 6: Bodyweight with the Legs filter lists only bodyweight leg exercises', async () => {
  const expectedNames = EXERCISES.filter(
    ({ database, muscleGroups }) => database === 'bodyweight' && muscleGroups.includes('legs'),
  ).map(({ name }) => name);
  await renderApp();
  await openTab('Library');

  await press('Bodyweight', 'radio');
  await press('Legs', 'radio');

  const listedNames = getRowLabels().map((label) => label.split(', ')[0]);
  expect(listedNames).toContain('Bodyweight Squat');
  expect(expectedNames).toEqual(expect.arrayContaining(listedNames));
  expect(screen.getByText(`${expectedNames.length} of ${EXERCISES.length}`)).toBeOnTheScreen();
});

test('acceptance 10: offline, the animation plays and the video shows the offline message', async () => {
  await renderApp();
  await openExerciseDetail('push-up');
  await layOutCoach();

  await press('Video', 'radio');
  await emitVideoStatus('error');

  expect(screen.getByText('Video unavailable offline')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Coach animation' })).toBeOnTheScreen();
  expect(screen.getByTestId('coach-surface')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});
