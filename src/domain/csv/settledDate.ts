import { isSettledElsewhere } from '../billing/settledElsewhere';
import { owedOn, type Ledger } from '../payments/ledger';
import type { Project } from '../records/project';
import { addDays, type PlainDate } from '../time/calendar';

/**
 * Returns the latest `settledThrough` that an existing project can take without any paid work becoming owed:
 * `requestedDate`, or the day before its first unsettled work or the first payment that this work depends on.
 * Returns null if no date is safe.
 */
export function limitSettledDate(
  requestedDate: PlainDate,
  {
    project,
    ledger,
    firstUnsettledDate,
  }: { project: Project; ledger: Ledger; firstUnsettledDate: PlainDate | null },
): PlainDate | null {
  // A fixed price also covers the imported hours, so payments of any date count towards it.
  if (project.billingModel === 'fixed') return null;
  // Before the first import, an overpayment is assumed to be for the imported work. After it, it is an advance.
  const maxOwedAmount = project.settledThrough ? owedOn(ledger) : Math.max(0, owedOn(ledger));
  const firstRequiredPaymentDate = [...new Set(ledger.payments.map(({ receivedOn }) => receivedOn))]
    .filter((date) => !isSettledElsewhere(date, project.settledThrough) && date <= requestedDate)
    .sort()
    .find((date) => owedOn({ ...ledger, settledThrough: date }) > maxOwedAmount);
  const firstBilledDate = project.billingModel === 'retainer' ? project.startDate : firstUnsettledDate;

  let settledThrough = requestedDate;
  for (const limit of [firstRequiredPaymentDate, firstBilledDate]) {
    if (limit && limit <= settledThrough) settledThrough = addDays(limit, -1);
  }
  return settledThrough;
}

export function findLatestDate(dates: (PlainDate | null)[]): PlainDate | null {
  return dates.reduce((latest, date) => ((date ?? '') > (latest ?? '') ? date : latest), null);
}
