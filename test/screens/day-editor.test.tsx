import { screen } from '@testing-library/react-native';

import type { TestServices } from '../create-test-services';
import { moveItem } from '../drivers/routine-editor';
import { getStoredData, press, renderApp } from '../render-app';

async function openDayEditor(): Promise<TestServices> {
  const services = await renderApp();
  await press('View exercises');
  await press('Edit');
  return services;
}

async function getStoredDays(services: TestServices) {
  return (await getStoredData(services)).plans[0].days;
}

it('changes only the edited day', async () => {
  const services = await openDayEditor();
  await press('Remove Plank');

  await press('Save');

  const days = await getStoredDays(services);
  expect(days.slice(0, 3).map(({ items }) => items.length)).toEqual([2, 3, 3]);
});

it('resets an edited day to its original items', async () => {
  const services = await openDayEditor();
  await press('Remove Plank');
  await press('Save');
  await press('Edit');

  await press('Reset to original');
  await press('Reset day');

  expect((await getStoredDays(services))[0].items).toHaveLength(3);
});

it('does not mark a day as edited when its items end up unchanged', async () => {
  const services = await openDayEditor();
  await moveItem('Plank', 'moveUp');
  await moveItem('Plank', 'moveDown');

  await press('Save');

  expect((await getStoredDays(services))[0].originalItems).toBeUndefined();
});

it('rejects a day without items', async () => {
  await openDayEditor();
  for (const name of ['Bodyweight Squat', 'Push-Up', 'Plank']) await press(`Remove ${name}`);

  await press('Save');

  expect(screen.getByText('Add at least one exercise')).toBeOnTheScreen();
});

it('asks before discarding edits', async () => {
  await openDayEditor();
  await press('Remove Plank');

  await press('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
