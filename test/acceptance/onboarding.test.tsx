import { screen } from '@testing-library/react-native';

import { getStoredData, launchApp, press } from '../render-app';

it('acceptance 1: a female beginner with arms focus reaches day 1 of 30, with day 4 as rest', async () => {
  const services = await launchApp();

  await press('Get started');
  await press('Female', 'radio');
  await press('Continue');
  await press('Build muscle', 'radio');
  await press('Continue');
  await press('Beginner', 'radio');
  await press('Continue');
  await press('Arms', 'checkbox');
  await press('Continue');
  // Limitations, height and weight keep their initial values.
  await press('Continue');
  await press('Continue');
  await press('Continue');
  await press('Start my plan');

  expect(screen.getByText(/Day 1 of 30/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Day 4\b.*rest/i })).toBeOnTheScreen();
  expect((await getStoredData(services)).profile).toMatchObject({
    gender: 'female',
    level: 'beginner',
    focusAreas: ['arms'],
  });
});
