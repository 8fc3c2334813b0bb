import { addRecords, booksWith } from '../../../test/support/books';
import { aClient, anEntry, aProject } from '../../../test/support/records';
import { watch } from './watch';

const settled = () => new Promise((resolve) => setTimeout(resolve, 10));

test('a record comes back as it was saved', async () => {
  const project = aProject({ name: `'); drop table projects; --`, commissionPct: '12.50' });
  const entry = anEntry({ billable: false, note: '007' });
  const books = await booksWith({ projects: [project], entries: [entry] });

  expect(await books.list('projects')).toEqual([project]);
  expect(await books.list('entries')).toEqual([entry]);
});

test('a write that fails part-way saves nothing and tells no listener', async () => {
  const books = await booksWith({ clients: [aClient()], entries: [anEntry({ endedAt: null })] });
  const listener = jest.fn();
  books.onChange(listener);

  const secondTimer = books.write((transaction) => {
    transaction.update('clients', 'client', { name: 'Renamed' });
    transaction.insert('entries', anEntry({ endedAt: null }));
  });

  await expect(secondTimer).rejects.toMatchObject({ code: 'SQLITE_CONSTRAINT_UNIQUE' });
  expect(await books.get('clients', 'client')).toEqual(aClient());
  expect(listener).not.toHaveBeenCalled();
});

test('an invalid value is refused without being quoted', async () => {
  await expect(booksWith({ projects: [aProject({ price: 12.5 })] })).rejects.toMatchObject({
    message: 'Invalid projects.price',
  });
});

test('more records than one statement can hold are all saved', async () => {
  const books = await booksWith({ entries: Array.from({ length: 500 }, () => anEntry()) });

  expect(await books.count('entries')).toBe(500);
});

test('a watched read follows the tables that it names, until it is stopped', async () => {
  const books = await booksWith();
  const seen: unknown[] = [];
  const note = (value: unknown) => seen.push(value);
  const stop = watch(books, (reader) => reader.count('clients'), note, note);
  await settled();

  for (const records of [{ clients: [aClient()] }, { projects: [aProject()] }]) {
    await addRecords(books, records);
    await settled();
  }
  stop();
  await addRecords(books, { clients: [aClient({ id: 'late' })] });
  await settled();

  expect(seen).toEqual([0, 1]);
});
