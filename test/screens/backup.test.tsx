import { screen } from '@testing-library/react-native';

import { serializeBackup } from '@/lib/domain/backup';
import { EMPTY_USER_DATA } from '@/lib/domain/user-data';
import {
  buildPlan,
  buildPremiumEntitlement,
  buildProfile,
  buildSession,
  buildSettings,
  NOW,
} from '@/test/builders';
import { createTestServices } from '@/test/create-test-services';
import {
  getStoredData,
  launchApp,
  openTab,
  press,
  relaunchApp,
  renderApp,
} from '@/test/render-app';
import type { Settings } from '@/lib/domain/settings';
import type { TestServices } from '@/test/create-test-services';

const buildSessions = (length: number) => Array.from({ length }, () => buildSession());

const FIVE_SESSION_FILE = serializeBackup(
  { ...EMPTY_USER_DATA, profile: buildProfile(), plans: [buildPlan()], sessions: buildSessions(5) },
  new Date(NOW),
);

async function pickFileWithTwentySessionsStored(text: string | null, data = {}) {
  const services = await renderApp({ sessions: buildSessions(20), ...data });
  services.fileTransfer.pickedText = text;
  await openTab('Settings');
  await press(/Restore from backup/);
  return services;
}

it('moves 12 Sessions and the plan day to a fresh install', async () => {
  const oldPhone = await renderApp({
    sessions: buildSessions(12),
    plans: [buildPlan({ currentDay: 17 })],
  });
  await openTab('Settings');
  await press(/Export backup/);
  screen.unmount();
  const newPhone = await launchApp(createTestServices());
  newPhone.fileTransfer.pickedText = oldPhone.fileTransfer.sharedFiles[0].text;

  await press('Restore from backup');
  await press('Replace my data');

  expect(screen.getByText('Day 17 of 30')).toBeOnTheScreen();
  expect((await getStoredData(newPhone)).sessions).toHaveLength(12);
});

it('names the exported file after today', async () => {
  const { fileTransfer } = await renderApp();
  await openTab('Settings');

  await press(/Export backup/);

  expect(fileTransfer.sharedFiles[0].fileName).toBe('pairlift-backup-2027-01-11.json');
});

it('shows both Session counts before replacing anything', async () => {
  await pickFileWithTwentySessionsStored(FIVE_SESSION_FILE);

  expect(screen.getByLabelText('Workouts: 20 now, 5 in the backup')).toBeOnTheScreen();
});

it('keeps the stored Sessions when the confirmation is cancelled', async () => {
  const services = await pickFileWithTwentySessionsStored(FIVE_SESSION_FILE);

  await press('Cancel');

  expect((await getStoredData(services)).sessions).toHaveLength(20);
});

it('rejects a truncated file and keeps the stored Sessions', async () => {
  const services = await pickFileWithTwentySessionsStored(FIVE_SESSION_FILE.slice(0, 900));

  expect(screen.getByText(/cut off or damaged/)).toBeOnTheScreen();
  expect((await getStoredData(services)).sessions).toHaveLength(20);
});

it('refuses a file above the size limit without reading it', async () => {
  const { fileTransfer } = await renderApp();
  const readText = jest.fn();
  fileTransfer.pickFile = async () => ({ sizeBytes: 65 * 1024 * 1024, readText });
  await openTab('Settings');

  await press(/Restore from backup/);

  expect(screen.getByText(/larger than 64 MB/)).toBeOnTheScreen();
  expect(readText).not.toHaveBeenCalled();
});

it('keeps the stored Sessions when the disk fills during the import', async () => {
  const services = await pickFileWithTwentySessionsStored(FIVE_SESSION_FILE);
  services.storage.capacityBytes = services.storage.getSizeBytes() + 2000;

  await press('Replace my data');

  expect(screen.getByText(/out of space/)).toBeOnTheScreen();
  expect((await getStoredData(services)).sessions).toHaveLength(20);
});

it('keeps a purchase that the phone already has', async () => {
  const services = await pickFileWithTwentySessionsStored(FIVE_SESSION_FILE, {
    entitlement: buildPremiumEntitlement(),
  });

  await press('Replace my data');

  expect((await getStoredData(services)).entitlement.premium).toBe(true);
});

describe('an export while the Sessions are unreadable', () => {
  async function requestExport(): Promise<TestServices> {
    const services = await renderApp({ sessions: buildSessions(20) });
    screen.unmount();
    services.storage.unreadableKeys.add('pairlift/1/sessions');
    await launchApp(services);
    await press('Skip');
    await openTab('Settings');
    await press(/Export backup/);
    return services;
  }

  it('names what the file would lack', async () => {
    await requestExport();

    expect(screen.getByText(/Some of your workout history didn’t open/)).toBeOnTheScreen();
  });

  it('shares no file when cancelled', async () => {
    const { fileTransfer } = await requestExport();

    await press('Cancel');

    expect(fileTransfer.sharedFiles).toEqual([]);
  });

  it('shares the file after a confirmation', async () => {
    const { fileTransfer } = await requestExport();

    await press('Export anyway');

    expect(fileTransfer.sharedFiles).toHaveLength(1);
  });
});

describe('a restore on a new phone', () => {
  async function restoreSettings(services: TestServices, overrides: Partial<Settings>) {
    const data = { profile: buildProfile(), settings: buildSettings(overrides) };
    await launchApp(services);
    services.fileTransfer.pickedText = serializeBackup(
      { ...EMPTY_USER_DATA, ...data },
      new Date(NOW),
    );
    await press('Restore from backup');
    await press('Replace my data');
  }

  it('asks for permission and schedules the reminders of the backup', async () => {
    const services = createTestServices();
    const { notifier } = services;
    notifier.mode = 'refuse';
    notifier.requestPermission = async () => {
      notifier.mode = 'grant';
      return 'granted';
    };

    await restoreSettings(services, { remindersEnabled: true, reminderDays: [1] });

    expect(notifier.scheduledReminders).toEqual([{ day: 1, time: '18:00' }]);
  });

  it('turns health sync off when access is refused', async () => {
    const services = createTestServices();
    services.healthSync.mode = 'refuse';

    await restoreSettings(services, { healthSync: true, healthSyncEnabledAt: NOW });

    expect((await getStoredData(services)).settings).toMatchObject({
      healthSync: false,
      healthSyncIssue: 'refused',
    });
  });
});

it('says that a restore discards the unfinished workout', async () => {
  const services = await renderApp();
  await press('Start day 1');
  await relaunchApp(services);
  services.fileTransfer.pickedText = FIVE_SESSION_FILE;
  await openTab('Settings');

  await press(/Restore from backup/);

  expect(screen.getByText(/Your unfinished workout is discarded/)).toBeOnTheScreen();
});

it('removes the cached copy of an exported file on "Delete all data"', async () => {
  const { fileTransfer } = await renderApp();
  await openTab('Settings');
  await press(/Export backup/);

  await press('Delete all data');
  await press('Delete everything');

  expect(fileTransfer.sharedFiles).toEqual([]);
});
