import { createImportRecords, type ImportRecords } from '../../domain/csv/importRecords';
import type { FallbackNames } from '../../domain/csv/names';
import type { ParsedEntry } from '../../domain/csv/parsedEntries';
import { scaleProgress, type OnProgress } from '../../domain/csv/progress';
import { findLatestDate } from '../../domain/csv/settledDate';
import { MAX_LINE_LENGTH } from '../../domain/records/fields';
import type { Project } from '../../domain/records/project';
import type { TimeImport } from '../../domain/records/timeImport';
import { dateAt, type PlainDate } from '../../domain/time/calendar';
import type { Services } from '../../services/services';
import { keepSafetyCopy } from '../backup/safetyCopy';
import type { Books } from '../store/books';
import type { Reader } from '../store/reader';
import { newId, type Transaction } from '../store/transaction';
import { insertEntries } from './insertEntries';
import { readImportPlan } from './previewImport';
import { readSettledDates, type SettledDateQuery } from './settledDates';

interface ImportRequest {
  fileName: string;
  entries: readonly ParsedEntry[];
  fallbackNames: FallbackNames;
  /** Entries up to and including this date are marked as settled elsewhere. */
  settledThrough: PlainDate | null;
}

/** Advances `settledThrough` on existing projects. Returns the date that this import gives to each. */
async function settleExistingProjects(
  transaction: Transaction,
  query: SettledDateQuery,
): Promise<TimeImport['settled']> {
  const settled: TimeImport['settled'] = [];
  for (const { project, through } of await readSettledDates(transaction, query)) {
    if (!through) continue;
    settled.push({ projectId: project.id, through });
    transaction.update('projects', project.id, {
      settledThrough: findLatestDate([project.settledThrough, through]),
    });
  }
  return settled;
}

/**
 * Returns the IDs that an undo may delete: the new records, and the records of earlier imports that this one
 * reuses. A shared record is thereby deleted by whichever import is undone last.
 */
async function readOwnedIds(
  reader: Reader,
  records: ImportRecords,
  existingProjects: Project[],
): Promise<TimeImport['made']> {
  const earlierImports = await reader.list('imports');
  const referencedIds = new Set([
    ...existingProjects.flatMap(({ id, clientId }) => [id, clientId]),
    ...records.referencedTaskIds,
  ]);
  const collectIds = (table: keyof TimeImport['made']): string[] => [
    ...records[table].map(({ id }) => id),
    ...new Set(earlierImports.flatMap(({ made }) => made[table]).filter((id) => referencedIds.has(id))),
  ];
  return { clients: collectIds('clients'), projects: collectIds('projects'), tasks: collectIds('tasks') };
}

/** Inserts the new entries in one transaction. Resolves with null if all of `entries` are duplicates. */
export async function importTime(
  books: Books,
  services: Pick<Services, 'files' | 'clock' | 'locale'>,
  { fileName, entries, fallbackNames, settledThrough }: ImportRequest,
  onProgress?: OnProgress,
): Promise<TimeImport | null> {
  await keepSafetyCopy(books, services, 'import');
  const now = services.clock.now();
  const { zone } = services.locale.current();
  const today = dateAt(now, zone);

  return books.write(async (transaction) => {
    // The plan is recomputed because the database may have changed since the preview.
    const plan = await readImportPlan(
      transaction,
      entries,
      fallbackNames,
      scaleProgress(onProgress, 0.05, 0.25),
    );
    if (plan.projects.length === 0) return null;
    const importId = newId();
    const records = createImportRecords(plan, {
      importId,
      now,
      today,
      settledThrough,
      existingTasks: await transaction.list('tasks'),
      existingProjectCount: await transaction.count('projects'),
      newId,
    });

    const existingProjects = plan.projects.flatMap(({ existingProject }) => existingProject ?? []);
    const projectIds = existingProjects.map(({ id }) => id);
    const settled = await settleExistingProjects(transaction, {
      projectIds,
      requestedDate: settledThrough,
      today,
      zone,
    });
    if (settledThrough) {
      for (const { id } of records.projects) settled.push({ projectId: id, through: settledThrough });
    }

    const timeImport = {
      id: importId,
      fileName: fileName.slice(0, MAX_LINE_LENGTH),
      importedAt: now,
      entryCount: plan.totals.entryCount,
      made: await readOwnedIds(transaction, records, existingProjects),
      settled,
    };
    transaction.insert('imports', timeImport);
    transaction.insertAll('clients', records.clients);
    transaction.insertAll('projects', records.projects);
    transaction.insertAll('tasks', records.tasks);
    const onInsertProgress = scaleProgress(onProgress, 0.3, 0.8);
    for (const [index, createBatch] of records.entryBatches.entries()) {
      insertEntries(transaction, createBatch());
      await onInsertProgress((index + 1) / records.entryBatches.length);
    }
    return timeImport;
  });
}
