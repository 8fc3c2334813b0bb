import fc from 'fast-check';
import { backupOf, restoreText } from '../../../test/support/backups';
import { addRecords, booksWith, type Records } from '../../../test/support/books';
import { everyRow } from '../../../test/support/everyRow';
import { everyTotal } from '../../../test/support/everyTotal';
import { randomBooks } from '../../../test/support/randomBooks';
import { testServices } from '../../../test/support/services';
import { BadBackup } from '../../domain/backup/problems';

async function booksOf(records: Records) {
  const books = await booksWith();
  await books.write((transaction) => transaction.removeAll('settings', ''));
  await addRecords(books, records);
  return books;
}

test('random books come back the same, in every table and column of the database', async () => {
  const services = testServices();
  const valuesSeen = new Map<string, Set<unknown>>();
  const note = (place: string, value: unknown) =>
    valuesSeen.set(place, (valuesSeen.get(place) ?? new Set()).add(value));

  await fc.assert(
    fc.asyncProperty(randomBooks, randomBooks, async (records, recordsOnNewPhone) => {
      const [oldPhone, newPhone] = [await booksOf(records), await booksOf(recordsOnNewPhone)];
      await restoreText(newPhone, await backupOf(oldPhone, services), services);

      const restored = await everyRow(newPhone);
      expect(restored).toEqual(await everyRow(oldPhone));
      for (const [table, rows] of Object.entries(restored)) {
        note(table, JSON.stringify(rows));
        for (const [column, value] of rows.flatMap(Object.entries)) note(`${table}.${column}`, value);
      }
    }),
    { numRuns: 40 },
  );

  // A table or column that the backup does not know would be the same on both sides, by being always empty.
  const neverVaried = [...valuesSeen].filter(([, values]) => values.size < 2).map(([place]) => place);
  expect(neverVaried).toEqual(['settings.id']);
});

const strangeValues = [
  null,
  true,
  -1,
  0,
  1.5,
  1e30,
  1000,
  '',
  '12',
  'EUR',
  '2027-02-30',
  '../../books.db',
  [],
  [null],
  {},
];

function placesIn(parent: object): [parent: object, key: string][] {
  return Object.entries(parent).flatMap(([key, value]) => [
    [parent, key],
    ...(value && typeof value === 'object' ? placesIn(value) : []),
  ]);
}

function editingJson(edit: (parent, key: string, other: unknown, choice: number) => unknown) {
  return (text: string, at: number, choice: number) => {
    const json = JSON.parse(text);
    const places = placesIn(json);
    const [otherParent, otherKey] = places[choice % places.length];
    edit(...places[at % places.length], JSON.parse(JSON.stringify(otherParent[otherKey])), choice);
    return JSON.stringify(json);
  };
}

function splicing(separator: string, replace: (piece: string, choice: number) => string[]) {
  return (text: string, at: number, choice: number) => {
    const pieces = text.split(separator);
    pieces.splice(at % pieces.length, 1, ...replace(pieces[at % pieces.length], choice));
    return pieces.join(separator);
  };
}

const mutations = {
  cut: (text: string, at: number) => text.slice(0, at % text.length),
  dropCharacter: splicing('', () => []),
  changeCharacter: splicing('', (_, choice) => [String.fromCharCode(choice % 128)]),
  dropLine: splicing('\n', () => []),
  repeatLine: splicing('\n', (line) => [line, line]),
  dropValue: editingJson((parent, key) => Reflect.deleteProperty(parent, key)),
  strangeValue: editingJson(
    (parent, key, _, choice) => (parent[key] = strangeValues[choice % strangeValues.length]),
  ),
  valueFromElsewhere: editingJson((parent, key, other) => (parent[key] = other)),
};

/** SQLite gives half a character back as replacement marks, so the two count as the same. */
function tablesIn(text: string) {
  const mended = (_: string, value: unknown) =>
    typeof value === 'string' ? value.toWellFormed().replace(/\ufffd+/g, '?') : value;
  return JSON.parse(text, mended).tables;
}

test('a mutated backup is restored whole, or refused with nothing changed', async () => {
  const services = testServices();
  const [present, ...others] = fc.sample(randomBooks, 4);
  const books = await booksOf(present);
  const texts: string[] = [];
  for (const records of others) texts.push(await backupOf(await booksOf(records), services));
  const outcomes = new Set<string>();
  const anywhere = fc.noBias(fc.nat());

  await fc.assert(
    fc.asyncProperty(
      fc.nat(2),
      fc.constantFrom(...Object.keys(mutations)),
      anywhere,
      anywhere,
      async (which, mutation, at, choice) => {
        const text = mutations[mutation](texts[which], at, choice);
        const before = await everyRow(books);

        const refusal = await restoreText(books, text, services).catch((error) => error);

        outcomes.add(refusal?.message ?? 'restored');
        if (refusal) {
          expect(refusal).toBeInstanceOf(BadBackup);
          expect(await everyRow(books)).toEqual(before);
        } else {
          expect(tablesIn(await backupOf(books, services))).toEqual(tablesIn(text));
          expect(JSON.stringify(await everyTotal(books))).not.toContain(':null');
        }
      },
    ),
    { numRuns: 400 },
  );

  expect([...outcomes]).toEqual(expect.arrayContaining(['restored', 'cutShort', 'damaged', 'wrongRecord']));
});
