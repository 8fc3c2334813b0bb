import type { Reader } from '../../src/data/store/reader';

export type Rows = Record<string, Record<string, unknown>[]>;

/**
 * The user's data as SQLite holds it, in stored order. Tables and columns come from the database itself,
 * so that nothing the app's own description has missed can hide.
 */
export async function everyRow(reader: Reader): Promise<Rows> {
  const tables = await reader.rows<{ name: string }>(
    `select name from sqlite_master where type = 'table' and name not in ('local_storage', 'referenceRates') order by name`,
  );
  const rows: Rows = {};
  for (const { name } of tables) {
    const columns = await reader.rows<{ name: string }>(`pragma table_info(${name})`);
    const ours = columns.filter((column) => !['_status', '_changed'].includes(column.name));
    const names = ours.map((column) => `"${column.name}"`).sort();
    rows[name] = await reader.rows(`select ${names.join()} from ${name} order by rowid`);
  }
  return rows;
}
