import { useCallback, useRef, useState } from 'react';
import type { OnProgress } from '../../domain/csv/progress';

const DRAW_EVERY_MS = 100;

/** How far a long job has come. Reporting pauses the job now and then, so that the screen can draw. */
export function useProgress(): [done: number, report: OnProgress] {
  const [done, setDone] = useState(0);
  const drawnAt = useRef(0);
  const report = useCallback(async (share: number) => {
    if (share > 0 && Math.abs(Date.now() - drawnAt.current) < DRAW_EVERY_MS) return;
    setDone(share);
    await new Promise((resolve) => setTimeout(resolve, 0));
    drawnAt.current = Date.now();
  }, []);
  return [done, report];
}
