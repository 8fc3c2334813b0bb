import fc from 'fast-check';
import Papa from 'papaparse';
import { booksWith } from '../../../test/support/books';
import { aClient, anEntry, anInvoice, aPayment, aProject, aTask, at } from '../../../test/support/records';
import { testServices } from '../../../test/support/services';
import { importText } from '../../../test/support/timeImports';
import { normalizeName } from '../../domain/csv/names';
import type { Entry } from '../../domain/records/work';
import type { Books } from '../store/books';
import { ALL_TIME, exportCsv } from './exportCsv';

const services = testServices();
const parentRecords = { clients: [aClient({ name: 'Ateliê Ipê' })], projects: [aProject()] };

async function exportText(books: Books, request = {}) {
  const defaults = {
    kind: 'time',
    range: ALL_TIME,
    zone: 'UTC',
    today: '2027-01-07',
    decimalSeparator: '.',
  } as const;
  return services.files.read(await exportCsv(books, services.files, { ...defaults, ...request }));
}

const getDataLines = (text: string) => text.split('\r\n').slice(1, -1);

async function exportEntries(entries: Entry[], request = {}) {
  return exportText(await booksWith({ ...parentRecords, entries }), request);
}

test('the file starts with a byte-order mark', async () => {
  expect(await exportEntries([anEntry()])).toMatch(/^\uFEFFStart date,/);
});

test('times are local to the requested zone', async () => {
  const entry = anEntry({ startedAt: at('2026-12-31T23:30'), endedAt: at('2027-01-01T00:50:05'), note: '' });

  expect(getDataLines(await exportEntries([entry], { zone: 'Europe/Berlin' }))).toEqual([
    '2027-01-01,00:30:00,2027-01-01,01:50:05,1:20:05,1.3347,Ateliê Ipê,Booking API,,,,Yes,40.00,USD,,UTC+01:00',
  ]);
});

test('the range selects entries by their local start date', async () => {
  const entries = [
    anEntry({ startedAt: at('2026-12-31T22:30') }),
    anEntry({ startedAt: at('2026-12-31T23:30') }),
  ];
  const request = { zone: 'Europe/Berlin', range: { first: '2027-01-01', last: '2027-01-31' } };

  expect(getDataLines(await exportEntries(entries, request))).toEqual([
    expect.stringMatching(/^2027-01-01,00:30/),
  ]);
});

test('an entry that was settled elsewhere is marked so, and has no rate', async () => {
  expect(await exportEntries([anEntry({ settled: true })])).toContain(',Yes,,USD,Settled elsewhere,');
});

test('running timers are excluded', async () => {
  expect(getDataLines(await exportEntries([anEntry({ endedAt: null })]))).toEqual([]);
});

test('a note that looks like a formula is escaped', async () => {
  expect(await exportEntries([anEntry({ note: '=1+1' })])).toContain(",'=1+1,");
});

test('pagination writes each of many entries with the same start once', async () => {
  const entries = Array.from({ length: 4100 }, (_, index) => anEntry({ note: `n${index}` }));
  const text = await exportEntries(entries);

  const { data } = Papa.parse<{ Note: string }>(text, { header: true, skipEmptyLines: true });
  expect(data.map(({ Note }) => Note)).toEqual(entries.map(({ note }) => note));
});

describe('payments', () => {
  async function exportPayments() {
    const euros = { currency: 'EUR', receivedOn: '2027-01-04' };
    const books = await booksWith({
      ...parentRecords,
      manualRates: [{ id: 'rate', base: 'EUR', quote: 'USD', rate: '1.25', date: '2027-01-02' }],
      invoices: [anInvoice({ id: 'invoice', number: 'A-1' })],
      allocations: [
        { id: 'share', projectId: 'project', paymentId: 'first', invoiceId: 'invoice', amount: 1 },
      ],
      payments: [
        aPayment({ ...euros, id: 'first', amount: 11_900, tax: 1900, commission: 2000 }),
        aPayment({
          ...euros,
          kind: 'refund',
          refundOf: 'first',
          amount: 1190,
          tax: 190,
          commission: 200,
          note: '-10%',
        }),
        aPayment({ kind: 'tip', amount: 500 }),
        aPayment({ currency: 'TND', amount: 12_345 }),
        aPayment({ kind: 'writeOff' }),
      ],
    });

    return getDataLines(await exportText(books, { kind: 'payments', decimalSeparator: ',' }));
  }

  test('a receipt has its amounts and its converted net', async () => {
    expect((await exportPayments())[0]).toBe(
      '2027-01-04;Ateliê Ipê;Booking API;;Partial;A-1;EUR;119,00;19,00;20,00;80,00;USD;100,00;1,25;2027-01-02;',
    );
  });

  test('a refund has negative amounts', async () => {
    expect((await exportPayments())[1]).toBe(
      "2027-01-04;Ateliê Ipê;Booking API;;Refund;A-1;EUR;-11,90;-1,90;-2,00;-8,00;USD;-10,00;1,25;2027-01-02;'-10%",
    );
  });

  test('a payment in the reporting currency has the rate 1', async () => {
    expect((await exportPayments())[2]).toBe(
      '2027-01-07;Ateliê Ipê;Booking API;;Tip;;USD;5,00;0,00;0,00;5,00;USD;5,00;1;;',
    );
  });

  test('a payment without a rate has no converted net', async () => {
    expect((await exportPayments())[3]).toBe(
      '2027-01-07;Ateliê Ipê;Booking API;;Partial;;TND;12,345;0,000;0,000;12,345;USD;;Rate missing;;',
    );
  });

  test('a write-off has no row', async () => {
    expect(await exportPayments()).toHaveLength(4);
  });
});

