import { screen } from '@testing-library/react-native';
import type { Records } from '../../../test/support/books';
import { twoPlatforms } from '../../../test/support/insights';
import { aClient, anEntry, aPayment, aProject } from '../../../test/support/records';
import { renderApp, tap } from '../../../test/support/renderApp';

async function openInsights(records: Records) {
  await renderApp({ records: { clients: [aClient()], projects: [aProject()], ...records } });
  await tap('Insights', 'tab');
}

test('hours still show when there were no payments, under a named group', async () => {
  await openInsights({ entries: [anEntry()] });
  expect(await screen.findByText('No payments in this period.')).toBeOnTheScreen();
  await tap('Platform', 'radio');
  expect(screen.getByLabelText('Hours: Direct 1:00')).toBeOnTheScreen();
  await tap('Work source', 'radio');
  expect(screen.getByLabelText('Hours: No work source 1:00')).toBeOnTheScreen();
});

test('the arrows step through months and quarters, each compared with the one before', async () => {
  const paid = (receivedOn: string, amount: number) => aPayment({ receivedOn, amount });
  const earlier = [paid('2026-12-03', 50_000), paid('2026-12-20', 25_000), paid('2026-11-30', 100_000)];
  await openInsights({ ...twoPlatforms, payments: [...twoPlatforms.payments, ...earlier] });
  expect(await screen.findByText('Up 22% on Dec 1 – Dec 7, 2026')).toBeOnTheScreen();

  await tap('Previous period');
  expect(await screen.findByText('Down 25% on November 2026')).toBeOnTheScreen();

  await tap('Custom', 'radio');
  await tap('Previous period');
  expect(screen.getByText('Oct 1 – Dec 31, 2026')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Net income $1,750.00')).toBeOnTheScreen();

  await tap('12 months');
  expect(await screen.findByLabelText('Net income $2,360.00')).toBeOnTheScreen();
});

test('every one of forty groups can be reached', async () => {
  const projects = Array.from({ length: 40 }, (_, index) =>
    aProject({ id: `p${index}`, name: `Job ${index + 1}` }),
  );
  const payments = projects.map(({ id }, index) => aPayment({ projectId: id, amount: 4000 - index }));
  await openInsights({ projects, payments });
  await tap('Project', 'radio');
  expect(screen.queryByText('Job 40')).toBeNull();

  await tap(/^Show more/);
  await tap(/^Show more/);
  await tap(/Job 40/);
  expect(await screen.findByLabelText('Net income $39.61')).toBeOnTheScreen();
});

test("a payment in the reporting currency counts, and is flagged while it has no rate to its project's", async () => {
  await openInsights({ projects: [aProject({ currency: 'LKR' })], payments: [aPayment({ settles: null })] });
  expect(await screen.findByLabelText('Net income $100.00')).toBeOnTheScreen();

  await tap(/Rate missing: \$100.00 counts here/);
  expect(await screen.findByLabelText('Client paid')).toHaveDisplayValue('100.00');
});

test.each([
  { rateDate: '2026-10-09', noticeCount: 0 },
  { rateDate: '2026-10-08', noticeCount: 1 },
])(
  'a rate of $rateDate used on 2027-01-07 gives $noticeCount stale-rate notices',
  async ({ rateDate, noticeCount }) => {
    await openInsights({
      projects: [aProject({ currency: 'LKR' })],
      payments: [aPayment({ currency: 'LKR' })],
      manualRates: [{ id: 'rate', base: 'USD', quote: 'LKR', rate: '100', date: rateDate }],
    });
    await screen.findByLabelText('Net income $1.00');

    expect(screen.queryAllByText(/over three months old/)).toHaveLength(noticeCount);
  },
);
