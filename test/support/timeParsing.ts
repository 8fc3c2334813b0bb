import type { ColumnMap } from '../../src/domain/csv/columns';
import { detectTable } from '../../src/domain/csv/csvTable';
import { planImport } from '../../src/domain/csv/importPlan';
import { parseTimeFile, type ParseOptions } from '../../src/domain/csv/parseTimeFile';
import { createFallbackNames } from '../../src/features/csv/importMessages';

type Overrides = Partial<Omit<ParseOptions, 'columns'>> & { columns?: Partial<ColumnMap> };

/** Resolves with the parse result or the file error. The default zone is UTC. */
export async function tryParseText(text: string, overrides: Overrides = {}) {
  const table = detectTable(text);
  if ('error' in table) return table;
  return parseTimeFile(table, {
    zone: 'UTC',
    ...overrides,
    columns: { ...table.columns, ...overrides.columns },
  });
}

export async function parseText(text: string, overrides?: Overrides) {
  const result = await tryParseText(text, overrides);
  if ('error' in result) throw new Error(`Unexpected file error: ${result.error}`);
  return result;
}

/** Resolves with flat entries whose `start` is a UTC time such as `2026-03-17T09:00`. */
export async function parseEntries(text: string, overrides?: Overrides) {
  const { entries } = await parseText(text, overrides);
  return entries.map(({ start, end, row: { client, project, task, note, billable } }) => ({
    start: new Date(start).toISOString().slice(0, 16),
    seconds: (end - start) / 1000,
    client,
    project,
    task,
    note,
    billable,
  }));
}

/** Plans an import into an empty database. A rejected file yields an empty plan. */
export async function planText(text: string, overrides?: Overrides) {
  const result = await tryParseText(text, overrides);
  const emptyDatabase = { clients: [], projects: [], entries: [], reportingCurrency: 'USD' };
  return planImport('error' in result ? [] : result.entries, emptyDatabase, createFallbackNames());
}
