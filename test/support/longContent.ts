import { sampleBooks } from '../../dev/sample/sampleBooks';
import type { Books } from '../../src/data/store/books';
import { testLocale } from './books';
import { aClient, anEntry, aProject, aRevision, at } from './records';

/** Returns a 60-character name that starts with `prefix`. */
export const makeLongName = (prefix: string) =>
  `${prefix} of the northern harbour district and its seven island ferries`.slice(0, 60);

/** Writes the sample books plus records with id `long`, which have 60-character names and nine-digit amounts. */
export async function seedLongContent(books: Books) {
  const sample = sampleBooks(at('2027-01-07T15:00'), testLocale);
  const note = `${makeLongName('Notes')}. `.repeat(8);
  const client = aClient({
    id: 'long',
    name: makeLongName('Council'),
    company: makeLongName('Company'),
    email: 'accounts.payable.department@northern-harbour-district.example',
    defaultCurrency: 'IDR',
    defaultTaxes: [{ name: 'Value added tax', percent: '11.125' }],
    notes: note,
  });
  const project = aProject({
    id: 'long',
    clientId: 'long',
    name: makeLongName('Signage'),
    currency: 'IDR',
    hourlyRates: [{ from: 0, rate: 1_234_567_800 }],
    platformId: 'long',
    commissionPct: '12.5',
    workSource: makeLongName('Friends'),
    budget: 20_000_000_000,
    deadline: '2027-01-09',
  });
  const job = sample.addJob(project, client, [makeLongName('Surveys'), makeLongName('Drawings')]);
  const logWork = (date: string) =>
    sample.log(job, {
      date,
      startedAt: at(`${date}T01:00`),
      seconds: 36_000,
      task: job.tasks[0],
      note,
      billable: true,
    });

  logWork('2026-12-01');
  // Overrides the ID generator, so that the invoice's ID is `long`.
  const { newId } = sample;
  sample.newId = () => 'long';
  sample.invoice(job, '2026-12-02', { timesheet: true, note });
  sample.newId = newId;
  sample.pay(job, { kind: 'partial', amount: 10_000_000_000, receivedOn: '2027-01-05', invoiceId: 'long' });
  logWork('2027-01-07');
  sample.records.clients.push(client);
  sample.records.platforms.push({
    id: 'long',
    name: makeLongName('Markets'),
    defaultCommissionPct: '12.5',
    removed: false,
  });
  sample.records.revisions.push(
    aRevision({
      projectId: 'long',
      title: makeLongName('New maps'),
      status: 'requested',
      extraCharge: 12_345_678_900,
    }),
  );
  sample.records.entries.push(
    anEntry({ id: 'running', projectId: 'long', startedAt: at('2027-01-06T12:00'), endedAt: null, note }),
  );
  await sample.saveTo(books);
}
