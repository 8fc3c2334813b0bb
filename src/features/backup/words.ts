import type { BackupProblem } from '../../domain/backup/problems';
import { dateAt, type Instant } from '../../domain/time/calendar';
import type { Format } from '../../i18n/format';
import { t } from '../../i18n/text';
import type { Device } from '../../ui/Device';

/** The records that a user would count. */
export const countedTables = [
  'clients',
  'projects',
  'entries',
  'tasks',
  'revisions',
  'invoices',
  'payments',
] as const;

export function dateAndTime(instant: Instant, { format, locale }: Pick<Device, 'format' | 'locale'>): string {
  return t('backup.dateAndTime', {
    date: format.date(dateAt(instant, locale.zone)),
    time: format.time(instant),
  });
}

function causeText(problem: BackupProblem, format: Format): string {
  if (problem.cause === 'missingTable') return t('backup.causes.missingTable', { table: problem.table });
  if (problem.cause !== 'wrongRecord') return t(`backup.causes.${problem.cause}`);
  const { table, position, label, field } = problem;
  const place = { kind: t(`backup.kinds.${table}`), position: format.count(position) };
  return t('backup.causes.wrongRecord', {
    record: label ? t('backup.namedRecord', { ...place, label }) : t('backup.record', place),
    problem: t(`backup.problems.${problem.problem}`, { field }),
  });
}

export function refusalText(problem: BackupProblem, format: Format): string {
  return t('backup.refused', { cause: causeText(problem, format) });
}
