import { screen } from '@testing-library/react-native';

import { findPlanTemplate } from '@/lib/catalog/plan-templates';
import { buildSettings } from '@/test/builders';
import { createTestServices, type TestServices } from '@/test/create-test-services';
import { finishWorkout, leaveSessionComplete, openTodaysWorkout } from '@/test/drivers/player';
import { buyPremium } from '@/test/drivers/paywall';
import { getStoredData, press, relaunchApp, renderApp } from '@/test/render-app';

const TIMEOUT_MS = 600_000;

// New York moves to daylight time on 14 March, so 23:15 there is first 04:15 and then 03:15 UTC.
const NEW_YORK_STANDARD_DATES = [
  '03-01',
  '03-02',
  '03-03',
  '03-05',
  '03-06',
  '03-09',
  '03-11',
  '03-12',
  '03-13',
];
const NEW_YORK_DAYLIGHT_DATES = ['03-15', '03-16', '03-17', '03-19', '03-20', '03-21'];
const TOKYO_SUBSCRIBED_DATES = ['03-27', '03-28', '03-29', '03-31'];
const TOKYO_LAPSED_DATE = '04-03';
const TOKYO_RENEWED_DATES = ['04-04', '04-06', '04-07'];

async function launchAt(services: TestServices, instant: string) {
  jest.setSystemTime(new Date(`2027-${instant}`));
  await relaunchApp(services);
}

async function trainOn(services: TestServices, dates: string[], timeAndOffset: string) {
  for (const date of dates) {
    await launchAt(services, `${date}T${timeAndOffset}`);
    await openTodaysWorkout();
    await finishWorkout();
    await leaveSessionComplete();
  }
}

it(
  'a trainee finishes 30 days despite missed days, DST, travel and a lapsed subscription',
  async () => {
    jest.setSystemTime(new Date('2027-03-01T12:00-05:00'));
    const services = createTestServices();
    services.clock.timeZone = 'America/New_York';
    services.billing.grantProduct('monthly');
    await renderApp({ plans: [], settings: buildSettings({ defaultRounds: 1 }) }, services);
    await press('Advanced', 'radio');
    await press(`${findPlanTemplate('male', 'advanced').title}, Advanced plan`);
    await press('Start this plan');

    await trainOn(services, NEW_YORK_STANDARD_DATES, '23:15-05:00');
    await trainOn(services, NEW_YORK_DAYLIGHT_DATES, '23:15-04:00');
    services.clock.timeZone = 'Asia/Tokyo';
    await trainOn(services, TOKYO_SUBSCRIBED_DATES, '06:00+09:00');
    await launchAt(services, `${TOKYO_LAPSED_DATE}T06:00+09:00`);
    await openTodaysWorkout();
    await press('Renew Premium');
    await buyPremium();
    await finishWorkout();
    await leaveSessionComplete();
    await trainOn(services, TOKYO_RENEWED_DATES, '06:00+09:00');

    const { sessions, plans } = await getStoredData(services);
    expect(screen.getByLabelText('Workouts: 23')).toBeOnTheScreen();
    expect(plans).toMatchObject([{ status: 'completed' }]);
    expect(sessions.map(({ localDate }) => localDate.slice('2027-'.length))).toEqual([
      ...NEW_YORK_STANDARD_DATES,
      ...NEW_YORK_DAYLIGHT_DATES,
      ...TOKYO_SUBSCRIBED_DATES,
      TOKYO_LAPSED_DATE,
      ...TOKYO_RENEWED_DATES,
    ]);
  },
  TIMEOUT_MS,
);
