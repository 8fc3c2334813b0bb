import type { CsvTable } from '../../domain/csv/csvTable';
import { createCandidateFilter, type ExistingEntry } from '../../domain/csv/deduplicate';
import type { FileError } from '../../domain/csv/importErrors';
import { planImport, type ImportPlan } from '../../domain/csv/importPlan';
import type { FallbackNames } from '../../domain/csv/names';
import type { ParsedEntry } from '../../domain/csv/parsedEntries';
import { parseTimeFile, type ParseOptions, type ParseResult } from '../../domain/csv/parseTimeFile';
import { scaleProgress, type OnProgress } from '../../domain/csv/progress';
import { readSettings } from '../settings';
import type { Reader } from '../store/reader';

export interface ImportOptions extends ParseOptions {
  fallbackNames: FallbackNames;
}

export interface ImportPreview {
  table: CsvTable;
  options: ImportOptions;
  parsed: ParseResult;
  plan: ImportPlan;
}

const PAGE_SIZE = 1000;

/** Scans all entries, because an edit can move an imported entry to any date, but retains only the candidates. */
async function readDuplicateCandidates(
  reader: Reader,
  entries: readonly ParsedEntry[],
): Promise<ExistingEntry[]> {
  const isCandidate = createCandidateFilter(entries);
  const candidates: ExistingEntry[] = [];
  let lastRowId: number | undefined = 0;
  while (lastRowId !== undefined) {
    const page: (ExistingEntry & { rowId: number })[] = await reader.rows(
      `select entries.rowid as rowId, startedAt, endedAt, importKey, projects.name as project, clients.name as client
       from entries cross join projects on projects.id = projectId cross join clients on clients.id = clientId
       where entries.rowid > ? order by entries.rowid limit ${PAGE_SIZE}`,
      [lastRowId],
    );
    candidates.push(...page.filter(isCandidate));
    lastRowId = page[PAGE_SIZE - 1]?.rowId;
  }
  return candidates;
}

export async function readImportPlan(
  reader: Reader,
  entries: readonly ParsedEntry[],
  fallbackNames: FallbackNames,
  onProgress?: OnProgress,
): Promise<ImportPlan> {
  const existing = {
    reportingCurrency: (await readSettings(reader)).reportingCurrency,
    clients: await reader.list('clients', 'order by createdAt'),
    projects: await reader.list('projects', `order by status <> 'active', createdAt`),
    entries: await readDuplicateCandidates(reader, entries),
  };
  return planImport(entries, existing, fallbackNames, onProgress);
}

export async function previewImport(
  reader: Reader,
  table: CsvTable,
  options: ImportOptions,
  onProgress?: OnProgress,
): Promise<ImportPreview | FileError> {
  const parsed = await parseTimeFile(table, options, scaleProgress(onProgress, 0, 0.75));
  if ('error' in parsed) return parsed;
  const plan = await readImportPlan(
    reader,
    parsed.entries,
    options.fallbackNames,
    scaleProgress(onProgress, 0.75, 0.95),
  );
  return { table, options, parsed, plan };
}
