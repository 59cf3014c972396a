import { screen } from '@testing-library/react-native';

import { buildProfile, buildWeightEntry } from '../builders';
import { openTab, renderApp } from '../render-app';

test('acceptance 4: 80 kg at 180 cm shows a BMI of 24.7 in the normal category', async () => {
  await renderApp({
    profile: buildProfile({ heightCm: 180 }),
    weightEntries: [buildWeightEntry({ kg: 80 })],
  });

  await openTab('Reports');

  expect(screen.getByLabelText('BMI 24.7, Normal')).toBeOnTheScreen();
});
