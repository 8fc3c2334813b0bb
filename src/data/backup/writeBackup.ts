import {
  backedUpTables,
  CLOSING_TEXT,
  openingText,
  recordText,
  type BackedUpTable,
} from '../../domain/backup/format';
import type { OnProgress } from '../../domain/csv/progress';
import { sumOf } from '../../domain/collections';
import type { Instant } from '../../domain/time/calendar';
import type { AppFile, Files } from '../../services/files';
import { toRecord, type SqlValue } from '../store/columns';
import type { Reader } from '../store/reader';
import { readCounts } from './counts';

/** Pages are sized by their text, because one logo or invoice can outweigh a thousand entries. */
const PAGE_CHARACTERS = 100_000;
const FIRST_PAGE_ROWS = 4;

/** Hands over a table's records as JSON, in the order they were added, which a restore then keeps. */
async function forEachPage(
  reader: Reader,
  table: BackedUpTable,
  onPage: (lines: string[]) => Promise<void>,
): Promise<void> {
  let after = 0;
  let limit = FIRST_PAGE_ROWS;
  for (;;) {
    const rows = await reader.rows<Record<string, SqlValue> & { _place: number }>(
      `select rowid as _place, * from ${table} where rowid > ? order by rowid limit ${limit}`,
      [after],
    );
    const last = rows.at(-1);
    if (!last) return;
    const lines = rows.map((row) => recordText(toRecord(table, row)));
    await onPage(lines);
    after = last._place;
    limit = Math.ceil(rows.length * Math.min(4, PAGE_CHARACTERS / sumOf(lines, (line) => line.length)));
  }
}

/**
 * Writes the books to a file, a record to a line, holding one page at a time. A failure leaves no file.
 * The caller sees to it that no write comes between the pages.
 */
export async function writeBackup(
  reader: Reader,
  files: Files,
  { file, savedAt }: { file: AppFile; savedAt: Instant },
  onProgress?: OnProgress,
): Promise<void> {
  const total = sumOf(Object.values(await readCounts(reader)), (count) => count);
  let written = 0;
  try {
    await files.write(file, openingText(savedAt));
    for (const [index, table] of backedUpTables.entries()) {
      await files.append(file, `${index > 0 ? '\n],' : ''}\n"${table}":[`);
      let separator = '\n';
      await forEachPage(reader, table, async (lines) => {
        await files.append(file, separator + lines.join(',\n'));
        separator = ',\n';
        written += lines.length;
        await onProgress?.(written / total);
      });
    }
    await files.append(file, `\n]\n${CLOSING_TEXT}\n`);
  } catch (error) {
    await files.remove(file);
    throw error;
  }
}
