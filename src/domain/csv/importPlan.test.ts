import fc from 'fast-check';
import * as v from 'valibot';
import { timeFiles } from '../../../test/support/timeFiles';
import { planText } from '../../../test/support/timeParsing';
import { tables } from '../records/tables';
import { spanProblem } from '../time/entries';
import { createImportRecords } from './importRecords';

test('a randomly corrupted file never throws or yields an invalid record', async () => {
  const insertion = fc.oneof(
    fc.constantFrom(...'",;\n\r\0-:.\uFEFF\uD83D', '', '9999999999', '0000'),
    fc.string({ unit: 'binary', maxLength: 4 }),
    fc.constant('x'.repeat(11_000)),
  );
  const mutation = fc.record({ position: fc.nat(), deleteCount: fc.nat(12), insertion });
  const context = {
    importId: 'import',
    now: 0,
    today: '2027-01-07',
    settledThrough: null,
    existingTasks: [],
    existingProjectCount: 0,
    newId: () => 'id',
  };
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...Object.values(timeFiles)),
      fc.array(mutation, { minLength: 1, maxLength: 6 }),
      async (file, mutations) => {
        const corrupted = mutations.reduce((text, { position, deleteCount, insertion }) => {
          const index = position % text.length;
          return text.slice(0, index) + insertion + text.slice(index + deleteCount);
        }, file.text);

        const plan = await planText(corrupted, {
          zone: 'Europe/Berlin',
          dateOrder: 'dayFirst',
          durationUnit: 'hours',
        });
        const { clients, projects, tasks, entryBatches } = createImportRecords(plan, context);
        const entries = entryBatches.flatMap((createBatch) => createBatch());

        for (const [table, records] of Object.entries({ clients, projects, tasks, entries })) {
          expect(v.safeParse(v.array(tables[table]), records).issues).toBeUndefined();
        }
        expect(
          entries.filter((entry) => spanProblem({ start: entry.startedAt, end: entry.endedAt })),
        ).toEqual([]);
      },
    ),
    { numRuns: 1000 },
  );
});
