import moment from 'moment';

/** Places local `HH:mm` on a fixed date, so that today's DST change cannot shift it. */
export function parseTimeOfDay(time: string): Date {
  return moment(`2001-01-15 ${time}`, 'YYYY-MM-DD HH:mm').toDate();
}

export function formatTimeOfDay(date: Date): string {
  return moment(date).format('HH:mm');
}
