import type { RevisionTally } from '../../domain/projects/revisionTally';
import { projectStatuses, type Project } from '../../domain/records/project';
import { daysBetween, type PlainDate } from '../../domain/time/calendar';
import { t } from '../../i18n/text';
import type { Device } from '../../ui/Device';

export const statusOptions = projectStatuses.map((value) => ({
  value,
  label: t(`projects.statuses.${value}`),
}));

export function deadlineText(deadline: PlainDate, { today, format }: Device): string {
  const count = daysBetween(today, deadline);
  if (count === 0) return t('projects.deadline.today');
  if (count < 0) return t('projects.deadline.late', { count: -count });
  return count <= 14
    ? t('projects.deadline.in', { count })
    : t('projects.deadline.on', { date: format.date(deadline) });
}

/** Such as "2 of 3 included". */
export function scopeText(
  { includedRevisions: included }: Project,
  { count, charged }: Omit<RevisionTally, 'pending'>,
): string {
  if (!included) return t('projects.revisions.charged', { count: charged });
  return count <= included
    ? t('projects.revisions.included', { used: count, included })
    : t('projects.revisions.beyond', { included, extra: count - included });
}
