import { sumOf } from '../../domain/collections';
import { scale, type Minor } from '../../domain/money/exact';
import type { Ledger } from '../../domain/payments/ledger';
import { takingsOf, type Takings } from '../../domain/payments/takings';
import { tallyOf, type RevisionTally } from '../../domain/projects/revisionTally';
import type { PlainDate } from '../../domain/time/calendar';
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
  draftInvoiceCount: number;
  voidInvoiceCount: number;
}

async function readOwnSeconds(reader: Reader, projectIds: string[]): Promise<number> {
  const rows = await reader.rows<{ seconds: number }>(
    `select total(endedAt - startedAt) / 1000 as seconds from entries
     where projectId in (${placeholders(projectIds)}) and settled = 0`,
    projectIds,
  );
  return sumOf(rows, ({ seconds }) => seconds);
}

export async function readOverview(
  reader: Reader,
  projectId: string,
  today: PlainDate,
): Promise<Overview | null> {
  const family = await readBilledProjects(reader, today, 'where ? in (id, parentId) order by createdAt', [
    projectId,
  ]);
  const own = family.find(({ project }) => project.id === projectId);
  if (!own) return null;
  const subProjects = family.filter((member) => member !== own);
  const rolledUp = subProjects.filter(({ project }) => project.currency === own.project.currency);

  const [ledger, subLedgers, seconds, revisions, periods, draftInvoiceCount, voidInvoiceCount] =
    await Promise.all([
      readLedgerOf(reader, own),
      Promise.all(rolledUp.map((member) => readLedgerOf(reader, member))),
      readOwnSeconds(
        reader,
        [own, ...rolledUp].map(({ project }) => project.id),
      ),
      reader.list('revisions', 'where projectId = ?', [projectId]),
      readPeriods(reader, own.project, today),
      reader.count('invoices', `where projectId = ? and status = 'draft'`, [projectId]),
      reader.count('invoices', `where projectId = ? and status = 'void'`, [projectId]),
    ]);
  const takings = takingsOf([ledger, ...subLedgers]);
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
    draftInvoiceCount,
    voidInvoiceCount,
  };
}
