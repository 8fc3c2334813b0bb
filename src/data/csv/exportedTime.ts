import type { ExportedEntry } from '../../domain/csv/exportLayouts';
import type { Span } from '../../domain/time/calendar';
import type { Reader } from '../store/reader';
import { readNamedProjects } from './namedProjects';

const PAGE_SIZE = 2000;

/** An entry is exported whole, in the period in which it started, once its timer has stopped. */
const IN_SPAN = 'startedAt >= ? and startedAt < ? and endedAt is not null';

type Row = Pick<ExportedEntry, 'startedAt' | 'endedAt' | 'task' | 'note' | 'invoice'> & {
  place: number;
  projectId: string;
  billable: number;
};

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

/** Hands over a period's entries, oldest first, holding one page at a time. */
export async function forEachPageOfTime(
  reader: Reader,
  { start, end }: Span,
  onPage: (entries: ExportedEntry[]) => Promise<void>,
): Promise<void> {
  const named = await readNamedProjects(reader);
  let last: Pick<Row, 'startedAt' | 'place'> | undefined = { startedAt: start, place: 0 };
  while (last) {
    const rows: Row[] = await reader.rows(
      `select entries.rowid as place, entries.projectId, startedAt, endedAt, note, billable,
         coalesce(tasks.title, '') as task, coalesce(invoices.number, '') as invoice
       from entries left join tasks on tasks.id = taskId left join invoices on invoices.id = invoiceId
       where ${IN_SPAN} and (startedAt <> ? or entries.rowid > ?)
       order by startedAt, entries.rowid limit ${PAGE_SIZE}`,
      [last.startedAt, end, last.startedAt, last.place],
    );
    await onPage(
      rows.map((row) => {
        const { project, names } = named(row.projectId);
        const hourlyRate = null;
        return { ...row, ...names, billable: row.billable === 1, hourlyRate, currency: project.currency };
      }),
    );
    last = rows[PAGE_SIZE - 1];
  }
}
