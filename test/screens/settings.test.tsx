import { fireEvent, screen } from '@testing-library/react-native';

import type { UserData } from '@/lib/domain/user-data';

import { buildPlan, buildSession, buildSettings, buildWeightEntry } from '../builders';
import type { TestServices } from '../create-test-services';
import {
  advanceTime,
  getStoredData,
  openTab,
  press,
  pressAndroidBack,
  renderApp,
} from '../render-app';

async function openSettings(data: Partial<UserData> = {}): Promise<TestServices> {
  const services = await renderApp(data);
  await openTab('Settings');
  return services;
}

describe('Settings', () => {
  it('shows the profile in the chosen units', async () => {
    await openSettings({ weightEntries: [buildWeightEntry({ kg: 80 })] });
    await press('lb, ft', 'radio');

    expect(screen.getByText('5 ft 11 in · 176.4 lb')).toBeOnTheScreen();
  });

  it('stores the speed', async () => {
    const services = await openSettings();
    await press('1.25×', 'radio');

    expect((await getStoredData(services)).settings.speed).toBe(1.25);
  });

  it('previews the chosen coach character', async () => {
    await openSettings();
    await press('Female', 'radio');

    expect(screen.getByLabelText('Preview of the female coach')).toBeOnTheScreen();
  });

  it('changes the rest length by 5 s', async () => {
    const services = await openSettings();
    await press('Increase rest');

    expect((await getStoredData(services)).settings.restSec).toBe(25);
  });

  it('allows no rest below 5 s', async () => {
    await openSettings({ settings: buildSettings({ restSec: 5 }) });

    expect(screen.getByRole('button', { name: 'Decrease rest' })).toBeDisabled();
  });

  it.each([
    ['Warm-up', 'warmUpEnabled', true],
    ['Cool-down', 'coolDownEnabled', true],
    ['Hands-free reps', 'handsFreeEnabled', true],
    ['Sound', 'soundEnabled', false],
    ['Haptics', 'hapticsEnabled', false],
  ] as const)('stores the %s switch as %s', async (name, key, value) => {
    const services = await openSettings();
    fireEvent(screen.getByRole('switch', { name }), 'valueChange', value);
    await advanceTime(0);

    expect((await getStoredData(services)).settings[key]).toBe(value);
  });

  it('plays no haptic when haptics are off', async () => {
    const services = await openSettings({ settings: buildSettings({ hapticsEnabled: false }) });
    await press('Increase rest');

    expect(services.cuePlayer.haptics).toEqual([]);
  });
});

describe('Default rounds', () => {
  async function getRoundsOfFirstDays(services: TestServices): Promise<number[]> {
    const [plan] = (await getStoredData(services)).plans;
    return plan.days.slice(0, 3).map(({ items }) => items[0].rounds);
  }

  it('updates only the remaining unedited days when accepted', async () => {
    const plan = buildPlan({ currentDay: 2 });
    plan.days[2].originalItems = plan.days[2].items;
    const services = await openSettings({ plans: [plan] });
    await press('4', 'radio');
    await press('Update my plan');

    expect(await getRoundsOfFirstDays(services)).toEqual([1, 4, 1]);
  });

  it('leaves the plan unchanged when declined', async () => {
    const services = await openSettings();
    await press('4', 'radio');
    await press('Only new plans');

    expect(await getRoundsOfFirstDays(services)).toEqual([1, 1, 1]);
  });

  it('makes no offer when the plan already has that many rounds', async () => {
    await openSettings();
    await press('1', 'radio');

    expect(screen.queryByText('Update your plan too?')).not.toBeOnTheScreen();
  });
});

describe('Hidden exercises', () => {
  it('unhides one exercise', async () => {
    const services = await openSettings({
      settings: buildSettings({ hiddenExerciseIds: ['plank', 'push-up'] }),
    });
    await press('Hidden exercises, 2');
    await press('Unhide Plank');

    expect((await getStoredData(services)).settings.hiddenExerciseIds).toEqual(['push-up']);
  });

  it('closes on Android Back', async () => {
    await openSettings();
    await press('Hidden exercises, None');
    expect(screen.getByText('Nothing is hidden')).toBeOnTheScreen();
    await pressAndroidBack();

    expect(screen.queryByText('Nothing is hidden')).not.toBeOnTheScreen();
  });
});

describe('My dumbbells', () => {
  it('stores an adjustable range in pounds', async () => {
    const services = await openSettings();
    await press('My dumbbells, Not set');
    await press('Adjustable', 'radio');
    await press('Pounds', 'radio');
    fireEvent.changeText(screen.getByLabelText('Lightest, per dumbbell'), '5');
    fireEvent.changeText(screen.getByLabelText('Heaviest, per dumbbell'), '52.5');
    fireEvent.changeText(screen.getByLabelText('Smallest step'), '2,5');
    await press('Save');

    expect((await getStoredData(services)).settings.ownedDumbbells).toEqual({
      kind: 'adjustable',
      unit: 'lb',
      minLoad: 5,
      maxLoad: 52.5,
      step: 2.5,
    });
  });

  it('shows a message for an empty weight', async () => {
    await openSettings();
    await press('My dumbbells, Not set');
    await press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a weight between 0.5 and 100 kg');
  });

  it('removes the stored dumbbells', async () => {
    await openSettings({
      settings: buildSettings({ ownedDumbbells: { kind: 'fixed', unit: 'lb', load: 40 } }),
    });
    await press('My dumbbells, 40 lb each');
    await press('Remove my dumbbells');

    expect(screen.getByRole('button', { name: 'My dumbbells, Not set' })).toBeOnTheScreen();
  });
});

describe('Start over', () => {
  it('resets the plan to day 1 and keeps the history', async () => {
    const sessions = [buildSession()];
    const services = await openSettings({ plans: [buildPlan({ currentDay: 6 })], sessions });
    await press('Reset plan');
    await press('Reset to day 1');

    expect(await getStoredData(services)).toMatchObject({
      plans: [{ status: 'abandoned' }, { status: 'active', currentDay: 1 }],
      sessions,
    });
  });

  it('deletes all data and returns to Onboarding', async () => {
    const services = await openSettings({ sessions: [buildSession()] });
    await press('Delete all data');
    await press('Delete everything');

    expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
    expect(await getStoredData(services)).toMatchObject({ profile: null, plans: [], sessions: [] });
  });

  it('deletes nothing when cancelled', async () => {
    const services = await openSettings({ sessions: [buildSession()] });
    await press('Delete all data');
    await press('Cancel');

    expect((await getStoredData(services)).sessions).toHaveLength(1);
  });

  it('reports a deletion that storage refused', async () => {
    const services = await openSettings();
    services.storage.isUnavailable = true;
    await press('Delete all data');
    await press('Delete everything');

    expect(screen.getByText('Nothing was deleted. Please try again.')).toBeOnTheScreen();
  });
});

describe('About', () => {
  it('shows the version', async () => {
    const services = await openSettings();
    await press('About Pairlift');

    expect(screen.getByText(`Version ${services.config.version}`)).toBeOnTheScreen();
  });

  it('shows the licence text of a library', async () => {
    await openSettings();
    await press('About Pairlift');
    await press(/open-source libraries$/);
    await press('zustand');

    expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
  });
});
