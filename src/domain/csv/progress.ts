import { chunksOf } from '../collections';

/** Hears how much is done, from 0 to 1. The work waits for it, which lets a screen draw. */
export type OnProgress = (done: number) => Promise<void> | void;

export const ROWS_PER_STEP = 2000;

/** Progress of one stage, as a share of the whole. */
export function stage(onProgress: OnProgress | undefined, from: number, to: number): OnProgress {
  return (done) => onProgress?.(from + done * (to - from));
}

export async function inSteps<Item>(
  items: readonly Item[],
  onProgress: OnProgress,
  work: (some: Item[]) => void,
): Promise<void> {
  const steps = chunksOf(items, ROWS_PER_STEP);
  for (const [index, some] of steps.entries()) {
    work(some);
    await onProgress((index + 1) / steps.length);
  }
}
