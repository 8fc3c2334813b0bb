import { sumOf } from '../collections';
import { weekdayOf, type Instant, type PlainDate, type Span } from './calendar';

/** A stretch of work. It has no end while its timer runs. */
export interface Worked {
  startedAt: Instant;
  endedAt: Instant | null;
}

function partsWithin(work: readonly Worked[], period: Span, now: Instant): Span[] {
  return work
    .map(({ startedAt, endedAt }) => ({
      start: Math.max(startedAt, period.start),
      end: Math.min(endedAt ?? now, period.end),
    }))
    .filter(({ start, end }) => end > start);
}

/** Parallel timers each count. */
export function trackedSeconds(work: readonly Worked[], period: Span, now: Instant): number {
  return Math.floor(sumOf(partsWithin(work, period, now), ({ start, end }) => end - start) / 1000);
}

/** Time when timers overlap counts once. */
export function secondsByTheClock(work: readonly Worked[], period: Span, now: Instant): number {
  let covered = 0;
  let reached = period.start;
  for (const { start, end } of partsWithin(work, period, now).sort((a, b) => a.start - b.start)) {
    covered += Math.max(0, end - Math.max(start, reached));
    reached = Math.max(reached, end);
  }
  return Math.floor(covered / 1000);
}

export function goalOn(date: PlainDate, goalSeconds: readonly number[]): number {
  return goalSeconds[weekdayOf(date) - 1] ?? 0;
}

/** Null on a day off. It says 100 only once the goal is really met. */
export function goalPercent(tracked: number, goal: number): number | null {
  if (goal === 0) return null;
  return Math.min(Math.round((tracked * 100) / goal), tracked < goal ? 99 : Infinity);
}
