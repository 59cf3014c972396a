import moment from 'moment';

import { LOCAL_DATE_FORMAT } from '@/lib/domain/local-date';
import type { Clock } from '@/lib/services/clock';

export interface FakeClock extends Clock {
  dayOffset: number;
  /** Added to the monotonic time, so that browser tests need not wait out a timer. */
  monotonicOffsetMs: number;
}

/** The system clock, moved by `dayOffset` calendar days. */
export function createFakeClock(dayOffset: number): FakeClock {
  const getMoment = (): moment.Moment => moment().add(clock.dayOffset, 'days');
  const clock: FakeClock = {
    dayOffset,
    monotonicOffsetMs: 0,
    getNow: () => getMoment().toDate(),
    getLocalDate: () => getMoment().format(LOCAL_DATE_FORMAT),
    getMonotonicMs: () => performance.now() + clock.monotonicOffsetMs,
  };
  return clock;
}
