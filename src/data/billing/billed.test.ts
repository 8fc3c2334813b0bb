import fc from 'fast-check';
import { bookkeeping } from '../../../test/support/bookkeeping';
import { booksWith, type Records } from '../../../test/support/books';
import { aClient, anEntry, aPayment, aProject, aRevision, at, HOUR } from '../../../test/support/records';
import { addBalances, budgetWarning } from '../../domain/billing/figures';
import { tallyOf } from '../../domain/projects/revisionTally';
import { withCharge, withStatus } from '../../domain/projects/terms';
import type { Project } from '../../domain/records/project';
import { readOverview } from '../projects/overview';
import { readClientProjects, readProjectList } from '../projects/projectList';
import { updateProject } from '../projects/projects';
import { deleteEntry } from '../time/entries';
import { readPeriodSeconds, setPeriodWaived } from './periods';

const TODAY = '2027-01-07';

async function open(project: Project, records: Records = {}, today = TODAY) {
  const books = await booksWith({ clients: [aClient()], projects: [project], ...records });
  return { books, ...bookkeeping(books, { today }) };
}
const billed = async (...start: Parameters<typeof open>) => (await (await open(...start)).figures()).billed;
const hourly = (rate: number) => aProject({ hourlyRates: [{ from: 0, rate }] });
const fixed = (price: number, fields?: Partial<Project>) =>
  aProject({ billingModel: 'fixed', price, ...fields });
const retainer = (fee: number, startDate: string, billingDay: number | null = null) =>
  withCharge(aProject({ billingModel: 'retainer', startDate, billingDay }), fee, null, 'UTC');
const hours = (count: number, from = '2027-01-05T08:00') =>
  anEntry({ startedAt: at(from), endedAt: at(from) + Math.round(count * HOUR) });

describe('hourly', () => {
  test('time is added up before it is priced', async () => {
    expect(await billed(hourly(9500), { entries: Array.from({ length: 60 }, () => hours(1 / 3)) })).toBe(
      190_000,
    );
  });

  test('seconds are billed and invoiced alike', async () => {
    const project = await open(hourly(4000), { entries: [hours(125 / 3600)] });
    expect((await project.figures()).billed).toBe(139);
    expect((await project.invoice(await project.issue())).total).toBe(139);
  });

  test('running, unbillable and settled time is not billed, nor is time on a fixed price', async () => {
    const entries = [anEntry({ endedAt: null }), anEntry({ billable: false }), anEntry({ settled: true })];
    expect(await billed(hourly(4000), { entries })).toBe(0);
    expect(await billed(fixed(30_000), { entries: [hours(5)] })).toBe(30_000);
  });

  test('an entry takes the rate in force when it started, unless the change is for all uninvoiced work', async () => {
    const entries = [hours(10, '2026-06-30T20:00'), hours(10, '2026-07-01T08:00')];
    expect(await billed(withCharge(hourly(8000), 9500, '2026-07-01', 'Europe/Berlin'), { entries })).toBe(
      175_000,
    );
    expect(await billed(withCharge(hourly(8000), 9500, null, 'Europe/Berlin'), { entries })).toBe(190_000);
  });

  test('nothing edited later changes what has been invoiced', async () => {
    const entry = hours(10);
    const { books, issue, figures } = await open(hourly(8000), { entries: [entry] });
    await issue();
    await updateProject(books, hourly(9500), 0);
    await deleteEntry(books, entry.id);

    expect((await figures()).billed).toBe(80_000);
  });

  test('revisions count only when done', async () => {
    const revisions = [
      aRevision(),
      ...[4000, 6000].map((extraCharge) => aRevision({ extraCharge, status: 'requested' })),
    ];
    expect(await billed(hourly(3000), { entries: [hours(10)], revisions })).toBe(35_000);
    expect(tallyOf(revisions).pending).toBe(10_000);
  });
});

