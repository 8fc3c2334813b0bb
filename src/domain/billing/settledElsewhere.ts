import type { PlainDate } from '../time/calendar';

/** Whether `date` is within a project's imported history, which ends on `settledThrough`. */
export function isSettledElsewhere(date: PlainDate, settledThrough: PlainDate | null): boolean {
  return settledThrough !== null && date <= settledThrough;
}
