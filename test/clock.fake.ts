import type { Clock } from '@/lib/services/clock';

export interface TestClock extends Clock {
  timeZone: string;
}

/** Follows Jest's fake timers: `advanceTimersByTime` moves both times, `setSystemTime` the date. */
export function createTestClock(timeZone = 'UTC'): TestClock {
  const clock: TestClock = {
    timeZone,
    getNow: () => new Date(),
    // The en-CA locale formats dates as YYYY-MM-DD.
    getLocalDate: () => new Date().toLocaleDateString('en-CA', { timeZone: clock.timeZone }),
    getMonotonicMs: () => performance.now(),
  };
  return clock;
}
