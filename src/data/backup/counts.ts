import { backedUpTables, type Counts } from '../../domain/backup/format';
import { readSettings } from '../settings';
import type { Reader } from '../store/reader';

export async function readCounts(reader: Reader): Promise<Counts> {
  const counts = backedUpTables.map(async (table) => [table, await reader.count(table)]);
  return Object.fromEntries(await Promise.all(counts));
}

/** True until a record is added or the business is named. It costs the same however large the books are. */
export async function readIsEmpty(reader: Reader): Promise<boolean> {
  const selects = backedUpTables
    .filter((table) => table !== 'settings')
    .map((table) => `select id from ${table}`);
  const found = await reader.rows(`${selects.join(' union all ')} limit 1`);
  return found.length === 0 && (await readSettings(reader)).business.name === '';
}
