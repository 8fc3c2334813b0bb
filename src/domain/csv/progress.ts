import { chunksOf } from '../collections';

/** Receives the completed fraction, from 0 to 1. Callers await it, so that it can yield to the UI. */
export type OnProgress = (fraction: number) => Promise<void> | void;

/** Small enough for a batch's temporary objects to die in the young generation, which lowers peak memory. */
export const BATCH_SIZE = 100;

/** Maps the progress of one phase onto the range `from` to `to` of the whole operation. */
export function scaleProgress(onProgress: OnProgress | undefined, from: number, to: number): OnProgress {
  return (fraction) => onProgress?.(from + fraction * (to - from));
}

export async function forEachBatch<Item>(
  items: readonly Item[],
  onProgress: OnProgress | undefined,
  processBatch: (batch: Item[]) => void,
): Promise<void> {
  const batches = chunksOf(items, BATCH_SIZE);
  for (const [index, batch] of batches.entries()) {
    processBatch(batch);
    await onProgress?.((index + 1) / batches.length);
  }
}
