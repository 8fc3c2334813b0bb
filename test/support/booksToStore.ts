import { setPeriodWaived } from '../../src/data/billing/periods';
import { saveDraft } from '../../src/data/invoices/issuing';
import { voidInvoice } from '../../src/data/invoices/withdrawing';
import { saveSettings } from '../../src/data/settings';
import { bookkeeping } from './bookkeeping';
import { booksWith } from './books';
import { aClient, anEntry, aProject, aRevision, at, aTask, HOUR } from './records';

const ONE_PIXEL =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGPgzo4GAAFWANJiHe0mAAAAAElFTkSuQmCC';

/** Small books with a record in every table, and each billing model, invoice status and kind of payment. */
export async function booksToStore(file?: string) {
  const [june, july] = [at('2026-06-10T08:00'), at('2026-07-10T08:00')];
  const books = await booksWith(
    {
      logos: [{ id: 'logo', mimeType: 'image/png', base64: ONE_PIXEL }],
      clients: [
        aClient(),
        aClient({ id: 'mare', name: 'Estúdio Maré', country: 'BR', notes: 'Ателье\n工房 🎨' }),
      ],
      platforms: [{ id: 'market', name: 'Marketplace', defaultCommissionPct: '20', removed: false }],
      projects: [
        aProject({
          hourlyRates: [
            { from: 0, rate: 8000 },
            { from: at('2026-07-01T00:00'), rate: 9500 },
          ],
        }),
        aProject({ id: 'admin', name: 'Admin pages', parentId: 'project', settledThrough: '2026-06-30' }),
        aProject({
          id: 'robot',
          name: 'Robot character',
          clientId: 'mare',
          billingModel: 'fixed',
          price: 60_000,
          platformId: 'market',
          commissionPct: '20',
        }),
        aProject({
          id: 'inbox',
          name: 'Inbox and calendar',
          clientId: 'mare',
          billingModel: 'retainer',
          currency: 'EUR',
          startDate: '2026-10-06',
          billingDay: 6,
          monthlyFees: [{ from: '2026-10-06', fee: 50_000 }],
        }),
      ],
      tasks: [aTask({ id: 'review' })],
      entries: [
        anEntry({ startedAt: june, endedAt: june + 10 * HOUR, taskId: 'review', note: 'Said "yes" to v2' }),
        anEntry({ startedAt: july, endedAt: july + 10 * HOUR }),
        anEntry({ billable: false }),
        anEntry({
          projectId: 'admin',
          startedAt: june,
          settled: true,
          importId: 'import',
          importKey: 'row-1',
        }),
        anEntry({ projectId: 'admin' }),
        anEntry({ projectId: 'robot', startedAt: at('2027-01-07T14:00'), endedAt: null }),
      ],
      revisions: [aRevision({ projectId: 'robot' }), aRevision({ projectId: 'robot', status: 'requested' })],
      manualRates: [{ id: 'rupee', base: 'USD', quote: 'LKR', rate: '302', date: '2026-01-01' }],
      imports: [
        {
          id: 'import',
          fileName: 'time.csv',
          importedAt: july,
          entryCount: 1,
          made: { clients: [], projects: ['admin'], tasks: [] },
          settled: [{ projectId: 'admin', through: '2026-06-30' }],
        },
      ],
    },
    file,
  );
  await saveSettings(books, { logoId: 'logo', nextSeq: 7 });
  const of = (projectId: string) => bookkeeping(books, { projectId });

  const taxed = await of('project').issue({ taxes: [{ name: 'VAT', percent: '19' }], timesheet: true });
  await of('project').pay(119_000, { invoiceId: taxed });

  await voidInvoice(books, await of('robot').issue(), '2027-01-07');
  const half = await of('robot').issue({ slice: { kind: 'percent', percent: '50' } });
  await of('robot').pay(10_570_000, { kind: 'final', currency: 'LKR', settles: 35_000, invoiceId: half });
  await of('robot').pay(3000, { kind: 'tip' });

  await setPeriodWaived(books, 'inbox', '2026-10-06', true);
  const periods = await of('inbox').issue();
  const deposit = await of('inbox').pay(100_000, { kind: 'deposit', invoiceId: periods });
  await of('inbox').pay(10_000, { kind: 'refund', refundOf: deposit });
  await of('inbox').pay(20_000, { kind: 'writeOff', invoiceId: periods });

  await saveDraft(books, await of('admin').order());
  return books;
}
