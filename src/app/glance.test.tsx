import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { testLocale } from '../../test/support/books';
import { aClient, anEntry, aProject, at } from '../../test/support/records';
import { renderApp, settle, tap } from '../../test/support/renderApp';
import { testServices } from '../../test/support/services';
import { saveSettings } from '../data/settings';
import { startTimer } from '../data/time/timers';
import type { Permission } from '../services/notifications';
import type { Services } from '../services/services';

const NOW = at('2027-01-07T15:00');
const idle = { clients: [aClient()], projects: [aProject(), aProject({ id: 'film', name: 'Brand film' })] };
const timer = anEntry({ id: 'timer', startedAt: at('2027-01-07T13:00'), endedAt: null });
const running = { ...idle, entries: [timer] };

const lastSnapshot = ({ widget }: Services) => jest.mocked(widget.write).mock.lastCall![0];
const lastNotifications = ({ notifications }: Services) =>
  jest.mocked(notifications.replaceAll).mock.lastCall![0];

function notificationsAnswering(answer: Permission) {
  let permission: Permission = 'notAsked';
  return {
    ...testServices().notifications,
    permission: async () => permission,
    askPermission: jest.fn(async () => void (permission = answer)),
  };
}

test('the snapshot is written at launch, with the latest timer and recent work only', async () => {
  const film = anEntry({ projectId: 'film', startedAt: at('2027-01-07T14:00'), endedAt: null });
  const old = anEntry({ startedAt: at('2027-01-04T09:00') });
  const { services } = await renderApp({ records: { ...idle, entries: [film, timer, anEntry(), old] } });

  expect(lastSnapshot(services)).toMatchObject({
    activeProject: 'Brand film',
    startedAt: film.startedAt,
    todayHours: 4,
    goalPct: 50,
  });
  expect(lastSnapshot(services).work).toHaveLength(3);
});

test('the snapshot follows a rename, a new goal and a deletion', async () => {
  const { books, services } = await renderApp({ records: running });

  await settle(() => books.write((changes) => changes.update('projects', 'project', { name: 'Renamed' })));
  expect(lastSnapshot(services).activeProject).toBe('Renamed');
  await settle(() => saveSettings(books, { goalSeconds: Array(7).fill(4 * 3600) }));
  expect(lastSnapshot(services).goalPct).toBe(50);
  await settle(() => books.write((changes) => changes.remove('entries', 'timer')));
  expect(lastSnapshot(services)).toMatchObject({ activeProject: null, startedAt: null, todayHours: 0 });
  expect(lastNotifications(services)).toEqual([]);
});

test('coming back to the app in another zone writes the snapshot again', async () => {
  let zone = 'UTC';
  jest.mocked(AppState.addEventListener).mockClear();
  const { services } = await renderApp({
    records: running,
    services: { locale: { current: () => ({ ...testLocale, zone }) } },
  });

  zone = 'Australia/Brisbane';
  await settle(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, hear]) => hear('active')));
  expect(lastSnapshot(services).todayHours).toBe(1);
});

test('permission is asked once, when a timer is started, and never at launch', async () => {
  const notifications = notificationsAnswering('granted');
  const { books } = await renderApp({ records: running, services: { notifications } });
  expect(notifications.askPermission).not.toHaveBeenCalled();

  await settle(() => startTimer(books, { projectId: 'film' }, NOW));
  expect(notifications.askPermission).toHaveBeenCalledTimes(1);
  const lastShown = jest.mocked(notifications.replaceAll).mock.invocationCallOrder.at(-1);
  expect(lastShown).toBeGreaterThan(notifications.askPermission.mock.invocationCallOrder[0]);
});

test('with both kinds turned off, a timer asks for nothing', async () => {
  const notifications = notificationsAnswering('granted');
  const prepare = (books) => saveSettings(books, { timerNotifications: false, reminderHours: null });
  const { books } = await renderApp({ records: idle, prepare, services: { notifications } });

  await settle(() => startTimer(books, { projectId: 'film' }, NOW));
  expect(notifications.askPermission).not.toHaveBeenCalled();
});

test('a refusal breaks nothing, and Settings leads to where it can be taken back', async () => {
  const notifications = notificationsAnswering('refused');
  const { books, services } = await renderApp({ records: idle, services: { notifications } });
  await settle(() => startTimer(books, { projectId: 'film' }, NOW));
  await settle(() => startTimer(books, { projectId: 'project' }, NOW + 1000));

  expect(notifications.askPermission).toHaveBeenCalledTimes(1);
  expect(lastSnapshot(services).activeProject).toBe('Booking API');
  await tap('Settings', 'tab');
  await tap(/Open phone settings/);
  expect(notifications.openSettings).toHaveBeenCalled();
});

test('Settings moves the reminder, and turns both kinds off', async () => {
  const { services } = await renderApp({ records: running });
  expect(lastNotifications(services)).toMatchObject([
    { kind: 'stopwatch', title: 'Booking API', at: timer.startedAt },
    { kind: 'reminder', at: at('2027-01-07T21:00'), body: 'This timer has run for 8 hours. Still working?' },
  ]);

  await tap('Settings', 'tab');
  await tap('Timer notifications', 'switch');
  await tap(/Long timer reminder/);
  await tap('After 3 hours');
  expect(lastNotifications(services)).toMatchObject([{ kind: 'reminder', at: at('2027-01-07T16:00') }]);
  await tap(/Long timer reminder/);
  await tap('Off');
  expect(lastNotifications(services)).toEqual([]);
});

test('where a notification cannot tick, only the reminder is offered', async () => {
  const notifications = { ...testServices().notifications, hasStopwatch: false };
  const { services } = await renderApp({ records: running, services: { notifications } });
  await tap('Settings', 'tab');

  expect(await screen.findByText('Long timer reminder')).toBeOnTheScreen();
  expect(screen.queryByText('Timer notifications')).toBeNull();
  expect(lastNotifications(services)).toMatchObject([{ kind: 'reminder' }]);
});

test('a widget that fails is reported without its text, and notifications go on', async () => {
  const widget = { write: () => Promise.reject(new Error('Cannot draw Booking API')) };
  const { services } = await renderApp({ records: running, services: { widget } });

  expect(lastNotifications(services)).toHaveLength(2);
  expect(jest.mocked(services.monitoring.error).mock.lastCall![0].stack).not.toContain('Booking');
});
