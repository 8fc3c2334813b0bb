import { isSettledElsewhere } from '../billing/settledElsewhere';
import { groupBy, sumOf } from '../collections';
import { scale, type Minor } from '../money/exact';
import type { Project } from '../records/project';
import { fold } from '../search';
import { type PlainDate, type Instant, type Span } from '../time/calendar';
import { trackedSeconds, type Worked } from '../time/goal';
import { type ReportedPayment, type IncomeReport } from './incomeReport';

export const groupings = ['client', 'platform', 'workSource', 'project'] as const;
export type Grouping = (typeof groupings)[number];

/** A project with everything that it can be grouped by. */
export interface NamedProject extends Pick<
  Project,
  'id' | 'name' | 'color' | 'parentId' | 'clientId' | 'platformId' | 'workSource' | 'settledThrough'
> {
  clientName: string;
  platformName: string | null;
}

/** A project's time that lies wholly within a period. */
export interface ProjectTime {
  seconds: number;
  /** The part of it that was settled elsewhere. */
  settledSeconds: number;
}

/** Work that is not in that sum, since it may reach beyond the period. */
export interface EdgeWork extends Worked {
  projectId: string;
  settled: 0 | 1;
}

export interface PeriodWork {
  span: Span;
  income: IncomeReport;
  projects: (NamedProject & ProjectTime)[];
  edgeWork: EdgeWork[];
}

export interface GroupName {
  /** Both are empty for the projects that have no platform, or no work source. */
  key: string;
  name: string;
  /** Only a project has these. */
  clientName?: string;
  color?: number;
}

export interface Earnings {
  net: Minor;
  payments: number;
  seconds: number;
  rateMissing: boolean;
  /** Null when nothing was paid, hardly any time was tracked, or a missing rate would make it too low. */
  netPerHour: Minor | null;
}

export type Group = GroupName & Earnings;

/** Returns what names a project's group. A sub-project counts with its parent only when grouping by project. */
export function groupNamer(
  grouping: Grouping,
  projects: readonly NamedProject[],
): (project: NamedProject) => GroupName {
  if (grouping === 'client') return ({ clientId, clientName }) => ({ key: clientId, name: clientName });
  if (grouping === 'workSource')
    return ({ workSource }) => ({ key: fold(workSource), name: workSource.trim() });
  if (grouping === 'platform')
    return ({ platformId, platformName }) => ({ key: platformId ?? '', name: platformName ?? '' });
  const byId = new Map<string | null, NamedProject>(projects.map((project) => [project.id, project]));
  return (project) => {
    const { id, name, clientName, color } = byId.get(project.parentId) ?? project;
    return { key: id, name, clientName, color };
  };
}

/** One project's share of a period. The `rated` figures leave out imported history, and make net per hour. */
export interface ProjectShare extends Omit<Earnings, 'netPerHour'> {
  project: NamedProject;
  ratedNet: Minor;
  ratedPayments: number;
  ratedSeconds: number;
}

/** A refund is classified like the payment that it refunds. */
function isForImportedWork(payment: ReportedPayment, settledThrough: PlainDate | null): boolean {
  const { kind, receivedOn } = payment.refundedPayment ?? payment;
  return kind === 'importedWork' || isSettledElsewhere(receivedOn, settledThrough);
}

export function projectShares(
  { span, income, projects, edgeWork }: PeriodWork,
  now: Instant,
): ProjectShare[] {
  const paymentsOf = groupBy(income.counted, ({ payment }) => payment.projectId);
  const edgeWorkOf = groupBy(edgeWork, ({ projectId }) => projectId);
  const lackingRates = new Set(income.leftOut.flatMap(({ projectIds }) => projectIds));
  return projects.flatMap((project) => {
    const { id, settledThrough } = project;
    let { seconds, settledSeconds } = project;
    for (const work of edgeWorkOf.get(id) ?? []) {
      const within = trackedSeconds([work], span, now);
      seconds += within;
      if (work.settled) settledSeconds += within;
    }
    const paid = paymentsOf.get(id) ?? [];
    const rateMissing = lackingRates.has(id);
    if (seconds === 0 && paid.length === 0 && !rateMissing) return [];
    const rated = paid.filter(({ payment }) => !isForImportedWork(payment, settledThrough));
    return {
      project,
      net: sumOf(paid, ({ net }) => net),
      payments: paid.length,
      seconds,
      rateMissing,
      ratedNet: sumOf(rated, ({ net }) => net),
      ratedPayments: rated.length,
      ratedSeconds: seconds - settledSeconds,
    };
  });
}

const LEAST_RATED_SECONDS = 60;

export function earningsOf(shares: readonly ProjectShare[]): Earnings {
  const rateMissing = shares.some((share) => share.rateMissing);
  const ratedSeconds = sumOf(shares, (share) => share.ratedSeconds);
  const ratedNet = sumOf(shares, (share) => share.ratedNet);
  const known =
    !rateMissing && ratedSeconds >= LEAST_RATED_SECONDS && shares.some((share) => share.ratedPayments > 0);
  return {
    net: sumOf(shares, ({ net }) => net),
    payments: sumOf(shares, ({ payments }) => payments),
    seconds: sumOf(shares, ({ seconds }) => seconds),
    rateMissing,
    netPerHour: known ? scale(ratedNet, 3600, ratedSeconds) : null,
  };
}

/** The highest net first. */
export function groupsOf(
  shares: readonly ProjectShare[],
  nameOf: (project: NamedProject) => GroupName,
): Group[] {
  return [...groupBy(shares, ({ project }) => nameOf(project).key).values()]
    .map((same) => ({ ...nameOf((same[0] as ProjectShare).project), ...earningsOf(same) }))
    .sort((a, b) => b.net - a.net || b.seconds - a.seconds || (a.name < b.name ? -1 : 1));
}
