import { chunksOf, groupBy } from '../../domain/collections';
import { findLatestDate } from '../../domain/csv/settledDate';
import type { Table } from '../../domain/records/tables';
import type { TimeImport } from '../../domain/records/timeImport';
import type { Books } from '../store/books';
import { placeholders, type Reader } from '../store/reader';
import type { Transaction } from '../store/transaction';

/** `removableCount` is the number of its entries that have not been edited, invoiced or deleted. */
export type PastImport = Omit<TimeImport, 'made' | 'settled'> & { removableCount: number };

/** Newest first. */
export function readPastImports(reader: Reader): Promise<PastImport[]> {
  return reader.rows(
    `select id, fileName, importedAt, entryCount, coalesce(removableCount, 0) as removableCount from imports
     left join (select importId, count(*) as removableCount from entries
       where importId is not null and invoiceId is null group by importId) on importId = id
     order by importedAt desc, imports.rowid desc`,
  );
}

/** Deletes the rows of `table` with the given `ids` that no foreign key in `foreignKeys` references. */
function removeUnreferenced(
  transaction: Transaction,
  table: Table,
  ids: string[],
  foreignKeys: Partial<Record<Table, string>>,
): void {
  const conditions = Object.entries(foreignKeys).map(
    ([childTable, column]) =>
      `not exists (select 1 from ${childTable} as other where other.${column} = ${table}.id)`,
  );
  for (const chunk of chunksOf(ids, 500)) {
    transaction.removeAll(
      table,
      `where id in (${placeholders(chunk)}) and ${conditions.join(' and ')}`,
      chunk,
    );
  }
}

/** Deletes an import's records, except edited or invoiced entries and any record that is still referenced. */
export function undoImport(books: Books, importId: string): Promise<void> {
  return books.write(async (transaction) => {
    const { made, settled } = await transaction.get('imports', importId);
    transaction.removeAll('entries', 'where importId = ? and invoiceId is null', [importId]);
    transaction.updateAll('entries', { importId: null }, 'where importId = ?', [importId]);
    removeUnreferenced(transaction, 'tasks', made.tasks, { entries: 'taskId' });
    removeUnreferenced(transaction, 'projects', made.projects, {
      entries: 'projectId',
      tasks: 'projectId',
      revisions: 'projectId',
      payments: 'projectId',
      invoices: 'projectId',
      closedPeriods: 'projectId',
      projects: 'parentId',
    });
    removeUnreferenced(transaction, 'clients', made.clients, { projects: 'clientId' });

    const otherImports = await transaction.list('imports', 'where id <> ?', [importId]);
    const remainingSettledDates = groupBy(
      otherImports.flatMap((other) => other.settled),
      ({ projectId }) => projectId,
    );
    for (const { projectId } of settled) {
      const dates = (remainingSettledDates.get(projectId) ?? []).map(({ through }) => through);
      transaction.update('projects', projectId, { settledThrough: findLatestDate(dates) });
    }
    transaction.remove('imports', importId);
  });
}
