import { fireEvent, screen } from '@testing-library/react-native';

import { seedStorage } from '@/dev/seed-storage';
import { getExercise } from '@/lib/catalog/exercises';
import type { CollectionName, UserData } from '@/lib/domain/user-data';

import {
  buildPlan,
  buildProfile,
  buildSession,
  buildSettings,
  buildWeightEntry,
  TODAY,
} from '../builders';
import { createTestServices, type TestServices } from '../create-test-services';
import { getStoredData, launchApp, press, pressAndroidBack, relaunchApp } from '../render-app';

const QUESTIONS = {
  gender: 'Who’s training?',
  goal: 'What’s your goal?',
  focus: 'Pick your focus',
  limitations: 'Anything to avoid?',
  height: 'How tall are you?',
  weight: 'And your weight?',
  plan: /^Your plan is/,
};

async function continueTo(step: keyof typeof QUESTIONS): Promise<void> {
  while (!screen.queryByRole('heading', { name: QUESTIONS[step] })) {
    await press(/^(Get started|Check my answers|Continue)$/);
    if (screen.queryByRole('alert')) throw new Error(`Validation failed before step ${step}`);
  }
}

async function finishOnboarding(): Promise<void> {
  await continueTo('plan');
  await press(/^(Start|Back to) my plan$/);
}

