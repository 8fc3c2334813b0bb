import { dateAt, spanOfDay, type Instant } from './calendar';
import { goalOn, goalPercent, trackedSeconds, type Worked } from './goal';

/** Enough for the widget to work out any moment's figures by itself. */
export interface WidgetFacts {
  /** The project of the timer that was started last. */
  activeProject: string | null;
  startedAt: Instant | null;
  /** Monday first. */
  goalSeconds: readonly number[];
  /** Running timers and recent entries. */
  work: readonly Worked[];
}

export interface WidgetSnapshot extends WidgetFacts {
  v: 1;
  writtenAt: Instant;
  /** These two are as of `writtenAt`, and go stale. */
  todayHours: number;
  goalPct: number | null;
}

export interface WidgetFigures {
  elapsedSeconds: number;
  otherTimers: number;
  todaySeconds: number;
  goalSeconds: number;
  goalPct: number | null;
}

/** What the widget shows at a moment. WidgetFigures.kt and WidgetFigures.swift do the same on the phones. */
export function widgetFigures(facts: WidgetFacts, now: Instant, zone: string): WidgetFigures {
  const today = dateAt(now, zone);
  const todaySeconds = trackedSeconds(facts.work, spanOfDay(today, zone), now);
  const goalSeconds = goalOn(today, facts.goalSeconds);
  return {
    elapsedSeconds: Math.max(0, Math.floor((now - (facts.startedAt ?? now)) / 1000)),
    otherTimers: Math.max(0, facts.work.filter(({ endedAt }) => endedAt === null).length - 1),
    todaySeconds,
    goalSeconds,
    goalPct: goalPercent(todaySeconds, goalSeconds),
  };
}

export function widgetSnapshot(facts: WidgetFacts, now: Instant, zone: string): WidgetSnapshot {
  const { todaySeconds, goalPct } = widgetFigures(facts, now, zone);
  return { v: 1, ...facts, writtenAt: now, todayHours: todaySeconds / 3600, goalPct };
}
