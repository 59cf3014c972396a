import { screen } from '@testing-library/react-native';

import { EXERCISES } from '@/lib/catalog/exercises';

import { buildPremiumEntitlement } from '../builders';
import { getRowLabels, searchLibrary } from '../drivers/library';
import { openTab, press, renderApp } from '../render-app';

describe('for a free user', () => {
  beforeEach(async () => {
    await renderApp();
    await openTab('Library');
  });

  test('finds an exercise by its alias', async () => {
    await searchLibrary('RDL');

    expect(getRowLabels()[0]).toMatch(/^Romanian Deadlift, /);
  });

  test('lists only the level chosen in the filter sheet', async () => {
    await press('Filters');
    await press('Advanced', 'checkbox');
    await press(/^Show \d+ exercises$/);

    const levels = getRowLabels().map((label) => /Beginner|Intermediate|Advanced/.exec(label)?.[0]);
    expect(new Set(levels)).toEqual(new Set(['Advanced']));
  });

  test('counts the active filters on the Filters button', async () => {
    await press('Chest', 'radio');

    expect(screen.getByRole('button', { name: 'Filters, 1 active' })).toBeOnTheScreen();
  });

  test('resets the filters from the sheet', async () => {
    await press('Chest', 'radio');
    await press('Filters, 1 active');

    await press('Reset');
    await press('Close');

    expect(screen.getByRole('radio', { name: 'All muscles' })).toBeChecked();
  });

  test('offers the matches of the other database when this one has none', async () => {
    await searchLibrary('burpees');

    await press('Show in Bodyweight');

    expect(getRowLabels()[0]).toMatch(/^Burpee, /);
  });

  test('offers the full list when neither database matches', async () => {
    await searchLibrary('xylophone');

    await press('Show all exercises');

    expect(screen.getByLabelText('Search exercises')).toHaveDisplayValue('');
  });

  test('offers to clear the filters that hide every match', async () => {
    await press('Legs', 'radio');
    await searchLibrary('zottman');

    await press('Clear filters');

    expect(getRowLabels()).toEqual([expect.stringMatching(/^Zottman Curl, /)]);
  });

  test('marks a premium exercise', async () => {
    await press('Bodyweight', 'radio');
    await searchLibrary('archer');

    expect(getRowLabels()).toEqual([expect.stringMatching(/, Premium$/)]);
  });
});

test('does not mark a premium exercise for a premium user', async () => {
  await renderApp({ entitlement: buildPremiumEntitlement() });
  await openTab('Library');
  await press('Bodyweight', 'radio');

  await searchLibrary('archer');

  expect(getRowLabels()).toEqual([expect.stringMatching(/, Advanced$/)]);
});

test('marks an exercise that was added today as new', async () => {
  const [exercise] = EXERCISES.filter(({ database }) => database === 'dumbbell');
  jest.setSystemTime(new Date(`${exercise.addedAt}T12:00:00Z`));
  await renderApp();
  await openTab('Library');

  await searchLibrary(exercise.name);

  expect(getRowLabels()[0]).toContain(', New');
});
