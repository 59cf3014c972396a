import { buildWeightEntry, TODAY } from '@/test/builders';
import { createSeededStorage, launchStore } from '@/test/launch-store';

import { saveWeightEntry } from './weight-entries';

const TOMORROW = '2027-01-12';

async function launchWithEntry(date: string) {
  const weightEntries = [buildWeightEntry({ id: 'entry-1', date })];
  const store = await launchStore(await createSeededStorage({ weightEntries }));
  store.update({ today: TODAY });
  return store;
}

describe('saveWeightEntry', () => {
  it('keeps the entries in date order when an earlier date is added', async () => {
    const store = await launchWithEntry(TODAY);

    saveWeightEntry(store, { date: '2027-01-01', kg: 82 });

    expect(store.getState().weightEntries.map(({ kg }) => kg)).toEqual([82, 80]);
  });

  it('rejects a date after today', async () => {
    const store = await launchWithEntry(TODAY);

    expect(() => saveWeightEntry(store, { date: TOMORROW, kg: 80 })).toThrow(
      'date must not be after 2027-01-11, received 2027-01-12',
    );
  });

  it('edits an entry that a time-zone change moved into the future', async () => {
    const store = await launchWithEntry(TOMORROW);

    saveWeightEntry(store, { id: 'entry-1', date: TOMORROW, kg: 79 });

    expect(store.getState().weightEntries[0].kg).toBe(79);
  });
});
