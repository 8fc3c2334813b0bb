import { billablePeriods, daysOf, type RetainerPeriod } from '../../domain/billing/retainer';
import type { Project } from '../../domain/records/project';
import { spanOfDates, type PlainDate } from '../../domain/time/calendar';
import { MAX_ENTRY_MS } from '../../domain/time/durations';
import type { Books } from '../store/books';
import type { Reader } from '../store/reader';
import { newId } from '../store/transaction';

export interface ListedPeriod extends RetainerPeriod {
  state: 'open' | 'invoiced' | 'waived';
}

/** Oldest first. */
export async function readPeriods(
  reader: Reader,
  project: Project,
  today: PlainDate,
): Promise<ListedPeriod[]> {
  const closed = await reader.list('closedPeriods', 'where projectId = ?', [project.id]);
  const states = new Map(
    closed.map(({ startsOn, invoiceId }) => [startsOn, invoiceId ? 'invoiced' : 'waived'] as const),
  );
  return billablePeriods(project, today).map((period) => ({
    ...period,
    state: states.get(period.startsOn) ?? 'open',
  }));
}

/** The project's stopped time within the period, clipped at its first and last midnight. */
export async function readPeriodSeconds(
  reader: Reader,
  projectId: string,
  period: RetainerPeriod,
  zone: string,
): Promise<number> {
  const { start, end } = spanOfDates(daysOf(period), zone);
  const rows = await reader.rows<{ seconds: number }>(
    `select total(min(endedAt, ?) - max(startedAt, ?)) / 1000 as seconds from entries
     where projectId = ? and startedAt > ? and startedAt < ? and endedAt > ?`,
    [end, start, projectId, start - MAX_ENTRY_MS, end, start],
  );
  return rows[0]?.seconds ?? 0;
}

/** An invoiced period is left as it is: its unique index refuses a waiver. */
export function setPeriodWaived(
  books: Books,
  projectId: string,
  startsOn: PlainDate,
  waived: boolean,
): Promise<void> {
  return books.write((transaction) => {
    transaction.removeAll('closedPeriods', 'where projectId = ? and startsOn = ? and invoiceId is null', [
      projectId,
      startsOn,
    ]);
    if (waived) transaction.insert('closedPeriods', { id: newId(), projectId, startsOn, invoiceId: null });
  });
}
