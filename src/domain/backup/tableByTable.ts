import { sumOf } from '../collections';
import { forEachBatch, scaleProgress, type OnProgress } from '../csv/progress';
import { backedUpTables, type BackedUpTable } from './format';

/** Goes through every table's records, some at a time, so that the screen can draw in between. */
export async function tableByTable<Item>(
  contents: Record<BackedUpTable, Item[]>,
  onProgress: OnProgress,
  visitorFor: (table: BackedUpTable) => (some: Item[]) => void,
): Promise<void> {
  const total = sumOf(backedUpTables, (table) => contents[table].length);
  let visited = 0;
  for (const table of backedUpTables) {
    const from = visited / total;
    visited += contents[table].length;
    await forEachBatch(contents[table], scaleProgress(onProgress, from, visited / total), visitorFor(table));
  }
}
