import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { testLocale } from '../../../test/support/books';
import { aClient, anEntry, aProject, at, aTask, HOUR } from '../../../test/support/records';
import { openProject, renderApp, settle, tap, type } from '../../../test/support/renderApp';
import { readSettings } from '../../data/settings';

const NOW = at('2027-01-07T15:00');
const basics = { clients: [aClient()], projects: [aProject()], tasks: [aTask({ id: 'task' })] };
const withTimer = (hours: number) =>
  renderApp({ records: { ...basics, entries: [anEntry({ startedAt: NOW - hours * HOUR, endedAt: null })] } });

test('a running timer’s task and start change without stopping it', async () => {
  const { books } = await withTimer(1);
  await tap('Add a note');
  await tap(/^Task,/);
  await tap('Code review');
  await tap(/^Start time/);
  await tap('13', 'radio');
  await tap(':15', 'radio');
  await tap('Save');

  expect(await books.list('entries')).toMatchObject([
    { taskId: 'task', startedAt: at('2027-01-07T13:15'), endedAt: null },
  ]);
  expect(await screen.findByText('1:45:00')).toBeOnTheScreen();
});

test('a forgotten timer is flagged, and Stop can set its real end', async () => {
  const { books } = await withTimer(30);
  expect(screen.getByText(/Running for over 24 hours/)).toBeOnTheScreen();
  await tap('Stop Booking API');
  await tap('Set the real end');
  await type('Duration', '25');
  await tap('Save');
  expect(screen.getByText(/24 hours at most/)).toBeOnTheScreen();

  await type('Duration', '3');
  await tap('Save');
  expect(await books.list('entries')).toMatchObject([
    { startedAt: NOW - 30 * HOUR, endedAt: NOW - 27 * HOUR },
  ]);
});

test('completing a project asks about its forgotten timer first', async () => {
  const { books } = await withTimer(30);
  await openProject();
  await tap('More actions');
  await tap('Complete');
  await tap('Discard it');

  expect(await books.count('entries')).toBe(0);
  expect(await books.list('projects')).toMatchObject([{ status: 'completed' }]);
});

test('an entry’s play button carries on with its task and note', async () => {
  const { books } = await renderApp({
    records: { ...basics, entries: [anEntry({ taskId: 'task', note: 'Auth', billable: false })] },
  });
  await tap('Continue Booking API');

  expect(await books.list('entries', 'where endedAt is null')).toMatchObject([
    { taskId: 'task', note: 'Auth', billable: false, startedAt: NOW },
  ]);
});

test('a deleted entry comes back from the snackbar', async () => {
  await renderApp({ records: { ...basics, entries: [anEntry()] } });
  await tap('09:00–10:00');
  await tap('Delete entry');
  expect(await screen.findByText('No time logged today')).toBeOnTheScreen();

  await tap('Undo');
  expect(await screen.findByText('09:00–10:00')).toBeOnTheScreen();
});

test('Today follows the date and zone when the app returns to the foreground', async () => {
  let zone = 'UTC';
  const listen = jest.mocked(AppState.addEventListener).mockClear();
  await renderApp({ services: { locale: { current: () => ({ ...testLocale, zone }) } } });
  zone = 'Pacific/Auckland';
  await settle(() => listen.mock.calls.forEach(([, listener]) => listener('active')));

  expect(screen.getByText('Friday, January 8')).toBeOnTheScreen();
});

test('a weekday with a goal of 0 is a day off', async () => {
  const { books } = await renderApp();
  await tap('Settings', 'tab');
  await tap('Daily goal');
  await type('Hours a day', '6');
  await tap('Different by weekday', 'switch');
  await type('Thursday', '0');
  await tap('Save');
  await tap('Today', 'tab');

  expect((await readSettings(books)).goalSeconds.map((seconds) => seconds / 3600)).toEqual([
    6, 6, 6, 0, 6, 6, 6,
  ]);
  expect(await screen.findByText('Day off')).toBeOnTheScreen();
});

test('editing the end time of a timer entry drops its hidden seconds', async () => {
  const { books } = await renderApp({
    records: { ...basics, entries: [anEntry({ startedAt: at('2027-01-07T09:00:07') })] },
  });
  await tap('09:00–10:00');
  await tap(/^End time/);
  await tap('13', 'radio');
  await tap(':15', 'radio');
  await tap('Save');

  expect(await books.list('entries')).toMatchObject([
    { startedAt: at('2027-01-07T09:00'), endedAt: at('2027-01-07T13:15') },
  ]);
});
