import { daysOf } from '../../domain/billing/retainer';
import { sumOf } from '../../domain/collections';
import { scale, type Minor } from '../../domain/money/exact';
import { getAmountDue, type Ledger } from '../../domain/payments/ledger';
import { takingsOf, type Takings } from '../../domain/payments/takings';
import { tallyOf, type RevisionTally } from '../../domain/projects/revisionTally';
import { spanOfDates, type PlainDate, type Span } from '../../domain/time/calendar';
import { MAX_ENTRY_MS } from '../../domain/time/durations';
import { readBilledProjects, type BilledProject } from '../billing/billedProjects';
import { readLedgerOf } from '../billing/ledgers';
import { readPeriods, type ListedPeriod } from '../billing/periods';
import { placeholders, type Reader } from '../store/reader';

/** Takings, time and net per hour include the sub-projects in the project's own currency. */
export interface Overview extends BilledProject {
  subProjects: BilledProject[];
  ledger: Ledger;
  takings: Takings;
  seconds: number;
  netPerHour: Minor | null;
  revisions: RevisionTally;
  periods: ListedPeriod[];
  /** Null unless a retainer period is under way. */
  secondsThisPeriod: number | null;
  invoiceCount: number;
  dueOnInvoices: Minor;
}

async function readOwnSeconds(reader: Reader, projectIds: string[]): Promise<number> {
  const rows = await reader.rows<{ seconds: number }>(
    `select total(endedAt - startedAt) / 1000 as seconds from entries
     where projectId in (${placeholders(projectIds)}) and settled = 0`,
    projectIds,
  );
  return sumOf(rows, ({ seconds }) => seconds);
}

async function readSecondsIn(reader: Reader, projectId: string, { start, end }: Span): Promise<number> {
  const rows = await reader.rows<{ seconds: number }>(
    `select total(min(endedAt, ?) - max(startedAt, ?)) / 1000 as seconds from entries
     where projectId = ? and startedAt > ? and startedAt < ? and endedAt > ?`,
    [end, start, projectId, start - MAX_ENTRY_MS, end, start],
  );
  return sumOf(rows, ({ seconds }) => seconds);
}

export async function readOverview(
  reader: Reader,
  projectId: string,
  today: PlainDate,
  zone: string,
): Promise<Overview | null> {
  const family = await readBilledProjects(reader, today, 'where ? in (id, parentId) order by createdAt', [
    projectId,
  ]);
  const own = family.find(({ project }) => project.id === projectId);
  if (!own) return null;
  const subProjects = family.filter((member) => member !== own);
  const rolledUp = subProjects.filter(({ project }) => project.currency === own.project.currency);

  const [ledger, subLedgers, seconds, revisions, periods, invoiceCount] = await Promise.all([
    readLedgerOf(reader, own),
    Promise.all(rolledUp.map((member) => readLedgerOf(reader, member))),
    readOwnSeconds(
      reader,
      [own, ...rolledUp].map(({ project }) => project.id),
    ),
    reader.list('revisions', 'where projectId = ?', [projectId]),
    readPeriods(reader, own.project, today),
    reader.count('invoices', 'where projectId = ?', [projectId]),
  ]);
  const takings = takingsOf([ledger, ...subLedgers]);
  const current = periods.find(({ nextStartsOn }) => nextStartsOn > today);
  return {
    ...own,
    subProjects,
    ledger,
    takings,
    seconds,
    // Under a minute of work would give a rate that means nothing.
    netPerHour: seconds < 60 ? null : scale(takings.netOfOwnWork, 3600, seconds),
    revisions: tallyOf(revisions),
    periods,
    secondsThisPeriod: current
      ? await readSecondsIn(reader, projectId, spanOfDates(daysOf(current), zone))
      : null,
    invoiceCount,
    dueOnInvoices: sumOf(ledger.invoices, (invoice) => getAmountDue(ledger, invoice)),
  };
}
