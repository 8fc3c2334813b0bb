import { appSchema, tableSchema } from '@nozbe/watermelondb';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import { tableNames, type Table } from '../../domain/records/tables';
import { columns } from './columns';
import { indexes } from './indexes';

function indexSql(table: Table): string {
  return Object.entries(indexes[table] ?? {})
    .map(([name, { on, where, unique }]) => {
      const condition = where ? ` where ${where}` : '';
      return `create ${unique ? 'unique ' : ''}index ${table}_${name} on ${table} (${on})${condition};`;
    })
    .join('');
}

export const schema = appSchema({
  version: 1,
  tables: tableNames.map((table) =>
    tableSchema({
      name: table,
      columns: columns[table]
        .filter(({ name }) => name !== 'id')
        .map(({ name, kind, nullable }) => ({
          name,
          type: kind === 'json' ? 'string' : kind,
          isOptional: nullable,
        })),
      unsafeSql: (sql) => sql + indexSql(table),
    }),
  ),
});

/** Only ever appended to: one step for each version after the first. */
export const migrations = schemaMigrations({ migrations: [] });
