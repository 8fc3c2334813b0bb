import type { ProjectStart } from '../../../data/projects/projectStart';
import type { Decimal, Minor } from '../../../domain/money/exact';
import { chargeOf, withCharge, withStatus } from '../../../domain/projects/terms';
import type { Project } from '../../../domain/records/project';
import type { PlainDate } from '../../../domain/time/calendar';
import type { EditForm } from '../../../ui/form/useEditForm';

export interface ProjectValues extends Omit<Project, 'commissionPct'> {
  commissionPct: Decimal | null;
  charge: Minor | null;
  chargeFrom: 'today' | 'date' | 'always';
  chargeDate: PlainDate;
  statusOn: PlainDate;
}

export function getInitialValues(project: Project, today: PlainDate): ProjectValues {
  const commissionPct = Number(project.commissionPct) > 0 ? project.commissionPct : null;
  // An import without rates leaves a rate of 0, and the first real rate must cover the earlier time.
  const hasOnlyZeroRates =
    project.billingModel === 'hourly' && project.hourlyRates.every(({ rate }) => rate === 0);
  return {
    ...project,
    commissionPct,
    charge: chargeOf(project),
    chargeFrom: hasOnlyZeroRates ? 'always' : 'today',
    chargeDate: today,
    statusOn: today,
  };
}

/** A new rate or fee on the same terms could reprice earlier work, so the form asks from when it holds. */
export function asksFromWhen(
  { project, history }: ProjectStart,
  values: ProjectValues,
  today: PlainDate,
): boolean {
  const sameTerms =
    project.id !== '' && values.billingModel === project.billingModel && values.currency === project.currency;
  const hasHistory = { fixed: false, hourly: history.hasEntries, retainer: project.startDate < today }[
    project.billingModel
  ];
  return sameTerms && hasHistory && values.charge !== null && values.charge !== chargeOf(project);
}

export function projectFrom(
  start: ProjectStart,
  values: ProjectValues,
  today: PlainDate,
  zone: string,
): Project {
  const { project: before } = start;
  const { charge, chargeFrom, chargeDate, statusOn, ...fields } = values;
  let project: Project = { ...fields, commissionPct: fields.commissionPct ?? '0' };
  if (
    charge !== chargeOf(before) ||
    project.billingModel !== before.billingModel ||
    project.currency !== before.currency
  ) {
    const from = asksFromWhen(start, values, today)
      ? { today, date: chargeDate, always: null }[chargeFrom]
      : null;
    project = withCharge(project, charge ?? 0, from, zone);
  }
  return project.status === before.status ? project : withStatus(project, project.status, statusOn);
}

export interface ProjectFieldsProps {
  form: EditForm<ProjectValues>;
  start: ProjectStart;
}
