import { spanOfDates, type DateRange } from '../../domain/time/calendar';
import type { Reader } from '../store/reader';
import type { ExportKind } from './exportCsv';
import { readTimeTotals } from './exportedTime';

export type ExportTotals = { count: number } & { kind: 'time'; seconds: number };

/** What a file would hold. */
export async function readExportTotals(
  reader: Reader,
  kind: ExportKind,
  range: DateRange,
  zone: string,
): Promise<ExportTotals> {
  return { kind, ...(await readTimeTotals(reader, spanOfDates(range, zone))) };
}
