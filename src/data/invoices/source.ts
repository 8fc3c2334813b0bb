import type { InvoiceSource } from '../../domain/invoicing/compose';
import type { UnbilledEntry } from '../../domain/invoicing/offers';
import type { Ledger } from '../../domain/payments/ledger';
import { getAvailableRefundCredit } from '../../domain/payments/refundCredit';
import type { Project } from '../../domain/records/project';
import type { PlainDate } from '../../domain/time/calendar';
import { createZoneConverter } from '../../domain/time/zoneConverter';
import { readBilledProject } from '../billing/billedProjects';
import { readLedgerOf } from '../billing/ledgers';
import { readPeriods } from '../billing/periods';
import { readSettings } from '../settings';
import { UNBILLED_ENTRY } from '../store/indexes';
import type { Reader } from '../store/reader';

async function readUnbilledEntries(reader: Reader, project: Project, zone: string): Promise<UnbilledEntry[]> {
  if (project.billingModel !== 'hourly') return [];
  const rows = await reader.rows<Omit<UnbilledEntry, 'date'>>(
    `select id, startedAt, (endedAt - startedAt) / 1000 as seconds, note,
       coalesce((select title from tasks where tasks.id = taskId), '') as task
     from entries indexed by entries_unbilled where projectId = ? and ${UNBILLED_ENTRY} order by startedAt`,
    [project.id],
  );
  const { toDate } = createZoneConverter(zone);
  return rows.map((row) => ({ ...row, date: toDate(row.startedAt) }));
}

export async function readTakenNumbers(reader: Reader): Promise<Set<string>> {
  const rows = await reader.rows<{ numberKey: string }>(
    'select numberKey from invoices where numberKey is not null',
  );
  return new Set(rows.map(({ numberKey }) => numberKey));
}

export async function readInvoiceSource(
  reader: Reader,
  projectId: string,
  today: PlainDate,
  zone: string,
): Promise<InvoiceSource & { ledger: Ledger }> {
  const billed = await readBilledProject(reader, projectId, today);
  const { project, figures } = billed;
  const [client, settings, takenNumbers, entries, revisions, periods, ledger] = await Promise.all([
    reader.get('clients', project.clientId),
    readSettings(reader),
    readTakenNumbers(reader),
    readUnbilledEntries(reader, project, zone),
    reader.list(
      'revisions',
      `where projectId = ? and status = 'done' and invoiceId is null and extraCharge > 0
       order by requestedOn, createdAt`,
      [projectId],
    ),
    readPeriods(reader, project, today),
    readLedgerOf(reader, billed),
  ]);
  return {
    project,
    client,
    settings,
    takenNumbers,
    entries,
    revisions,
    ledger,
    availableRefundCredit: getAvailableRefundCredit(ledger),
    periods: periods.filter(({ state }) => state === 'open'),
    priceLeft: project.billingModel === 'fixed' ? figures.unbilledWork : 0,
  };
}