describe('fixed', () => {
  const half = { slice: { kind: 'percent', percent: '50' } } as const;

  test('slices add up to the price, which is billed throughout', async () => {
    const { issue, invoice, figures } = await open(fixed(2_000_000));
    for (const slice of [half, {}]) {
      await expect(
        issue({ slice: { kind: 'amount', amount: (await figures()).unbilledWork + 1 } }),
      ).rejects.toMatchObject({ reason: 'sliceTooLarge' });
      expect((await invoice(await issue(slice))).total).toBe(1_000_000);
      expect((await figures()).billed).toBe(2_000_000);
    }
    await expect(issue()).rejects.toMatchObject({ reason: 'noLines' });
  });

  test('two halves of an odd price add up to it', async () => {
    const { issue, invoice } = await open(fixed(10_001));
    expect([(await invoice(await issue(half))).total, (await invoice(await issue(half))).total]).toEqual([
      5001, 5000,
    ]);
  });
});

describe('retainer', () => {
  test('two months and a day are three periods, with any billing day', async () => {
    for (let day = 1; day <= 28; day++)
      expect(await billed(retainer(50_000, '2026-11-06', day))).toBe(150_000);
  });

  const year = (fee: number) => retainer(fee, '2026-01-01');
  test.each([
    ['before the billing day', retainer(50_000, '2026-11-06', 6), '2027-01-05', 100_000],
    ['starting tomorrow', retainer(50_000, '2027-01-08'), TODAY, 0],
    ['from the 31st', retainer(50_000, '2026-01-31'), '2026-02-28', 100_000],
    [
      'with a pause',
      withStatus(withStatus(year(150_000), 'paused', '2026-04-20'), 'active', '2026-06-25'),
      '2026-12-31',
      1_500_000,
    ],
    ['completed', withStatus(year(60_000), 'completed', '2026-08-31'), '2031-05-05', 480_000],
    ['with a higher fee', withCharge(year(200_000), 230_000, '2026-09-01', 'UTC'), '2026-12-31', 2_520_000],
  ])('%s', async (_case, project, today, expected) => {
    expect(await billed(project, {}, today)).toBe(expected);
  });

  test('a period is waived or invoiced, once', async () => {
    const { books, issue, invoice, figures } = await open(retainer(50_000, '2026-11-06'));
    await setPeriodWaived(books, 'project', '2026-12-06', true);
    expect((await figures()).billed).toBe(100_000);
    expect((await invoice(await issue())).total).toBe(100_000);
    await expect(issue()).rejects.toMatchObject({ reason: 'noLines' });
    await expect(setPeriodWaived(books, 'project', '2026-11-06', true)).rejects.toMatchObject({
      code: 'SQLITE_CONSTRAINT_UNIQUE',
    });

    await setPeriodWaived(books, 'project', '2026-12-06', false);
    expect((await figures()).billed).toBe(150_000);
  });

  test('periods that start on or before settledThrough are not billed', async () => {
    const { figures } = await open({ ...retainer(50_000, '2023-01-04'), settledThrough: '2026-12-31' });
    expect((await figures()).billed).toBe(50_000);
  });

  test('this period’s hours are cut at its first midnight', async () => {
    const { books } = await open(retainer(50_000, '2026-11-06'), { entries: [hours(4, '2027-01-05T22:00')] });
    const period = { startsOn: '2027-01-06', nextStartsOn: '2027-02-06', fee: 50_000 };
    expect(await readPeriodSeconds(books, 'project', period, 'UTC')).toBe(7200);
  });
});

describe('several projects', () => {
  const family = (subPrice: number) => [
    fixed(60_000, { budget: 100_000 }),
    fixed(subPrice, { id: 'sub', parentId: 'project' }),
    fixed(50_000, { id: 'euro', parentId: 'project', currency: 'EUR' }),
  ];

  test.each([
    [30_000, null],
    [30_001, 91],
  ])(
    'a sub-project of %i rolls up in its own currency, and the budget warns at %s',
    async (subPrice, warning) => {
      const books = await booksWith({ clients: [aClient()], projects: family(subPrice) });
      const { project, totals } = (await readOverview(books, 'project', TODAY))!;

      expect(totals).toMatchObject([
        { currency: 'USD', billed: 60_000 + subPrice },
        { currency: 'EUR', billed: 50_000 },
      ]);
      expect(budgetWarning(project, totals)).toBe(warning);
    },
  );

  test('a client’s balance counts each project once, and nets none against another', async () => {
    const projects = [fixed(500_000), fixed(100_000, { id: 'sub', parentId: 'project' })];
    const books = await booksWith({
      clients: [aClient()],
      projects,
      payments: [aPayment({ projectId: 'sub', amount: 200_000 })],
    });
    const own = (await readClientProjects(books, 'client', TODAY)).map(({ figures }) => figures);

    expect(addBalances(own)).toEqual([
      { currency: 'USD', billed: 600_000, paid: 200_000, outstanding: 500_000, overpaid: 100_000 },
    ]);
  });
});

