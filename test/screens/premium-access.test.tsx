import { act, screen } from '@testing-library/react-native';

import { getExercise } from '@/lib/catalog/exercises';

import { buildPlan, buildPremiumEntitlement, buildRoutine, buildSession, NOW } from '../builders';
import { createTestServices } from '../create-test-services';
import { searchLibrary } from '../drivers/library';
import { buildOneSetPlan, finishOnlySet, ONE_SET_ITEMS } from '../drivers/one-set-workout';
import { buyPremium } from '../drivers/paywall';
import { advanceTime, getStoredData, press, renderApp, setAppState } from '../render-app';

const ADVANCED_PLAN = {
  source: 'template',
  templateId: 'male-advanced',
  level: 'advanced',
} as const;
const PREMIUM_ITEM = { exerciseId: 'archer-push-up', reps: 8, rounds: 1 };
const MIXED_ITEMS = [PREMIUM_ITEM, ...ONE_SET_ITEMS];
const LOCKED_PLAN_TITLE = 'This plan needs Premium';

const subscription = buildPremiumEntitlement({
  productId: 'monthly',
  expiresAt: '2027-01-11T09:01:00.000Z',
  lastCheckedAt: '2027-01-01T00:00:00.000Z',
});

function expectPlayerToShow(exerciseId: string): void {
  const name = `${getExercise(exerciseId).name}, instructions`;
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
}

async function renderWithUnreachableStore() {
  const services = createTestServices();
  services.billing.mode = 'unreachable';
  return renderApp(
    { entitlement: subscription, plans: [buildOneSetPlan(ADVANCED_PLAN)] },
    services,
  );
}

describe('the entitlement check', () => {
  test('sets lastCheckedAt at launch', async () => {
    const services = await renderApp({ entitlement: subscription });

    expect((await getStoredData(services)).entitlement.lastCheckedAt).toBe(NOW);
  });

  test('keeps premium before expiresAt while the store is unreachable', async () => {
    await renderWithUnreachableStore();

    await press('Start day 1');

    expectPlayerToShow('push-up');
  });

  test('revokes at expiresAt while the store is unreachable', async () => {
    const services = await renderWithUnreachableStore();

    await advanceTime(60_000);

    expect((await getStoredData(services)).entitlement.premium).toBe(false);
  });

  test('revokes on foreground when the store no longer lists the purchase', async () => {
    const { billing } = await renderApp({ entitlement: subscription });
    jest.spyOn(billing, 'getEntitlement').mockResolvedValue({ premium: false, lastCheckedAt: NOW });

    await setAppState('active');

    expect(screen.getByText('Ad placeholder')).toBeOnTheScreen();
  });
});

describe('a lapse', () => {
  test('relocks the advanced plan and keeps its progress and the history', async () => {
    const sessions = [buildSession()];
    const plans = [buildOneSetPlan({ ...ADVANCED_PLAN, currentDay: 3 })];
    const services = await renderApp({ entitlement: subscription, plans, sessions });
    await advanceTime(60_000);

    await press('Start day 3');

    expect(screen.getByText(LOCKED_PLAN_TITLE)).toBeOnTheScreen();
    expect(await getStoredData(services)).toMatchObject({ plans, sessions });
  });

  test('lets a running workout finish', async () => {
    const plans = [buildOneSetPlan(ADVANCED_PLAN)];
    const services = await renderApp({ entitlement: subscription, plans });
    await press('Start day 1');

    await act(async () => services.billing.revokeProduct());
    await finishOnlySet();

    expect((await getStoredData(services)).sessions).toMatchObject([{ status: 'complete' }]);
  });
});

describe('an advanced stock plan without premium', () => {
  beforeEach(() => renderApp({ plans: [buildOneSetPlan(ADVANCED_PLAN)] }));

  test('is locked on Day Detail', async () => {
    await press('View exercises');

    await press('Start workout');

    expect(screen.getByText(LOCKED_PLAN_TITLE)).toBeOnTheScreen();
  });

  test('starts after renewing', async () => {
    await press('Start day 1');
    await press('Renew Premium');

    await buyPremium();

    expectPlayerToShow('push-up');
  });

  test('does not start when the Paywall is closed', async () => {
    await press('Start day 1');
    await press('Renew Premium');

    await press('Close');

    expect(screen.queryByRole('button', { name: 'Quit workout' })).toBeNull();
  });
});

test('switching from a locked plan starts the generated plan', async () => {
  const services = await renderApp({ plans: [buildOneSetPlan(ADVANCED_PLAN)] });
  await press('View exercises');
  await press('Start workout');

  await press('Switch plan');
  await press('Start free plan');

  expect((await getStoredData(services)).plans).toMatchObject([
    { source: 'template', status: 'abandoned' },
    { source: 'generated', status: 'active' },
  ]);
});

test('the generated plan is free at the advanced level', async () => {
  await renderApp({ plans: [buildOneSetPlan({ level: 'advanced' })] });

  await press('Start day 1');

  expectPlayerToShow('push-up');
});

describe('premium items without premium', () => {
  test('a routine can start without them', async () => {
    await renderApp({ routines: [buildRoutine({ items: MIXED_ITEMS })] });
    await press('Start Morning');

    await press('Start without it');

    expectPlayerToShow('push-up');
  });

  test('a routine starts with them after a purchase', async () => {
    await renderApp({ routines: [buildRoutine({ items: MIXED_ITEMS })] });
    await press('Start Morning');
    await press('Unlock Premium');

    await buyPremium();

    expectPlayerToShow('archer-push-up');
  });

  test('a routine that has no free item cannot start', async () => {
    await renderApp({ routines: [buildRoutine({ items: [PREMIUM_ITEM] })] });

    await press('Start Morning');

    expect(screen.getByText('1 exercise needs Premium')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start without it' })).toBeNull();
  });

  test('an edited plan day can start without them', async () => {
    await renderApp({ plans: [buildPlan({ items: MIXED_ITEMS })] });
    await press('Start day 1');

    await press('Start without it');

    expectPlayerToShow('push-up');
  });

  test('the picker selects one after a purchase', async () => {
    await renderApp({ routines: [buildRoutine()] });
    await press(/^Morning/);
    await press('Add exercises');
    await press('Bodyweight', 'radio');
    await searchLibrary('archer push');
    await press(/^Archer Push.*Premium$/i, 'checkbox');

    await buyPremium();

    expect(screen.getByRole('button', { name: 'Add 1 exercise' })).toBeEnabled();
  });
});
