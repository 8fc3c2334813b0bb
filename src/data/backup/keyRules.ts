import * as v from 'valibot';
import type { Rule } from '../../domain/backup/consistency';
import type { BackedUpTable, Contents } from '../../domain/backup/format';
import { columns, type Column } from '../store/columns';
import { indexes, type Index } from '../store/indexes';

type Fields = Record<string, unknown>;

/** The table that a column's `idIn` names. */
export function referencedTable({ field, nullable }: Column): BackedUpTable | undefined {
  const inner = nullable ? v.unwrap(field as v.NullableSchema<v.GenericSchema, undefined>) : field;
  return (v.getMetadata(inner) as { references?: BackedUpTable }).references;
}

export function referenceRules(table: BackedUpTable, contents: Contents): Rule<Fields>[] {
  return columns[table].flatMap((column): Rule<Fields>[] => {
    const target = referencedTable(column);
    if (!target) return [];
    const allowed = new Set<unknown>([null, ...contents[target].map(({ id }) => id)]);
    return [
      (record) =>
        allowed.has(record[column.name]) ? null : { problem: 'missingReference', field: column.name },
    ];
  });
}

function coveredBy({ where }: Index): (record: Fields) => boolean {
  if (!where) return () => true;
  const [, name, not] = /^(\w+) is (not )?null$/.exec(where) ?? [];
  if (!name) throw new Error(`A restore cannot check the condition "${where}"`);
  return (record) => (record[name] === null) === !not;
}

/** The id and every unique index. Each rule remembers the records that it has seen. */
export function uniquenessRules(table: BackedUpTable): Rule<Fields>[] {
  const unique = Object.values(indexes[table] ?? {}).filter((index) => index.unique);
  return [{ on: 'id' }, ...unique].map((index) => {
    const names = index.on.split(/,\s*/);
    const isCovered = coveredBy(index);
    const seen = new Set<unknown>();
    return (record) => {
      const values = names.map((name) => record[name]);
      // To SQLite, no null equals another.
      if (!isCovered(record) || values.includes(null)) return null;
      const key = values.length === 1 ? values[0] : JSON.stringify(values);
      if (seen.has(key)) return { problem: 'duplicate', field: index.on };
      seen.add(key);
      return null;
    };
  });
}
