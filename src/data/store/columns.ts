import type * as v from 'valibot';
import { tableNames, tables, type RecordOf, type Table } from '../../domain/records/tables';

export type SqlValue = string | number | null;

export interface Column {
  name: string;
  kind: 'string' | 'number' | 'boolean' | 'json';
  nullable: boolean;
  field: v.GenericSchema;
}

function columnFor(name: string, field: v.GenericSchema & { wrapped?: v.GenericSchema }): Column {
  const { type } = field.wrapped ?? field;
  const isText = type === 'string' || type === 'picklist' || type === 'literal';
  const kind = type === 'number' || type === 'boolean' ? type : isText ? 'string' : 'json';
  return { name, kind, nullable: field.type === 'nullable', field };
}

/** One column for each field of a record, under the same name. Lists and objects are stored as JSON. */
export const columns = Object.fromEntries(
  tableNames.map((table) => [
    table,
    Object.entries(tables[table].entries).map(([name, field]) => columnFor(name, field)),
  ]),
) as Record<Table, Column[]>;

export function toSqlValue(column: Column, value: unknown): SqlValue {
  if (value === null) return null;
  if (column.kind === 'json') return JSON.stringify(value);
  return column.kind === 'boolean' ? Number(value) : (value as SqlValue);
}

/** The record in a row. Other columns of the row are left out. */
export function toRecord<Name extends Table>(table: Name, row: Record<string, SqlValue>): RecordOf<Name> {
  const record: Record<string, unknown> = {};
  for (const { name, kind } of columns[table]) {
    const value = row[name] ?? null;
    if (kind === 'boolean') record[name] = Boolean(value);
    else record[name] = kind === 'json' && value !== null ? JSON.parse(String(value)) : value;
  }
  return record as RecordOf<Name>;
}
