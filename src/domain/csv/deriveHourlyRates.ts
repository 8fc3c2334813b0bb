import { isSettledElsewhere } from '../billing/settledElsewhere';
import type { Project } from '../records/project';
import type { PlainDate } from '../time/calendar';
import type { PlannedProject } from './importPlan';
import { parseHourlyRate } from './parseRate';

/** Bounds the size of a project record when every row has a different rate. */
const MAX_RATES = 1000;

/** Returns a new project's rate history: the rates of its unsettled entries, or else the file's latest rate. */
export function deriveHourlyRates(
  { entries, currency }: PlannedProject,
  settledThrough: PlainDate | null,
): Project['hourlyRates'] {
  const newestFirst: Project['hourlyRates'] = [];
  for (const { entry } of [...entries].reverse()) {
    const { row, start, date } = entry;
    const laterRate = newestFirst[newestFirst.length - 1];
    if (laterRate && (isSettledElsewhere(date, settledThrough) || newestFirst.length === MAX_RATES)) break;
    if (row.currency && row.currency !== currency) continue;
    const rate = parseHourlyRate(row, row.interval.seconds, currency);
    if (laterRate?.rate === rate) laterRate.from = start;
    else if (rate && start !== laterRate?.from) newestFirst.push({ from: start, rate });
  }
  const [initial, ...changes] = newestFirst.reverse();
  return [{ from: 0, rate: initial?.rate ?? 0 }, ...changes];
}
