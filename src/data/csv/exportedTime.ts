import { hourlyRateAt } from '../../domain/billing/datedRates';
import type { ExportedEntry } from '../../domain/csv/exportLayouts';
import type { Span } from '../../domain/time/calendar';
import type { Reader } from '../store/reader';
import { readNameLookup } from './exportedNames';

const PAGE_SIZE = 2000;

/** A stopped entry is exported in full, in the period that contains its start. */
const IN_SPAN = 'startedAt >= ? and startedAt < ? and endedAt is not null';

type EntryRow = Omit<ExportedEntry, 'names' | 'hourlyRate'> & { rowId: number; projectId: string };

export async function readTimeTotals(
  reader: Reader,
  { start, end }: Span,
): Promise<{ count: number; seconds: number }> {
  const [totals = { count: 0, seconds: 0 }] = await reader.rows<{ count: number; seconds: number }>(
    `select count(*) as count, total(endedAt - startedAt) / 1000 as seconds from entries where ${IN_SPAN}`,
    [start, end],
  );
  return totals;
}

/** Calls `onPage` with the entries of a span, oldest first. Only one page is in memory at a time. */
export async function forEachEntryPage(
  reader: Reader,
  { start, end }: Span,
  onPage: (entries: ExportedEntry[]) => Promise<void>,
): Promise<void> {
  const getNames = await readNameLookup(reader);
  const hourlyProjects = await reader.list('projects', `where billingModel = 'hourly'`);
  const hourlyProjectsById = new Map(hourlyProjects.map((project) => [project.id, project]));
  let cursor: Pick<EntryRow, 'startedAt' | 'rowId'> | undefined = { startedAt: start, rowId: 0 };
  while (cursor) {
    const rows: EntryRow[] = await reader.rows(
      `select entries.rowid as rowId, entries.projectId, startedAt, endedAt, note, billable, settled,
         (select currency from projects where id = entries.projectId) as currency,
         coalesce(tasks.title, '') as task, coalesce(invoices.number, '') as invoice
       from entries left join tasks on tasks.id = taskId left join invoices on invoices.id = invoiceId
       where ${IN_SPAN} and (startedAt <> ? or entries.rowid > ?)
       order by startedAt, entries.rowid limit ${PAGE_SIZE}`,
      [cursor.startedAt, end, cursor.startedAt, cursor.rowId],
    );
    await onPage(
      rows.map((row) => {
        const hourlyProject = hourlyProjectsById.get(row.projectId);
        // The rate at which settled work was billed is not known.
        const hourlyRate = hourlyProject && !row.settled ? hourlyRateAt(hourlyProject, row.startedAt) : null;
        return Object.assign(row, { names: getNames(row.projectId), hourlyRate });
      }),
    );
    cursor = rows[PAGE_SIZE - 1];
  }
}
