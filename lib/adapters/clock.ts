import moment from 'moment';

import { LOCAL_DATE_FORMAT } from '@/lib/domain/local-date';
import type { Clock } from '@/lib/services/clock';

export const systemClock: Clock = {
  getNow: () => new Date(),
  getLocalDate: () => moment().format(LOCAL_DATE_FORMAT),
  getMonotonicMs: () => performance.now(),
};
