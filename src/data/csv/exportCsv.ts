import { timeLayout } from '../../domain/csv/exportLayouts';
import type { OnProgress } from '../../domain/csv/progress';
import { csvHeading, csvLines, type DecimalMark } from '../../domain/csv/writeCsv';
import { spanOfDates, type DateRange } from '../../domain/time/calendar';
import type { AppFile, Files } from '../../services/files';
import type { Books } from '../store/books';
import type { Reader } from '../store/reader';
import { forEachPageOfTime, readTimeTotals } from './exportedTime';

export const exportKinds = ['time'] as const;
export type ExportKind = (typeof exportKinds)[number];

export const ALL_TIME: DateRange = { first: '1900-01-01', last: '9998-12-31' };

export interface ExportRequest {
  kind: ExportKind;
  range: DateRange;
  zone: string;
  mark: DecimalMark;
}

type Writer = (
  reader: Reader,
  request: ExportRequest,
  add: (text: string, done: number) => Promise<void>,
) => Promise<void>;

const writers: Record<ExportKind, Writer> = {
  async time(reader, { range, zone, mark }, add) {
    const span = spanOfDates(range, zone);
    const layout = timeLayout(zone);
    const { count } = await readTimeTotals(reader, span);
    let written = 0;
    await add(csvHeading(layout, mark), 0);
    await forEachPageOfTime(reader, span, (entries) => {
      written += entries.length;
      return add(csvLines(layout, entries, mark), written / (count || 1));
    });
  },
};

function fileNameOf({ kind, range: { first, last } }: ExportRequest): string {
  return `${kind}${first === ALL_TIME.first ? '' : `-from-${first}`}${last === ALL_TIME.last ? '' : `-to-${last}`}.csv`;
}

/** Writes the file where it can be shared from, out of one consistent read. */
export async function exportCsv(
  books: Books,
  files: Files,
  request: ExportRequest,
  onProgress?: OnProgress,
): Promise<AppFile> {
  const file: AppFile = { folder: 'cache', path: `export/${fileNameOf(request)}` };
  await files.write(file, '');
  await books.readConsistently((reader) =>
    writers[request.kind](reader, request, async (text, done) => {
      await files.append(file, text);
      await onProgress?.(done);
    }),
  );
  return file;
}
