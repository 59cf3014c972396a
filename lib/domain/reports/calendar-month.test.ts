import { buildSession } from '@/test/builders';

import { getMonthActivities } from './calendar-month';

describe('getMonthActivities', () => {
  it('holds only the dates of the month', () => {
    const sessions = ['2026-12-31', '2027-01-01', '2027-01-31', '2027-02-01'].map((localDate) =>
      buildSession({ localDate }),
    );

    const activities = getMonthActivities(sessions, ['2027-02-02'], '2027-01-01');

    expect([...activities.keys()]).toEqual(['2027-01-01', '2027-01-31']);
  });

  it('keeps a date complete after a later incomplete Session', () => {
    const localDate = '2027-01-05';
    const sessions = [
      buildSession({ localDate }),
      buildSession({ localDate, status: 'incomplete' }),
    ];

    expect(getMonthActivities(sessions, [], '2027-01-01').get(localDate)).toBe('complete');
  });

  it('shows a Session on a rest date instead of the rest', () => {
    const localDate = '2027-01-05';
    const sessions = [buildSession({ localDate, status: 'incomplete' })];

    expect(getMonthActivities(sessions, [localDate], '2027-01-01').get(localDate)).toBe(
      'incomplete',
    );
  });
});
