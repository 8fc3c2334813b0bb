import { importTime } from '../../src/data/csv/importTime';
import type { Books } from '../../src/data/store/books';
import type { TargetNames } from '../../src/domain/csv/names';
import type { OnProgress } from '../../src/domain/csv/progress';
import { createFallbackNames } from '../../src/features/csv/importMessages';
import type { Services } from '../../src/services/services';
import { testServices } from './services';
import { parseText } from './timeParsing';

interface Options {
  zone?: string;
  settledThrough?: string | null;
  customNames?: TargetNames;
  services?: Services;
  onProgress?: OnProgress;
}

/** Imports a file that has no missing fields and no ambiguities. */
export async function importText(
  books: Books,
  text: string,
  { zone = 'UTC', settledThrough = null, customNames, services = testServices(), onProgress }: Options = {},
) {
  const { isComplete, entries } = await parseText(text, { zone });
  expect(isComplete).toBe(true);
  const { custom, defaults } = createFallbackNames();
  const fallbackNames = { custom: customNames ?? custom, defaults };
  return importTime(
    books,
    services,
    { fileName: 'time.csv', entries, fallbackNames, settledThrough },
    onProgress,
  );
}

/** Each row has the columns Date, Client, Project, Task and Hours. */
export const buildTimesheet = (...rows: string[]) => ['Date,Client,Project,Task,Hours', ...rows].join('\n');
