import { rateBands } from '../../domain/billing/datedRates';
import {
  addBalances,
  figuresOf,
  type Balance,
  type BillingFacts,
  type Figures,
} from '../../domain/billing/figures';
import { chunksOf, groupBy } from '../../domain/collections';
import type { Project } from '../../domain/records/project';
import { Refusal } from '../../domain/refusal';
import type { PlainDate } from '../../domain/time/calendar';
import { toRecord, type SqlValue } from '../store/columns';
import { UNBILLED_ENTRY } from '../store/indexes';
import type { Reader } from '../store/reader';

export interface BilledProject {
  project: Project;
  clientName: string;
  figures: Figures;
  /** With its sub-projects that were read too: one for each currency, its own first. */
  totals: Balance[];
}

type Sums = Omit<BillingFacts, 'unbilledTime' | 'closedPeriods'> & {
  clientName: string;
  closedPeriods: string | null;
};

/** The same test as `purposeOf(...) === 'work'`, on a payment or on the one that it refunds. */
const paysForWork = (payment: string): string =>
  `${payment}.kind in ('deposit', 'partial', 'final') and (${payment}.receivedOn > coalesce(settledThrough, '')
     or exists (select 1 from allocations where paymentId = ${payment}.id))`;

const WITH_SUMS = `select projects.*,
  (select name from clients where id = clientId) as clientName,
  (select total(preTax + refundCredit) from invoices where projectId = projects.id and status = 'issued') as invoiced,
  (select total(slice) from invoices where projectId = projects.id and status = 'issued') as invoicedOfPrice,
  (select total(extraCharge) from revisions
    where projectId = projects.id and status = 'done' and invoiceId is null) as unbilledRevisions,
  (select group_concat(startsOn) from closedPeriods where projectId = projects.id) as closedPeriods,
  (select total(credit) from payments where projectId = projects.id) as credited,
  (select total(case
      when refundOf is null then ${paysForWork('payments')}
      else -(select ${paysForWork('original')} from payments original where original.id = payments.refundOf)
    end * (settles - settlesTax)) from payments where projectId = projects.id) as paid
  from projects`;

/** Four values each, within SQLite's 999. */
const BANDS_PER_QUERY = 240;

async function readUnbilledTime(
  reader: Reader,
  projects: readonly Project[],
): Promise<Map<string, BillingFacts['unbilledTime']>> {
  const bands = projects.flatMap((project) =>
    rateBands(project).map(({ rate, start, end }) => [project.id, rate, start, end]),
  );
  const pages = await Promise.all(
    chunksOf(bands, BANDS_PER_QUERY).map((chunk) =>
      reader.rows<{ project: string; rate: number; seconds: number }>(
        `with bands (project, rate, since, until) as (values ${chunk.map(() => '(?, ?, ?, ?)').join()})
         select project, rate, (select total(endedAt - startedAt) / 1000 from entries
           where projectId = project and startedAt >= since and startedAt < until and ${UNBILLED_ENTRY}) as seconds
         from bands`,
        chunk.flat(),
      ),
    ),
  );
  return groupBy(pages.flat(), ({ project }) => project);
}

/** Projects with what they have billed and been paid. `clauses` picks and orders them. */
export async function readBilledProjects(
  reader: Reader,
  today: PlainDate,
  clauses = '',
  args: SqlValue[] = [],
): Promise<BilledProject[]> {
  const rows = await reader.rows<Record<string, SqlValue> & Sums>(`${WITH_SUMS} ${clauses}`, args);
  const read = rows.map((sums) => ({ sums, project: toRecord('projects', sums) }));
  const unbilledTime = await readUnbilledTime(
    reader,
    read.map(({ project }) => project),
  );

  const billed = read.map(({ project, sums }) => {
    const { clientName, invoiced, invoicedOfPrice, unbilledRevisions, credited, paid } = sums;
    const closedPeriods = new Set(sums.closedPeriods?.split(','));
    const facts = {
      invoiced,
      invoicedOfPrice,
      unbilledRevisions,
      credited,
      paid,
      closedPeriods,
      unbilledTime: unbilledTime.get(project.id) ?? [],
    };
    return { project, clientName, figures: figuresOf(project, facts, today) };
  });
  const byParent = groupBy(billed, ({ project }) => project.parentId);
  return billed.map((own) => ({
    ...own,
    totals: addBalances([own, ...(byParent.get(own.project.id) ?? [])].map(({ figures }) => figures)),
  }));
}

export async function readBilledProject(
  reader: Reader,
  projectId: string,
  today: PlainDate,
): Promise<BilledProject> {
  const [billed] = await readBilledProjects(reader, today, 'where id = ?', [projectId]);
  if (!billed) throw new Refusal('recordGone');
  return billed;
}
