import { fireEvent, screen } from '@testing-library/react-native';
import { LineChart } from 'react-native-gifted-charts';

import type { Units } from '@/lib/domain/profile';
import type { WeightEntry } from '@/lib/domain/weight-entry';

import { buildProfile, buildWeightEntry, TODAY } from '../builders';
import type { TestServices } from '../create-test-services';
import { getStoredData, openTab, press, renderApp } from '../render-app';

async function openReports(
  entries: Partial<WeightEntry>[] = [],
  units: Units = 'metric',
): Promise<TestServices> {
  const weightEntries = entries.map(buildWeightEntry);
  const services = await renderApp({ weightEntries, profile: buildProfile({ units }) });
  await openTab('Reports');
  return services;
}

function typeInto(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

async function getStoredEntries(services: TestServices): Promise<WeightEntry[]> {
  return (await getStoredData(services)).weightEntries;
}

describe('adding', () => {
  it('stores the weight with the chosen date and the note', async () => {
    const services = await openReports();
    await press('Add weight');
    typeInto('Weight', '93,5');
    typeInto('Note (optional)', ' After a run ');
    await press('Date, Today');
    await press('Tuesday 5 January 2027');

    await press('Save');

    expect(await getStoredEntries(services)).toMatchObject([
      { date: '2027-01-05', kg: 93.5, note: 'After a run' },
    ]);
  });

  it('reports the limits in pounds and keeps the text', async () => {
    await openReports([], 'imperial');
    await press('Add weight');
    typeInto('Weight', '55.1');

    await press('Save');

    expect(screen.getByText('Enter a weight between 55.2 and 661.3 lb')).toBeOnTheScreen();
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('55.1');
  });

  it('disables future dates', async () => {
    await openReports();
    await press('Add weight');

    await press('Date, Today');

    expect(screen.getByRole('button', { name: 'Tuesday 12 January 2027' })).toBeDisabled();
  });

  it.each([
    ['Replace', 79],
    ['Cancel', 80],
  ])('keeps one entry for the date after %s', async (answer, expectedKg) => {
    const services = await openReports([{ kg: 80 }]);
    await press('Add weight');
    typeInto('Weight', '79');
    await press('Save');

    await press(answer);

    expect(await getStoredEntries(services)).toMatchObject([{ date: TODAY, kg: expectedKg }]);
  });
});

describe('editing', () => {
  it('keeps the stored kg when only the note changes', async () => {
    const services = await openReports([{ kg: 80 }], 'imperial');
    await press('176.4 lb, Today');
    typeInto('Note (optional)', 'Morning');

    await press('Save');

    expect(await getStoredEntries(services)).toMatchObject([{ kg: 80, note: 'Morning' }]);
  });

  it('replaces the entry of the date that it moves to', async () => {
    const services = await openReports([{ date: '2027-01-05', kg: 82 }, { kg: 80 }]);
    await press('80 kg, Today');
    await press('Date, Today');
    await press('Tuesday 5 January 2027');
    await press('Save');

    await press('Replace');

    expect(await getStoredEntries(services)).toMatchObject([{ date: '2027-01-05', kg: 80 }]);
  });

  it('deletes an old entry from the weight log', async () => {
    const days = ['01', '02', '03', '04'];
    await openReports(days.map((day) => ({ date: `2027-01-${day}` })));
    await press('See all 4 entries');
    await press('80 kg, Fri 1 Jan');

    await press('Delete entry');
    await press('Delete');

    expect(screen.getByText('3 entries')).toBeOnTheScreen();
  });
});

describe('trend', () => {
  it('shows the change since the first entry', async () => {
    await openReports([{ date: '2026-03-01', kg: 84.2 }, { kg: 80 }]);

    expect(screen.getByLabelText('Since 1 Mar 2026: −4.2 kg')).toBeOnTheScreen();
  });

  it('spaces 1, 2 and 31 January by date', async () => {
    await openReports(['01', '02', '31'].map((day) => ({ date: `2026-01-${day}` })));

    const [first, second] = screen.UNSAFE_getByType(LineChart).props.data;

    expect(second.spacing / first.spacing).toBeCloseTo(29);
  });

  it('explains a range without entries', async () => {
    await openReports([{ date: '2026-03-01' }, { date: '2026-03-02' }]);

    await press('1M', 'radio');

    expect(screen.getByText('No entries in this period')).toBeOnTheScreen();
  });
});
