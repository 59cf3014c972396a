import { buildOneSetPlan, completeOneSetWorkout } from '../drivers/one-set-workout';
import { setSwitch } from '../drivers/switches';
import { getStoredData, openTab, relaunchApp, renderApp } from '../render-app';

test('acceptance 12: a Session saved while the platform is unreachable syncs at the next launch', async () => {
  const services = await renderApp({ plans: [buildOneSetPlan()] });
  await openTab('Settings');
  await setSwitch('Sync to Apple Health', true);
  await openTab('Home');

  services.healthSync.mode = 'fail';
  await completeOneSetWorkout();
  expect((await getStoredData(services)).sessions).toMatchObject([{ syncedToHealth: false }]);

  services.healthSync.mode = 'accept';
  await relaunchApp(services);
  expect((await getStoredData(services)).sessions).toMatchObject([{ syncedToHealth: true }]);
  expect(services.healthSync.records.size).toBe(1);
});
