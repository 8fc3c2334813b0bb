import path from 'node:path';
import { nodeStorage } from '../../../dev/server/nodeStorage';
import { addRecords } from '../../../test/support/books';
import { aClient, anEntry, aProject, at, HOUR } from '../../../test/support/records';
import { scratchFolder, testServices } from '../../../test/support/services';
import { openBooks } from '../store/openBooks';
import { listCopies } from './automaticCopies';
import { attemptDailyCopy, keepDailyCopy } from './dailyCopy';
import { deleteAllData } from './replaceBooks';
import { keepSafetyCopy } from './safetyCopy';
import { onBackupStateChange, backupStateOf } from './backupState';

async function phone() {
  let now = at('2027-01-07T15:00');
  const storage = nodeStorage(path.join(scratchFolder(), 'books.db'));
  const services = testServices({ storage, clock: { now: () => now } });
  const books = await openBooks(services);
  await addRecords(books, { clients: [aClient()], projects: [aProject()] });
  return {
    books,
    services,
    wait: (hours: number) => (now += hours * HOUR),
    work: () => addRecords(books, { entries: [anEntry()] }),
    attempt: (untilIdle = async () => {}) => attemptDailyCopy(books, services, untilIdle),
    afterRelaunch: async () => attemptDailyCopy(await openBooks(services), services, async () => {}),
    async entriesInCopies() {
      const texts = await Promise.all(
        (await listCopies(services.files)).map(({ file }) => services.files.read(file)),
      );
      return texts.map((text) => JSON.parse(text).tables.entries.length);
    },
  };
}

test('there is one copy a day, and only when something changed, also across launches', async () => {
  const { books, attempt, afterRelaunch, wait, work } = await phone();
  expect(await attempt()).toBe('kept');

  await work();
  wait(8);
  expect(await attempt()).toBe('notNeeded');
  wait(1);
  expect(await attempt()).toBe('kept');

  wait(24);
  await addRecords(books, {
    referenceRates: [{ id: 'r', currency: 'USD', date: '2027-01-08', perEur: '1.1' }],
  });
  expect(await afterRelaunch()).toBe('notNeeded');
  await work();
  expect(await afterRelaunch()).toBe('kept');
});

test('the last seven are kept, apart from the safety copies', async () => {
  const { books, services, attempt, wait, work, entriesInCopies } = await phone();
  await keepSafetyCopy(books, services, 'import');

  for (let day = 0; day < 10; day++) {
    await work();
    await attempt();
    wait(24);
  }

  expect(await entriesInCopies()).toEqual([10, 9, 8, 7, 6, 5, 4, 0]);
});

test('empty books get no copy', async () => {
  const { books, services, attempt } = await phone();
  await deleteAllData(books, services, 'erase');

  expect(await attempt()).toBe('notNeeded');
  expect(await listCopies(services.files)).toEqual([]);
});

test('a write before any one query is not held back, and leaves no file', async () => {
  const { services, attempt, work } = await phone();
  let overtaken = 0;

  for (;;) {
    let queries = 0;
    const outcome = await attempt(async () => void (queries++ === overtaken && (await work())));
    if (queries <= overtaken) break;
    expect(outcome).toBe('overtaken');
    expect(await services.files.list({ folder: 'documents', path: 'copies' })).toEqual([]);
    overtaken++;
  }

  expect(overtaken).toBeGreaterThan(14);
});

test('a failure is noted until a copy succeeds', async () => {
  const { books, services, attempt } = await phone();
  jest.spyOn(services.files, 'append').mockRejectedValueOnce(new Error('No space'));

  expect(await attempt()).toBe('failed');
  expect(await backupStateOf(books)).toMatchObject({ dailyCopyFailed: true });
  expect(await attempt()).toBe('kept');
  expect(await backupStateOf(books)).toMatchObject({ dailyCopyFailed: false });
});

test('it reads nothing at launch, and starts again by itself after a write', async () => {
  const { books, services, work, entriesInCopies } = await phone();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const untilIdle = jest
    .fn(async () => {})
    .mockImplementationOnce(async () => {
      await work();
      jest.advanceTimersByTime(3000);
    });
  const copied = new Promise<void>((resolve) =>
    onBackupStateChange(books, async () => (await backupStateOf(books)).changedSinceDailyCopy || resolve()),
  );

  const stop = keepDailyCopy(books, services, untilIdle);
  await jest.advanceTimersByTimeAsync(2999);
  expect(untilIdle).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  await copied;
  stop();
  jest.useRealTimers();

  expect(await entriesInCopies()).toEqual([1]);
});