test('net per hour counts unbillable time, but nothing that was settled elsewhere', async () => {
  const entries = [hours(3), anEntry({ billable: false }), anEntry({ settled: true })];
  const payments = [aPayment({ amount: 12_000, commission: 2000 }), aPayment({ receivedOn: '2026-12-31' })];
  const { books } = await open(aProject({ settledThrough: '2026-12-31' }), { entries, payments });

  expect(await readOverview(books, 'project', TODAY)).toMatchObject({
    netPerHour: 2500,
    figures: { paid: 12_000, overpaid: 0 },
    takings: { net: 20_000 },
  });
});

test('the totals from SQL equal a plain row-by-row calculation', async () => {
  const second = fc.integer({ min: 1, max: 1e6 }).map((count) => count * 1000);
  const rates = fc.uniqueArray(fc.record({ from: second, rate: fc.constantFrom(3225, 4000, 9501) }), {
    minLength: 1,
    maxLength: 4,
    selector: ({ from }) => from,
  });
  const work = fc.array(
    fc.record({
      startedAt: second,
      seconds: fc.integer({ min: 1, max: 86_400 }),
      billable: fc.boolean(),
      settled: fc.boolean(),
    }),
    { size: 'medium' },
  );
  const extras = fc.array(
    fc.record({ extraCharge: fc.nat(1e5), status: fc.constantFrom('requested', 'inProgress', 'done') }),
  );
  const money = fc.array(
    fc.record({ amount: fc.integer({ min: 1, max: 1e6 }), kind: fc.constantFrom('deposit', 'final', 'tip') }),
  );

  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.record({ rates, work, extras, money }), { minLength: 1, maxLength: 3 }),
      async (stories) => {
        const all = stories.map((story, index) => ({
          ...story,
          projectId: `p${index}`,
          rates: [...story.rates].sort((a, b) => a.from - b.from),
        }));
        const books = await booksWith({
          clients: [aClient()],
          projects: all.map(({ projectId, rates: hourlyRates }) => aProject({ id: projectId, hourlyRates })),
          entries: all.flatMap(({ projectId, work: rows }) =>
            rows.map(({ seconds, ...row }) =>
              anEntry({ ...row, projectId, endedAt: row.startedAt + seconds * 1000 }),
            ),
          ),
          revisions: all.flatMap(({ projectId, extras: rows }) =>
            rows.map((row) => aRevision({ ...row, projectId })),
          ),
          payments: all.flatMap(({ projectId, money: rows }) =>
            rows.map((row) => aPayment({ ...row, projectId })),
          ),
        });
        const listed = await readProjectList(books, TODAY);

        for (const story of all) {
          const expected = { billed: 0, paid: 0 };
          const secondsAt = new Map<number, number>();
          for (const row of story.work.filter(({ billable, settled }) => billable && !settled)) {
            const { rate } =
              story.rates.filter(({ from }) => from <= row.startedAt).at(-1) ?? story.rates[0]!;
            secondsAt.set(rate, (secondsAt.get(rate) ?? 0) + row.seconds);
          }
          for (const [rate, seconds] of secondsAt)
            expected.billed += Math.floor((rate * seconds + 1800) / 3600);
          for (const { status, extraCharge } of story.extras)
            expected.billed += status === 'done' ? extraCharge : 0;
          for (const { kind, amount } of story.money) expected.paid += kind === 'tip' ? 0 : amount;
          expect(listed.find(({ project }) => project.id === story.projectId)!.figures).toMatchObject(
            expected,
          );
        }
      },
    ),
  );
});
