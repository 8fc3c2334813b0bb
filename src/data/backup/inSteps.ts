import { backedUpTables, type BackedUpTable, type OnStep } from '../../domain/backup/format';
import { chunksOf, sumOf } from '../../domain/collections';

const RECORDS_A_STEP = 900;

/** The part of a job that runs from one share of the whole to another. */
export function stage(onStep: OnStep | undefined, from: number, to: number): OnStep {
  return (done) => onStep?.(from + (to - from) * done);
}

/** Goes through every table's records a chunk at a time, so that the screen can draw in between. */
export async function inSteps<Item>(
  contents: Record<BackedUpTable, Item[]>,
  onStep: OnStep,
  visitorFor: (table: BackedUpTable) => (chunk: Item[], offset: number) => void,
): Promise<void> {
  const total = sumOf(backedUpTables, (table) => contents[table].length);
  let visited = 0;
  for (const table of backedUpTables) {
    const visit = visitorFor(table);
    for (const [index, chunk] of chunksOf(contents[table], RECORDS_A_STEP).entries()) {
      visit(chunk, index * RECORDS_A_STEP);
      visited += chunk.length;
      await onStep(visited / total);
    }
  }
}
