import type { Instant, Span } from './calendar';
import { MAX_ENTRY_MS } from './durations';

export type SpanProblem = 'endNotAfterStart' | 'longerThanADay';

export function spanProblem({ start, end }: Span): SpanProblem | null {
  if (end <= start) return 'endNotAfterStart';
  return end - start > MAX_ENTRY_MS ? 'longerThanADay' : null;
}

export function wholeSecond(instant: Instant): Instant {
  return Math.floor(instant / 1000) * 1000;
}

/** A timer past 24 hours was most likely left running by mistake. */
export function isForgotten(startedAt: Instant, now: Instant): boolean {
  return wholeSecond(now) - startedAt > MAX_ENTRY_MS;
}

/** A span as entries of at most 24 hours, laid end to end. */
export function splitLongSpan({ start, end }: Span): Span[] {
  return Array.from({ length: Math.ceil((end - start) / MAX_ENTRY_MS) }, (_, index) => ({
    start: start + index * MAX_ENTRY_MS,
    end: Math.min(end, start + (index + 1) * MAX_ENTRY_MS),
  }));
}
