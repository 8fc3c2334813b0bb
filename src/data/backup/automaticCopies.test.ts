import { booksWith } from '../../../test/support/books';
import { aClient, anEntry, aProject, at, HOUR } from '../../../test/support/records';
import { testServices } from '../../../test/support/services';
import { listCopies } from './automaticCopies';
import { keepSafetyCopy } from './safetyCopy';

test('a safety copy holds every record, in the order they were added', async () => {
  const entries = Array.from({ length: 1500 }, () => anEntry()).reverse();
  const books = await booksWith({ clients: [aClient()], projects: [aProject()], entries });
  const services = testServices();

  await keepSafetyCopy(books, services, 'import');

  const [copy] = await listCopies(services.files);
  expect(copy).toMatchObject({ reason: 'import', savedAt: at('2027-01-07T15:00') });
  expect(JSON.parse(await services.files.read(copy.file)).tables.entries).toEqual(entries);
});

test('the last three of each kind are kept, even while the clock runs backwards', async () => {
  const books = await booksWith({ clients: [aClient()] });
  let now = 10 * HOUR;
  const services = testServices({ clock: { now: () => (now -= HOUR) } });

  await keepSafetyCopy(books, services, 'delete');
  for (let round = 0; round < 5; round++) await keepSafetyCopy(books, services, 'import');

  const copies = await listCopies(services.files);
  expect(copies.map(({ reason, savedAt }) => `${reason} ${savedAt / HOUR}`)).toEqual([
    'import 4',
    'import 5',
    'import 6',
    'delete 9',
  ]);
});

test('neither empty books nor a half-written copy displaces a good one', async () => {
  const books = await booksWith({ clients: [aClient()] });
  const services = testServices();
  for (let round = 0; round < 3; round++) await keepSafetyCopy(books, services, 'import');
  const folder = { folder: 'documents', path: 'copies' } as const;
  const before = await services.files.list(folder);

  await keepSafetyCopy(await booksWith(), services, 'import');
  const files = { ...services.files, append: () => Promise.reject(new Error('No space')) };
  await expect(keepSafetyCopy(books, { ...services, files }, 'import')).rejects.toThrow('No space');

  expect(await services.files.list(folder)).toEqual(before);
});

test('what a kill or a power cut leaves behind is not listed', async () => {
  const { files } = testServices();
  await files.write({ folder: 'documents', path: 'copies/daily.unfinished' }, '{"format"');
  await files.write({ folder: 'documents', path: 'copies/1-daily-1000.json' }, '');

  expect(await listCopies(files)).toEqual([]);
});
