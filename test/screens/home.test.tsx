import { screen } from '@testing-library/react-native';

import { findPlanTemplate } from '@/lib/catalog/plan-templates';
import { completePlanDay } from '@/lib/domain/plan-progress';
import { buildPlan, buildProfile, buildSession, TODAY } from '@/test/builders';
import { advanceTime, getStoredData, press, renderApp, setAppState } from '@/test/render-app';

describe('the rest day', () => {
  const plans = [buildPlan({ currentDay: 4 })];

  it('says when the next day unlocks', async () => {
    await renderApp({ plans });

    expect(screen.getByText(/Full body unlocks on Tuesday/)).toBeOnTheScreen();
  });

  it('ends at midnight while the app is open', async () => {
    await renderApp({ plans });

    jest.setSystemTime(new Date('2027-01-11T23:59:50Z'));
    await advanceTime(30_000);

    expect(screen.getByText('Day 5 of 30')).toBeOnTheScreen();
  });

  it('has ended when the app returns to the foreground a day later', async () => {
    await renderApp({ plans });

    jest.setSystemTime(new Date('2027-01-12T08:00:00Z'));
    await setAppState('active');

    expect(screen.getByText('Day 5 of 30')).toBeOnTheScreen();
  });

  it('is skipped after a confirmation', async () => {
    await renderApp({ plans });

    await press('Skip rest day');
    await press('Unlock day 5');

    expect(screen.getByText('Day 5 of 30')).toBeOnTheScreen();
  });
});

describe('stock plans', () => {
  const template = findPlanTemplate('female', 'intermediate');

  async function openPreview() {
    const services = await renderApp({ sessions: [buildSession()] });
    await press('For women', 'radio');
    await press('Intermediate', 'radio');
    await press(`${template.title}, Intermediate plan`);
    return services;
  }

  it('are filtered by the profile at first', async () => {
    await renderApp({ profile: buildProfile({ gender: 'female', level: 'intermediate' }) });

    expect(screen.getAllByRole('button', { name: /, \w+ plan/ })).toEqual([
      screen.getByRole('button', { name: `${template.title}, Intermediate plan` }),
    ]);
  });

  it('include every level while the profile’s own stock plan is active', async () => {
    await renderApp({
      profile: buildProfile({ gender: 'female', level: 'intermediate' }),
      plans: [buildPlan({ source: 'template', templateId: template.id })],
    });

    expect(screen.getAllByRole('button', { name: /, \w+ plan/ })).toHaveLength(3);
  });

  it('replace the active plan and keep the history', async () => {
    const services = await openPreview();

    await press('Start this plan');
    await press('Switch plan');

    expect(await getStoredData(services)).toMatchObject({
      plans: [{ status: 'abandoned' }, { status: 'active', templateId: 'female-intermediate' }],
      sessions: [{ status: 'complete' }],
    });
  });

  it('change nothing when the switch is cancelled', async () => {
    const services = await openPreview();

    await press('Start this plan');
    await press('Cancel');

    expect((await getStoredData(services)).plans).toMatchObject([
      { id: 'plan-1', status: 'active' },
    ]);
  });
});

describe('the adaptation offer', () => {
  const data = {
    plans: [buildPlan({ currentDay: 3, items: [{ exerciseId: 'push-up', reps: 20, rounds: 1 }] })],
    sessions: [1, 2].map((dayIndex) => buildSession({ planId: 'plan-1', dayIndex, feeling: 1 })),
  };

  it('lowers the remaining reps when accepted', async () => {
    await renderApp(data);

    await press('Make it easier');
    await press('View exercises');

    expect(screen.getByText('17 reps · 1 round')).toBeOnTheScreen();
  });

  it('changes nothing when declined', async () => {
    await renderApp(data);

    await press('Keep it');
    await press('View exercises');

    expect(screen.getByText('20 reps · 1 round')).toBeOnTheScreen();
  });

  it('appears after a week away', async () => {
    await renderApp({ ...data, sessions: [buildSession({ localDate: '2027-01-04' })] });

    expect(screen.getByText('Welcome back. Ease in?')).toBeOnTheScreen();
  });

  it('hides the less urgent profile prompt', async () => {
    await renderApp({ ...data, profile: buildProfile({ complete: false }) });

    expect(screen.queryByRole('button', { name: 'Finish profile' })).toBeNull();
  });
});

describe('a finished plan', () => {
  const data = {
    plans: [completePlanDay(buildPlan({ currentDay: 30 }), 30, TODAY)],
    sessions: [buildSession({ planId: 'plan-1' }), buildSession({ planId: 'plan-1' })],
  };

  it('leads to its totals', async () => {
    await renderApp(data);

    await press('Results and next plan');

    expect(screen.getByLabelText('Minutes: 40')).toBeOnTheScreen();
  });

  it('is followed by a plan of the next level', async () => {
    const services = await renderApp(data);

    await press('Results and next plan');
    await press('Start next plan');

    expect((await getStoredData(services)).plans[1]).toMatchObject({
      level: 'intermediate',
      currentDay: 1,
    });
  });
});

it('offers to create a plan when there is none', async () => {
  await renderApp({ plans: [] });

  await press('Create my plan');

  expect(screen.getByText('Day 1 of 30')).toBeOnTheScreen();
});
