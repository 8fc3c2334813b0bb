import { screen } from '@testing-library/react-native';
import { testLocale, type Records } from '../../../test/support/books';
import { aClient, anEntry, aPayment, aProject, aRevision, at } from '../../../test/support/records';
import { expectFigures, openProject, renderApp, tap, type } from '../../../test/support/renderApp';

async function open(records: Records = {}, locale = testLocale) {
  const app = await renderApp({
    records: { clients: [aClient()], projects: [aProject()], ...records },
    services: { locale: { current: () => locale } },
  });
  await openProject();
  return app;
}

async function fromMenu(action: string) {
  await tap('More actions');
  await tap(action);
}

test('saving an untouched project changes nothing, in a German locale too', async () => {
  const project = aProject({
    currency: 'TND',
    hourlyRates: [
      { from: 0, rate: 1234 },
      { from: at('2026-07-01T00:00'), rate: 1_234_567 },
    ],
    commissionPct: '9.975',
    budget: 1_000_000,
  });
  const { books } = await open(
    { projects: [project], entries: [anEntry()] },
    { ...testLocale, tag: 'de-DE', decimalSeparator: ',' },
  );
  await fromMenu('Edit project');
  expect(await screen.findByLabelText('Hourly rate')).toHaveDisplayValue('1234,567');
  await tap('Save');

  expect(screen.queryByText('Edit project')).toBeNull();
  expect(await books.list('projects')).toEqual([project]);
});

test('a wrong amount gets an error at its field and stays as typed', async () => {
  const { books } = await open();
  await fromMenu('Edit project');
  await type('Hourly rate', '12abc');
  await tap('Save');

  expect(screen.getByText('Type a number, such as 12.50.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Hourly rate')).toHaveDisplayValue('12abc');
  expect(await books.list('projects')).toEqual([aProject()]);
});

test('an amount keeps its size when the currency changes', async () => {
  const { books } = await open({ projects: [aProject({ budget: 90_000 })] });
  await fromMenu('Edit project');
  await tap(/^Currency,/);
  await type('Search', 'yen');
  await tap('JPY');
  await tap('Save');

  expect(await books.list('projects')).toMatchObject([{ hourlyRates: [{ rate: 40 }], budget: 900 }]);
});

test.each([
  ['Today', '$40.00'],
  ['All uninvoiced work', '$50.00'],
])('a new rate from "%s" leaves yesterday’s hour at %s', async (from, billed) => {
  await open({ entries: [anEntry({ startedAt: at('2027-01-06T09:00') })] });
  await fromMenu('Edit project');
  await type('Hourly rate', '50');
  await tap(from, 'radio');
  await tap('Save');

  await expectFigures({ 'Hourly rate': '$50.00', Billed: billed });
});

test('the form adds a client without losing its input, and takes their currency', async () => {
  const { books } = await renderApp();
  await tap('Start timer');
  await tap('Add project');
  await type('Name', 'Brand film');
  await type('Hourly rate', '60');
  await tap(/^Client,/);
  await tap('Add client');
  await type('Name', 'Oak & Ash');
  await tap(/^Currency,/);
  await type('Search', 'gbp');
  await tap('GBP');
  await tap('Save');
  await tap('Save');

  expect(await books.list('projects')).toMatchObject([
    { name: 'Brand film', currency: 'GBP', hourlyRates: [{ rate: 6000 }] },
  ]);
});

test('revisions are counted, and the first beyond those included is charged', async () => {
  await open({
    projects: [aProject({ includedRevisions: 2, revisionCharge: 2500 })],
    revisions: [aRevision({ extraCharge: 0 })],
  });
  await tap('Revisions', 'tab');
  expect(await screen.findByText('1 of 2 included')).toBeOnTheScreen();

  for (const charge of ['', '25.00']) {
    await tap('Add revision');
    expect(await screen.findByLabelText('Extra charge')).toHaveDisplayValue(charge);
    await type('Name', 'Bigger logo');
    await tap('Save');
  }
  expect(await screen.findByText('2 included, 1 extra')).toBeOnTheScreen();
});

test('a task is added, timed and ticked off', async () => {
  const { books } = await open();
  await tap('Tasks', 'tab');
  await type('New task', 'Retopology');
  await tap('Add task');
  await tap('Start timer, Retopology');
  await tap('Retopology', 'checkbox');

  const [task] = await books.list('tasks');
  expect(task).toMatchObject({ title: 'Retopology', done: true });
  expect(await books.list('entries')).toMatchObject([{ taskId: task!.id, endedAt: null }]);
  expect(screen.getByLabelText('New task')).toHaveDisplayValue('');
});

test('deleting says what goes and offers to archive, and search still finds the project', async () => {
  const { books } = await open({ entries: [anEntry()], payments: [aPayment({ commission: 2000 })] });

  await fromMenu('Delete project');
  expect(await screen.findByText(/1 entry, 1 payment.*\$80\.00 of net income/)).toBeOnTheScreen();
  await tap('Cancel');
  expect(await books.list('projects')).toEqual([aProject()]);

  await fromMenu('Delete project');
  await tap('Archive');
  await tap('Back');
  expect(await screen.findByText('No projects match these filters.')).toBeOnTheScreen();
  await tap('Search');
  await type('Search', 'harbor book');
  await tap('Booking API');
  await fromMenu('Delete project');
  await tap('Delete');
  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
});

test('only a near deadline shows on Today', async () => {
  await renderApp({
    records: {
      clients: [aClient()],
      projects: [aProject({ deadline: '2027-01-09' }), aProject({ id: 'far', deadline: '2027-01-20' })],
    },
  });

  expect((await screen.findAllByText(/^Deadline in/)).map(({ props }) => props.children)).toEqual([
    'Deadline in 2 days',
  ]);
});

test('the first rate above zero applies to earlier unbilled time by default', async () => {
  await open({
    projects: [aProject({ hourlyRates: [{ from: 0, rate: 0 }] })],
    entries: [anEntry({ startedAt: at('2026-12-01T09:00') })],
  });
  await fromMenu('Edit project');
  await type('Hourly rate', '185');
  await tap('Save');

  await expectFigures({ Billed: '$185.00' });
});
