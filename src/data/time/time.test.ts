import fc from 'fast-check';
import { booksWith, type Records } from '../../../test/support/books';
import { aClient, anEntry, aProject, at, aTask, HOUR } from '../../../test/support/records';
import { sumOf } from '../../domain/collections';
import { addDays, datesIn, spanOfDay } from '../../domain/time/calendar';
import { trackedSeconds } from '../../domain/time/goal';
import { readToday } from './days';
import { addEntry, deleteEntry, updateEntry } from './entries';
import { readRunningTimers, startTimer, stopTimer } from './timers';

const NOW = at('2027-01-07T15:00');
const open = (records?: Records) =>
  booksWith({ clients: [aClient()], projects: [aProject(), aProject({ id: 'other' })], ...records });
const running = (startedAt: number) => ({ entries: [anEntry({ id: 'timer', startedAt, endedAt: null })] });

test('twenty starts at once leave one timer on each project', async () => {
  const books = await open();
  await Promise.all(
    Array.from({ length: 20 }, (_, tap) =>
      startTimer(books, { projectId: tap % 2 ? 'project' : 'other' }, NOW),
    ),
  );

  expect((await readRunningTimers(books)).map(({ projectId }) => projectId).sort()).toEqual([
    'other',
    'project',
  ]);
});

test('starting a task takes over from the project’s timer, with no gap', async () => {
  const books = await open({ ...running(NOW - HOUR), tasks: [aTask({ id: 'task' })] });
  await startTimer(books, { projectId: 'project', taskId: 'task' }, NOW + 400);

  expect(await books.list('entries', 'order by startedAt')).toMatchObject([
    { endedAt: NOW },
    { taskId: 'task', startedAt: NOW, endedAt: null },
  ]);
});

test('Stop works when the clock has been set back, and a second Stop changes nothing', async () => {
  const books = await open(running(NOW));
  await stopTimer(books, 'timer', NOW - HOUR);
  await stopTimer(books, 'timer', NOW + HOUR);

  expect(await books.list('entries')).toMatchObject([{ endedAt: NOW + 1000 }]);
});

test('a forgotten timer waits for an answer, and can be kept as several entries', async () => {
  const books = await open(running(NOW - 50 * HOUR));
  expect(await stopTimer(books, 'timer', NOW)).toBe('forgotten');
  expect(await readRunningTimers(books)).toHaveLength(1);

  await stopTimer(books, 'timer', NOW, { keepAll: true });
  const entries = await books.list('entries', 'order by startedAt');
  expect(entries.map(({ startedAt, endedAt }) => (endedAt! - startedAt) / HOUR)).toEqual([24, 24, 2]);
});

test('an entry that ends too early or too late is refused', async () => {
  const entry = anEntry();
  const books = await open({ entries: [entry] });

  await expect(updateEntry(books, entry.id, { ...entry, endedAt: entry.startedAt })).rejects.toMatchObject({
    reason: 'endNotAfterStart',
  });
  await expect(addEntry(books, { ...entry, endedAt: entry.startedAt + 25 * HOUR })).rejects.toMatchObject({
    reason: 'longerThanADay',
  });
  expect(await books.list('entries')).toEqual([entry]);
});

test('saving a timer’s note after it was stopped elsewhere does not restart it', async () => {
  const books = await open(running(NOW - HOUR));
  const timer = await books.get('entries', 'timer');
  await stopTimer(books, 'timer', NOW);
  await updateEntry(books, 'timer', { ...timer, note: 'Retopology' });

  expect(await books.get('entries', 'timer')).toMatchObject({ note: 'Retopology', endedAt: NOW });
});

test('deleting an entry can be undone', async () => {
  const entry = anEntry({ note: 'Call' });
  const books = await open({ entries: [entry] });
  const undo = await deleteEntry(books, entry.id);
  expect(await books.count('entries')).toBe(0);

  await undo();
  expect(await books.list('entries')).toEqual([entry]);
});

test('the hours of the days add up to the hours of the entries, across clock changes', async () => {
  const clockChanges = [
    ['Europe/Berlin', '2025-10-26'],
    ['Europe/London', '2024-03-31'],
    ['America/Santiago', '2026-09-06'],
    ['America/Santiago', '2026-04-05'],
    ['America/Havana', '2026-11-01'],
    ['Australia/Lord_Howe', '2026-10-04'],
  ] as const;
  const spans = fc.array(
    fc.tuple(fc.integer({ min: -2 * 86_400, max: 86_400 }), fc.integer({ min: 1, max: 86_400 })),
    { minLength: 1 },
  );
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...clockChanges), spans, async ([zone, date], offsets) => {
      const entries = offsets.map(([offset, seconds]) => {
        const startedAt = Date.parse(date) + offset * 1000;
        return anEntry({ startedAt, endedAt: startedAt + seconds * 1000 });
      });
      const books = await open({ entries });
      let total = 0;
      for (const day of datesIn({ first: addDays(date, -3), last: addDays(date, 3) })) {
        total += trackedSeconds((await readToday(books, day, zone)).entries, spanOfDay(day, zone), 0);
      }
      expect(total).toBe(sumOf(offsets, ([, seconds]) => seconds));
    }),
  );
});
