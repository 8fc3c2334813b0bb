import * as v from 'valibot';
import { consistencyRules, type Rule } from '../../domain/backup/consistency';
import type { BackedUpTable, Backup, Contents } from '../../domain/backup/format';
import { tableByTable } from '../../domain/backup/tableByTable';
import { scaleProgress, type OnProgress } from '../../domain/csv/progress';
import { parseBackup, type UncheckedContents } from '../../domain/backup/parseBackup';
import { wrongRecord } from '../../domain/backup/problems';
import { tables } from '../../domain/records/tables';
import { referenceRules, uniquenessRules } from './keyRules';

function shapeRule(table: BackedUpTable): Rule<unknown> {
  return (record) => {
    const { issues } = v.safeParse(tables[table], record, { abortEarly: true });
    if (!issues) return null;
    const field = v.getDotPath(issues[0]);
    return field ? { problem: 'badField', field } : { problem: 'notARecord', field: '' };
  };
}

function enforce(
  contents: UncheckedContents,
  onProgress: OnProgress,
  rulesFor: (table: BackedUpTable) => Rule<never>[],
): Promise<void> {
  return tableByTable(contents, onProgress, (table) => {
    const rules = rulesFor(table) as Rule<unknown>[];
    let position = 0;
    return (some) =>
      some.forEach((record) => {
        position++;
        for (const rule of rules) {
          const flaw = rule(record);
          if (flaw) throw wrongRecord(table, position, record, flaw);
        }
      });
  });
}

/** The backup in a file's text, fit to be restored. Otherwise it rejects with `BadBackup`, at the first fault. */
export async function checkBackup(text: string, onProgress?: OnProgress): Promise<Backup> {
  const { savedAt, tables: unchecked } = parseBackup(text);
  await enforce(unchecked, scaleProgress(onProgress, 0, 0.7), (table) => [shapeRule(table)]);

  const contents = unchecked as Contents;
  await enforce(contents, scaleProgress(onProgress, 0.7, 0.9), (table) => [
    ...uniquenessRules(table),
    ...referenceRules(table, contents),
  ]);
  const consistency = consistencyRules(contents);
  await enforce(contents, scaleProgress(onProgress, 0.9, 1), (table) => consistency[table] ?? []);
  return { savedAt, tables: contents };
}
