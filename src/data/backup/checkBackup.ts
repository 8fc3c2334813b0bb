import * as v from 'valibot';
import { consistencyRules, type Rule } from '../../domain/backup/consistency';
import type { BackedUpTable, Backup, Contents, OnStep } from '../../domain/backup/format';
import { parseBackup, type UncheckedContents } from '../../domain/backup/parseBackup';
import { wrongRecord } from '../../domain/backup/problems';
import { tables } from '../../domain/records/tables';
import { inSteps, stage } from './inSteps';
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
  onStep: OnStep,
  rulesFor: (table: BackedUpTable) => Rule<never>[],
): Promise<void> {
  return inSteps(contents, onStep, (table) => {
    const rules = rulesFor(table) as Rule<unknown>[];
    return (chunk, offset) =>
      chunk.forEach((record, index) => {
        for (const rule of rules) {
          const flaw = rule(record);
          if (flaw) throw wrongRecord(table, offset + index, record, flaw);
        }
      });
  });
}

/** The backup in a file's text, fit to be restored. Otherwise it rejects with `BadBackup`, at the first fault. */
export async function checkBackup(text: string, onStep?: OnStep): Promise<Backup> {
  const { savedAt, tables: unchecked } = parseBackup(text);
  await enforce(unchecked, stage(onStep, 0, 0.7), (table) => [shapeRule(table)]);

  const contents = unchecked as Contents;
  await enforce(contents, stage(onStep, 0.7, 0.9), (table) => [
    ...uniquenessRules(table),
    ...referenceRules(table, contents),
  ]);
  const consistency = consistencyRules(contents);
  await enforce(contents, stage(onStep, 0.9, 1), (table) => consistency[table] ?? []);
  return { savedAt, tables: contents };
}
