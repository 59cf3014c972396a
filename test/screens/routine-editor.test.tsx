import { fireEvent, screen } from '@testing-library/react-native';

import type { Routine } from '@/lib/domain/routine';

import { buildRoutine, buildSettings } from '../builders';
import type { TestServices } from '../create-test-services';
import {
  getItemNames,
  moveItem,
  openRoutine,
  selectExercise,
  typeRoutineName,
} from '../drivers/routine-editor';
import { openExerciseDetail } from '../drivers/library';
import { buyPremium } from '../drivers/paywall';
import { getStoredData, press, pressAndroidBack, renderApp } from '../render-app';

const PUSH_UP = { exerciseId: 'push-up', reps: 8, rounds: 1 };

/** By default the routine is "Morning": Bodyweight Squat, Push-Up and Plank. */
async function openEditor(overrides: Partial<Routine> = {}): Promise<TestServices> {
  const services = await renderApp({ routines: [buildRoutine(overrides)] });
  await openRoutine('Morning');
  return services;
}

async function getStoredRoutines(services: TestServices): Promise<Routine[]> {
  return (await getStoredData(services)).routines;
}

describe('saving', () => {
  it('rejects a blank name and keeps the items', async () => {
    await openEditor({ items: [PUSH_UP] });
    typeRoutineName('   ');

    await press('Save');

    expect(screen.getByText('Give your routine a name')).toBeOnTheScreen();
    expect(getItemNames()).toEqual(['Push-Up']);
  });

  it('rejects a routine without items', async () => {
    await openEditor({ items: [PUSH_UP] });
    await press('Remove Push-Up');

    await press('Save');

    expect(screen.getByText('Add at least one exercise')).toBeOnTheScreen();
  });

  it('starts the Player with the unsaved edits', async () => {
    await openEditor();
    await press('Remove Bodyweight Squat');

    await press('Start');

    expect(screen.getByText(/Exercise 1 of 2/)).toBeOnTheScreen();
  });

  it('puts unsaved edits into the duplicate and not the original', async () => {
    const services = await openEditor();
    await press('Remove Plank');

    await press('Duplicate routine');

    const routines = await getStoredRoutines(services);
    expect(routines.map(({ name, items }) => [name, items.length])).toEqual([
      ['Morning', 3],
      ['Morning copy', 2],
    ]);
  });
});

describe('items', () => {
  it('restores a removed item to its index', async () => {
    await openEditor();
    await press('Remove Push-Up');

    await press('Undo');

    expect(getItemNames()).toEqual(['Bodyweight Squat', 'Push-Up', 'Plank']);
  });

  it('moves an item down through its accessibility action', async () => {
    await openEditor();

    await moveItem('Bodyweight Squat', 'moveDown');

    expect(getItemNames()).toEqual(['Push-Up', 'Bodyweight Squat', 'Plank']);
  });

  it('updates the totals when a round is added', async () => {
    await openEditor({ items: [{ exerciseId: 'plank', seconds: 120, rounds: 1 }] });

    await press('Increase Plank rounds');

    expect(screen.getByLabelText('Total: 1 exercise, 5 min, 13 kcal')).toBeOnTheScreen();
  });

  it('stops at 5 rounds', async () => {
    await openEditor({ items: [{ ...PUSH_UP, rounds: 5 }] });

    expect(screen.getByRole('button', { name: 'Increase Push-Up rounds' })).toBeDisabled();
  });

  it('stores typed seconds in place of reps', async () => {
    const services = await openEditor({ items: [PUSH_UP] });
    await press('Push-Up reps: 8 reps');
    await press('Use a timer', 'radio');
    fireEvent.changeText(screen.getByLabelText('Seconds'), '45');
    await press('Done');

    await press('Save');

    const [routine] = await getStoredRoutines(services);
    expect(routine.items).toEqual([{ exerciseId: 'push-up', seconds: 45, rounds: 1 }]);
  });

  it('rejects typed reps above 200', async () => {
    await openEditor({ items: [PUSH_UP] });
    await press('Push-Up reps: 8 reps');
    fireEvent.changeText(screen.getByLabelText('Reps'), '201');

    await press('Done');

    expect(screen.getByText('Enter a whole number from 1 to 200')).toBeOnTheScreen();
  });
});

