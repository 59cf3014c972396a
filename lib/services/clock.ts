import type { LocalDate } from '@/lib/domain/local-date';

export interface Clock {
  getNow(): Date;
  /** Today's date in the device's current time zone. */
  getLocalDate(): LocalDate;
  /** Milliseconds from an arbitrary origin; unaffected by changes to the wall clock. */
  getMonotonicMs(): number;
}
