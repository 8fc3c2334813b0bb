import { addRecords } from '../../test/support/books';
import { aClient, anEntry, aProject, at } from '../../test/support/records';
import { testServices } from '../../test/support/services';
import { booksFor } from './booksFor';
import { stopFromNotification } from './stopFromNotification';

async function timerSince(start: string) {
  const services = testServices();
  const books = await booksFor(services);
  const entries = [anEntry({ id: 'timer', startedAt: at(start), endedAt: null })];
  await addRecords(books, { clients: [aClient()], projects: [aProject()], entries });
  return { services, books };
}

test('with no screen, Stop ends the timer and updates the widget and the notifications', async () => {
  const { services, books } = await timerSince('2027-01-07T13:00');
  await stopFromNotification(services, 'timer');

  expect(await books.list('entries')).toMatchObject([{ endedAt: at('2027-01-07T15:00') }]);
  expect(services.widget.write).toHaveBeenCalledWith(
    expect.objectContaining({ activeProject: null, todayHours: 2 }),
  );
  expect(services.notifications.replaceAll).toHaveBeenCalledWith([]);
  expect(services.notifications.alert).not.toHaveBeenCalled();
});

test('a timer of over 24 hours keeps running, and the user is led to the app', async () => {
  const { services, books } = await timerSince('2027-01-05T13:00');
  await stopFromNotification(services, 'timer');

  expect(await books.list('entries')).toMatchObject([{ endedAt: null }]);
  expect(services.notifications.alert).toHaveBeenCalledWith({
    entryId: 'timer',
    title: 'The timer is still running',
    body: 'It has run for over 24 hours. Tap to set when it ended.',
  });
});

test('Stop on a timer that is gone only clears its notification', async () => {
  const services = testServices();
  await stopFromNotification(services, 'deleted');

  expect(services.notifications.replaceAll).toHaveBeenCalledWith([]);
  expect(services.notifications.alert).not.toHaveBeenCalled();
});

test('a Stop that fails says so', async () => {
  const services = testServices();
  services.storage.storedVersion = () => Promise.reject(new Error('Disk full'));
  await stopFromNotification(services, 'timer');

  expect(services.notifications.alert).toHaveBeenCalledWith(
    expect.objectContaining({ body: 'It could not be stopped from here. Tap to open the app.' }),
  );
});