describe('picker', () => {
  it('gives a new item the default rounds', async () => {
    await renderApp({ settings: buildSettings({ defaultRounds: 4 }) });
    await press('Create a routine');
    await press('Add exercises');
    await selectExercise('Dumbbell', 'Hammer Curl');

    await press('Add 1 exercise');

    expect(screen.getByLabelText('Hammer Curl rounds: 4 rounds')).toBeOnTheScreen();
  });

  it('opens the Paywall for a premium exercise', async () => {
    await openEditor();
    await press('Add exercises');

    await selectExercise('Dumbbell', 'Around the World');

    expect(screen.getByRole('heading', { name: 'Pairlift Premium' })).toBeOnTheScreen();
  });

  it('selects a premium exercise after the purchase', async () => {
    await openEditor({ items: [PUSH_UP] });
    await press('Add exercises');
    await selectExercise('Dumbbell', 'Around the World');

    await buyPremium();
    await press('Add 1 exercise');

    expect(getItemNames()).toEqual(['Push-Up', 'Around the World']);
  });

  it('refuses a selection beyond 40 items', async () => {
    await openEditor({ items: Array(39).fill(PUSH_UP) });
    await press('Add exercises');
    await selectExercise('Dumbbell', 'Hammer Curl');

    await selectExercise('Dumbbell', 'Goblet Squat');

    expect(screen.getByRole('button', { name: 'Add 1 exercise' })).toBeOnTheScreen();
  });

  it('returns to the editor on Android Back', async () => {
    await openEditor({ items: [PUSH_UP] });
    await press('Add exercises');

    await pressAndroidBack();

    expect(getItemNames()).toEqual(['Push-Up']);
  });
});

describe('leaving', () => {
  it('does not ask without edits', async () => {
    await openEditor();

    await press('Back');

    expect(screen.getByText('My routines')).toBeOnTheScreen();
  });

  it('keeps the edits when the user declines to discard them', async () => {
    await openEditor();
    typeRoutineName('Evening');
    await pressAndroidBack();

    await press('Keep editing');

    expect(screen.getByLabelText('Routine name')).toHaveDisplayValue('Evening');
  });

  it('leaves the routine unchanged after Discard', async () => {
    await openEditor();
    typeRoutineName('Evening');
    await press('Back');

    await press('Discard');

    expect(screen.getByRole('button', { name: 'Start Morning' })).toBeOnTheScreen();
  });
});

describe('Home', () => {
  it('starts a routine from its card', async () => {
    await renderApp({ routines: [buildRoutine()] });

    await press('Start Morning');

    expect(screen.getByText(/Exercise 1 of 3/)).toBeOnTheScreen();
  });

  it('lists older routines on their own screen', async () => {
    const routines = [1, 2, 3, 4, 5].map((number) => buildRoutine({ name: `Routine ${number}` }));
    await renderApp({ routines });

    await press('See all 5 routines');

    expect(screen.getByRole('button', { name: 'Start Routine 1' })).toBeOnTheScreen();
  });
});

describe('Add to routine', () => {
  it('appends the exercise to the chosen routine', async () => {
    const services = await renderApp({ routines: [buildRoutine({ items: [PUSH_UP] })] });
    await openExerciseDetail('hammer-curl');
    await press('Add to routine');

    await press('Morning, 1 exercise');

    const [routine] = await getStoredRoutines(services);
    expect(routine.items).toEqual([PUSH_UP, { exerciseId: 'hammer-curl', reps: 10, rounds: 3 }]);
  });

  it('opens a new routine with the exercise when none exists', async () => {
    await renderApp();
    await openExerciseDetail('hammer-curl');

    await press('Add to routine');

    expect(getItemNames()).toEqual(['Hammer Curl']);
  });

  it('does not offer a routine of 40 items', async () => {
    await renderApp({ routines: [buildRoutine({ items: Array(40).fill(PUSH_UP) })] });
    await openExerciseDetail('hammer-curl');

    await press('Add to routine');

    expect(screen.getByText('40 exercises · Full')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Morning/ })).toBeNull();
  });
});
