import { findLatestDate, limitSettledDate } from '../../domain/csv/settledDate';
import type { Minor } from '../../domain/money/exact';
import { owedOn } from '../../domain/payments/ledger';
import type { Project } from '../../domain/records/project';
import { dateAt, type PlainDate } from '../../domain/time/calendar';
import { readBilledProjects } from '../billing/billedProjects';
import { readLedgerOf } from '../billing/ledgers';
import type { Reader } from '../store/reader';

export interface SettledDateQuery {
  projectIds: string[];
  requestedDate: PlainDate | null;
  today: PlainDate;
  zone: string;
}

interface SettledDate {
  project: Project;
  through: PlainDate | null;
  isLimited: boolean;
  /** The recorded payments that would no longer count as paid, in the project's currency. */
  reclassifiedAmount: Minor;
}

/** Applies `limitSettledDate` to each existing project in `projectIds`. */
export async function readSettledDates(
  reader: Reader,
  { projectIds, requestedDate, today, zone }: SettledDateQuery,
): Promise<SettledDate[]> {
  if (!requestedDate || projectIds.length === 0) return [];
  const idSet = new Set(projectIds);
  const billedProjects = (await readBilledProjects(reader, today)).filter(({ project }) =>
    idSet.has(project.id),
  );
  return Promise.all(
    billedProjects.map(async (billed) => {
      const { project } = billed;
      const ledger = await readLedgerOf(reader, billed);
      const [firstUnsettled] = await reader.list(
        'entries',
        'where projectId = ? and settled = 0 and billable = 1 order by startedAt limit 1',
        [project.id],
      );
      const firstUnsettledDate = firstUnsettled ? dateAt(firstUnsettled.startedAt, zone) : null;
      const through = limitSettledDate(requestedDate, { project, ledger, firstUnsettledDate });
      const settledThrough = findLatestDate([through, project.settledThrough]);
      const reclassifiedAmount = owedOn({ ...ledger, settledThrough }) - owedOn(ledger);
      return { project, through, isLimited: through !== requestedDate, reclassifiedAmount };
    }),
  );
}