function typeInto(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

describe('Onboarding', () => {
  it('stores the answers as a complete Profile', async () => {
    const services = await launchApp();
    await continueTo('goal');
    await press('Lose weight', 'radio');
    await press('Continue');
    await press('Advanced', 'radio');
    await continueTo('height');
    typeInto('Height', '172');
    await finishOnboarding();

    expect((await getStoredData(services)).profile).toMatchObject({
      goal: 'loseWeight',
      level: 'advanced',
      heightCm: 172,
      complete: true,
    });
  });

  it('stores the weight as the entry for today', async () => {
    const services = await launchApp();
    await continueTo('weight');
    typeInto('Weight', '93,5');
    await finishOnboarding();

    expect((await getStoredData(services)).weightEntries).toMatchObject([
      { date: TODAY, kg: 93.5 },
    ]);
  });

  it('stores feet and inches as centimetres', async () => {
    const services = await launchApp();
    await continueTo('height');
    await press('lb, ft', 'radio');
    typeInto('Height, feet', '6');
    typeInto('Height, inches', '0');
    await finishOnboarding();

    expect((await getStoredData(services)).profile).toMatchObject({
      units: 'imperial',
      heightCm: 182.88,
    });
  });

  it('selects the coach character of the chosen gender', async () => {
    const services = await launchApp();
    await continueTo('gender');
    await press('Female', 'radio');
    await finishOnboarding();

    expect((await getStoredData(services)).settings.coachCharacter).toBe('female');
  });

  it('generates a plan without the exercises that a limitation excludes', async () => {
    const services = await launchApp();
    await continueTo('limitations');
    await press('Nothing overhead', 'checkbox');
    await finishOnboarding();

    const [plan] = (await getStoredData(services)).plans;
    const tags = plan.days.flatMap(({ items }) =>
      items.flatMap(({ exerciseId }) => getExercise(exerciseId).tags),
    );
    expect(tags).not.toContain('overhead');
  });

  it('stays on an out-of-range height and keeps the typed text', async () => {
    await launchApp();
    await continueTo('height');
    typeInto('Height', '99');
    await press('Continue');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a height between 100 and 250 cm');
    expect(screen.getByLabelText('Height')).toHaveDisplayValue('99');
  });

  it('reports the weight limits in pounds', async () => {
    await launchApp();
    await continueTo('weight');
    await press('lb, ft', 'radio');
    typeInto('Weight', '55.1');
    await press('Continue');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a weight between 55.2 and 661.3 lb');
  });

  it('updates the BMI while the weight is typed', async () => {
    await launchApp();
    await continueTo('height');
    typeInto('Height', '180');
    await continueTo('weight');
    typeInto('Weight', '80.9');

    expect(screen.getByLabelText('BMI 25.0, Overweight')).toBeOnTheScreen();
  });

  it('moves the ruler one tick for a screen reader increment', async () => {
    await launchApp();
    await continueTo('weight');
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('75.5');
  });

  it('stores no weight when the user prefers not to say', async () => {
    const services = await launchApp();
    await continueTo('weight');
    await press('Prefer not to say');
    await finishOnboarding();

    expect((await getStoredData(services)).weightEntries).toEqual([]);
  });

  it('returns to the previous answer on Android Back', async () => {
    await launchApp();
    await continueTo('goal');
    await press('Gain strength', 'radio');
    await press('Continue');
    await pressAndroidBack();

    expect(screen.getByRole('radio', { name: 'Gain strength' })).toBeChecked();
  });

  it('leaves an incomplete default Profile and a plan when skipped', async () => {
    const services = await launchApp();
    await press('Skip');

    expect(await getStoredData(services)).toMatchObject({
      profile: { level: 'beginner', focusAreas: [], heightCm: null, complete: false },
      plans: [{ level: 'beginner', status: 'active' }],
      weightEntries: [],
    });
  });

  it('asks before Skip discards answers', async () => {
    await launchApp();
    await continueTo('focus');
    await press('Arms', 'checkbox');
    await press('Skip');
    await press('Keep going');

    expect(screen.getByRole('checkbox', { name: 'Arms' })).toBeChecked();
  });

  it('is not shown again after a relaunch', async () => {
    const services = await launchApp();
    await finishOnboarding();
    await relaunchApp(services);

    expect(screen.getByText(/Day 1 of 30/)).toBeOnTheScreen();
  });
});

describe('Onboarding after a storage fault', () => {
  const intactData = {
    profile: buildProfile({ goal: 'gainStrength' }),
    plans: [buildPlan({ currentDay: 6 })],
    sessions: [buildSession()],
    settings: buildSettings({ coachCharacter: 'female' }),
    weightEntries: [buildWeightEntry({ kg: 80, note: 'Before breakfast' })],
  } satisfies Partial<UserData>;

  async function launchWithCorruptCollection(name: CollectionName): Promise<TestServices> {
    const services = createTestServices();
    await seedStorage(services, intactData);
    const { values } = services.storage;
    for (const key of values.keys()) {
      if (key.endsWith(`/${name}`)) values.set(key, '{"version":');
    }
    return launchApp(services);
  }

  it('names the collection that was lost', async () => {
    await launchWithCorruptCollection('routines');

    expect(screen.getByText(/We couldn’t read your routines\./)).toBeOnTheScreen();
  });

  it('is prefilled from the stored Profile', async () => {
    await launchWithCorruptCollection('routines');
    await continueTo('goal');

    expect(screen.getByRole('radio', { name: 'Gain strength' })).toBeChecked();
  });

  it('keeps every intact collection when finished', async () => {
    const services = await launchWithCorruptCollection('routines');
    await finishOnboarding();

    expect(await getStoredData(services)).toMatchObject(intactData);
  });

  it('keeps every intact collection when skipped', async () => {
    const services = await launchWithCorruptCollection('routines');
    await press('Skip');

    expect(await getStoredData(services)).toMatchObject(intactData);
  });

  it('keeps the active plan when the Profile was lost', async () => {
    const services = await launchWithCorruptCollection('profile');
    await finishOnboarding();

    expect((await getStoredData(services)).plans).toEqual(intactData.plans);
  });

  it('generates a plan when the plans were lost', async () => {
    const services = await launchWithCorruptCollection('plans');
    await press('Skip');

    expect((await getStoredData(services)).plans).toMatchObject([
      { status: 'active', currentDay: 1 },
    ]);
  });

  it.each([
    ['Replace with 78 kg', 78],
    ['Keep 80 kg', 80],
  ])('asks before replacing the weight of today: "%s"', async (choice, expectedKg) => {
    const services = await launchWithCorruptCollection('routines');
    await continueTo('weight');
    typeInto('Weight', '78');
    await finishOnboarding();
    await press(choice);

    expect((await getStoredData(services)).weightEntries).toMatchObject([
      { kg: expectedKg, note: 'Before breakfast' },
    ]);
  });
});
