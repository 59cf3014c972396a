import { screen } from '@testing-library/react-native';

import {
  getItemNames,
  moveItem,
  openRoutine,
  selectExercise,
  typeRoutineName,
} from '../drivers/routine-editor';
import { press, relaunchApp, renderApp } from '../render-app';

test('acceptance 7: a routine keeps its order when reopened and leaves Home when deleted', async () => {
  const services = await renderApp();
  await press('Create a routine');
  typeRoutineName('Mixed');
  await press('Add exercises');
  await selectExercise('Dumbbell', 'Goblet Squat');
  await selectExercise('Bodyweight', 'Push-Up');
  await selectExercise('Bodyweight', 'Plank');
  await press('Add 3 exercises');
  await moveItem('Plank', 'moveUp');
  await press('Save');

  await relaunchApp(services);
  await openRoutine('Mixed');

  expect(getItemNames()).toEqual(['Goblet Squat', 'Plank', 'Push-Up']);

  await press('Delete routine');
  await press('Delete');

  expect(screen.getByText('My routines')).toBeOnTheScreen();
  expect(screen.queryByText('Mixed')).toBeNull();
});