describe('invoices', () => {
  async function exportInvoices() {
    const books = await booksWith({
      ...parentRecords,
      invoices: [
        anInvoice({ number: 'A-0', issueDate: '2026-12-31' }),
        anInvoice({ id: 'invoice', number: 'A-1', total: 11_900 }),
        anInvoice({ number: 'A-2', status: 'void' }),
        anInvoice({ status: 'draft' }),
      ],
      payments: [aPayment({ id: 'part', amount: 5000 })],
      allocations: [
        { id: 'share', projectId: 'project', paymentId: 'part', invoiceId: 'invoice', amount: 5000 },
      ],
    });

    return getDataLines(
      await exportText(books, { kind: 'invoices', range: { ...ALL_TIME, first: '2027-01-01' } }),
    );
  }

  test('an issued invoice has its balance', async () => {
    expect((await exportInvoices())[0]).toBe(
      'A-1,2027-01-07,2027-01-21,Ateliê Ipê,Booking API,Part paid,USD,100.00,19.00,119.00,50.00,0.00,69.00',
    );
  });

  test('a void invoice has no amounts', async () => {
    expect((await exportInvoices())[1]).toBe(
      'A-2,2027-01-07,2027-01-21,Ateliê Ipê,Booking API,Void,USD,,,,,,',
    );
  });

  test('only the invoices issued within the range have rows', async () => {
    expect(await exportInvoices()).toHaveLength(2);
  });
});

describe('export followed by import', () => {
  const specialCharacter = fc.constantFrom(...`=+-@'",;| \\é名🙂`, ', "');
  const createTextArbitrary = (...extraUnits: string[]) =>
    fc
      .string({
        unit: fc.oneof(specialCharacter, fc.constantFrom('a', '1', 'Total', ...extraUnits)),
        maxLength: 5,
      })
      .map((text) => text.trim());
  const namePair = fc.uniqueArray(createTextArbitrary().filter(Boolean), {
    minLength: 2,
    maxLength: 2,
    selector: normalizeName,
  });
  const entry = fc
    .record({
      projectIndex: fc.nat(3),
      taskIndex: fc.option(fc.nat(1)),
      note: createTextArbitrary('\n', '\t'),
      billable: fc.boolean(),
      // Half of the entries start near the end of DST in Europe.
      offsetSeconds: fc.oneof(
        fc.nat(12).map((quarterHours) => quarterHours * 900),
        fc.integer({ min: -1e8, max: 1e7 }),
      ),
      seconds: fc.oneof(fc.constantFrom(900, 86_400), fc.integer({ min: 1, max: 86_400 })),
    })
    .map(({ projectIndex, taskIndex, note, billable, offsetSeconds, seconds }) => {
      const startedAt = at('2026-10-24T23:30') + offsetSeconds * 1000;
      const taskId = taskIndex === null ? null : `t${projectIndex}${taskIndex}`;
      return anEntry({
        projectId: `p${projectIndex}`,
        taskId,
        note,
        billable,
        startedAt,
        endedAt: startedAt + seconds * 1000,
      });
    });
  const projectIndexes = [0, 1, 2, 3];
  const records = fc
    .tuple(namePair, namePair, namePair, fc.array(entry, { minLength: 1, maxLength: 12 }))
    .map(([clientNames, projectNames, taskTitles, entries]) => ({
      clients: clientNames.map((name, index) => aClient({ id: `c${index}`, name })),
      projects: projectIndexes.map((index) =>
        aProject({ id: `p${index}`, clientId: `c${Math.floor(index / 2)}`, name: projectNames[index % 2] }),
      ),
      tasks: projectIndexes.flatMap((projectIndex) =>
        taskTitles.map((title, index) =>
          aTask({ id: `t${projectIndex}${index}`, projectId: `p${projectIndex}`, title }),
        ),
      ),
      entries,
    }));
  const zone = fc.constantFrom('UTC', 'Europe/Berlin', 'America/St_Johns', 'Asia/Kathmandu');
  const request = fc.record({ zone, decimalSeparator: fc.constantFrom('.', ',') });
  const scenario = fc.record({ records, request, importZone: zone });

  const readEntries = (books: Books) =>
    books.rows(
      `select clients.name as client, projects.name as project, title, note, startedAt, endedAt, billable
       from entries join projects on projects.id = entries.projectId join clients on clients.id = clientId
       left join tasks on tasks.id = taskId order by 1, 2, 3, 4, 5, 6, 7`,
    );

  test('reproduces the entries in an empty database', async () => {
    await fc.assert(
      fc.asyncProperty(scenario, async ({ records, request, importZone }) => {
        const source = await booksWith(records);
        const target = await booksWith();

        await importText(target, await exportText(source, request), { zone: importZone, services });

        expect(await readEntries(target)).toEqual(await readEntries(source));
      }),
      { numRuns: 60 },
    );
  });

  test('adds nothing to the source database', async () => {
    await fc.assert(
      fc.asyncProperty(scenario, async ({ records, request, importZone }) => {
        const books = await booksWith(records);

        expect(
          await importText(books, await exportText(books, request), { zone: importZone, services }),
        ).toBeNull();
      }),
      { numRuns: 30 },
    );
  });
});
