import { fireEvent, screen } from '@testing-library/react-native';

import { getExercise } from '@/lib/catalog/exercises';
import type { UserData } from '@/lib/domain/user-data';

import { buildPlan, buildProfile, buildWeightEntry, TODAY } from '../builders';
import type { TestServices } from '../create-test-services';
import { getStoredData, openTab, press, renderApp } from '../render-app';

async function openEditProfile(data: Partial<UserData> = {}): Promise<TestServices> {
  const services = await renderApp(data);
  await openTab('Settings');
  await press('Edit profile');
  return services;
}

describe('Edit profile', () => {
  it('completes a skipped Profile', async () => {
    const services = await openEditProfile({
      profile: buildProfile({ heightCm: null, complete: false }),
    });
    fireEvent.changeText(screen.getByLabelText('Height'), '168');
    fireEvent.changeText(screen.getByLabelText('Weight'), '61');
    await press('Save');

    expect(await getStoredData(services)).toMatchObject({
      profile: { heightCm: 168, complete: true },
      weightEntries: [{ date: TODAY, kg: 61 }],
    });
  });

  it('rewrites nothing when 151 lb is saved after switching units twice', async () => {
    const data = {
      profile: buildProfile({ units: 'imperial', heightCm: 180 }),
      weightEntries: [buildWeightEntry({ date: '2027-01-04', kg: 68.49244787 })],
    };
    const services = await openEditProfile(data);
    await press('kg, cm', 'radio');
    await press('lb, ft', 'radio');
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('151');
    await press('Save');

    expect(await getStoredData(services)).toMatchObject(data);
  });

  it('keeps an invalid weight in its field with a message', async () => {
    await openEditProfile();
    fireEvent.changeText(screen.getByLabelText('Weight'), '9,3,5');
    await press('Save');

    expect(screen.getByText('Enter a weight between 25 and 300 kg')).toBeOnTheScreen();
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('9,3,5');
  });

  it('replaces the weight of today after a confirmation', async () => {
    const services = await openEditProfile({ weightEntries: [buildWeightEntry({ kg: 80 })] });
    fireEvent.changeText(screen.getByLabelText('Weight'), '79');
    await press('Save');
    await press('Replace with 79 kg');

    expect((await getStoredData(services)).weightEntries).toMatchObject([{ date: TODAY, kg: 79 }]);
  });

  it('asks both questions in one modal, which iOS cannot drop', async () => {
    await openEditProfile({ weightEntries: [buildWeightEntry({ kg: 80 })] });
    fireEvent.changeText(screen.getByLabelText('Weight'), '79');
    await press('Intermediate', 'radio');
    await press('Save');
    const firstHeading = screen.getByText('Replace today’s weight?');

    await press('Replace with 79 kg');

    expect(firstHeading).toHaveTextContent('Build a new plan?');
  });

  it('replaces the plan when the user asks for a new one', async () => {
    const services = await openEditProfile({ plans: [buildPlan({ currentDay: 6 })] });
    await press('Intermediate', 'radio');
    await press('Save');
    await press('Build a new plan');

    expect((await getStoredData(services)).plans).toMatchObject([
      { status: 'abandoned' },
      { status: 'active', level: 'intermediate', currentDay: 1 },
    ]);
  });

  it('changes only the Profile when the user keeps the plan', async () => {
    const plans = [buildPlan({ currentDay: 6 })];
    const services = await openEditProfile({ plans });
    await press('Intermediate', 'radio');
    await press('Save');
    await press('Keep my plan');

    expect(await getStoredData(services)).toMatchObject({
      plans,
      profile: { level: 'intermediate' },
    });
  });

  it('applies a new limitation to the finished and remaining days of a kept plan', async () => {
    const items = [{ exerciseId: 'push-up', reps: 8, rounds: 1 }];
    const services = await openEditProfile({ plans: [buildPlan({ currentDay: 2, items })] });
    await press('Easy on wrists', 'checkbox');
    await press('Save');
    await press('Keep my plan');

    const [{ days }] = (await getStoredData(services)).plans;
    const loadsWrists = days
      .slice(0, 3)
      .map((day) => getExercise(day.items[0].exerciseId).tags.includes('wristLoad'));
    expect(loadsWrists).toEqual([false, false, false]);
  });

  it('asks before leaving with unsaved edits', async () => {
    await openEditProfile();
    await press('Legs', 'checkbox');
    await press('Back');

    expect(screen.getByRole('heading', { name: /^Discard/ })).toBeOnTheScreen();
  });
});
