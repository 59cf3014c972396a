import { screen } from '@testing-library/react-native';

import { createTestServices, type TestServices } from './create-test-services';
import { finishWorkout } from './drivers/player';
import backupFile from './fixtures/backup-v1.json';
import storedValues from './fixtures/storage-v1.json';
import { getStoredData, launchApp, openTab, press } from './render-app';

// Every release must open these files. Both hold the same user.

function launchOnStorageFixture(): Promise<TestServices> {
  const services = createTestServices();
  // An unreachable store leaves the stored Entitlement in force.
  services.billing.mode = 'unreachable';
  for (const [key, value] of Object.entries(storedValues)) {
    services.storage.values.set(key, JSON.stringify(value));
  }
  return launchApp(services);
}

async function restoreBackupFixture(): Promise<TestServices> {
  const services = await launchApp();
  services.fileTransfer.pickedText = JSON.stringify(backupFile);
  await press('Restore from backup');
  await press('Replace my data');
  return services;
}

describe.each([
  ['storage-v1.json', launchOnStorageFixture],
  ['backup-v1.json', restoreBackupFixture],
])('%s', (_fileName, openFixture) => {
  it('keeps every record and field', async () => {
    const services = await openFixture();

    expect(await getStoredData(services)).toMatchObject(backupFile.data);
  });

  it('opens the edited day 3', async () => {
    await openFixture();

    await press('View exercises');

    expect(screen.getByText('30 s each side · 1 round')).toBeOnTheScreen();
  });

  it('counts the minutes of all four Sessions', async () => {
    await openFixture();

    await openTab('Reports');

    expect(screen.getByLabelText('Minutes: 70')).toBeOnTheScreen();
  });

  it('shows the best logged load', async () => {
    await openFixture();

    await openTab('Reports');

    expect(screen.getByLabelText('Dumbbell Floor Press, best 10 × 10 kg each')).toBeOnTheScreen();
  });
});

describe('storage-v1.json', () => {
  it('keeps premium', async () => {
    await launchOnStorageFixture();

    await openTab('Settings');

    expect(screen.getByText('Yearly subscription')).toBeOnTheScreen();
  });

  it('resumes the checkpoint with the set that was logged before the kill', async () => {
    const services = await launchOnStorageFixture();

    await press('Resume');
    await finishWorkout();

    expect((await getStoredData(services)).sessions.at(-1)).toMatchObject({
      id: 'session-5',
      status: 'complete',
      sets: [{ reps: 9, loadKg: 10 }, { seconds: 24 }, { reps: 10, loadKg: 10 }],
    });
  });
});
