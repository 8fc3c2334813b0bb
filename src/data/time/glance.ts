import type { Settings } from '../../domain/records/settings';
import { DAY_MS, type Instant } from '../../domain/time/calendar';
import type { WidgetFacts } from '../../domain/time/widget';
import { readSettings } from '../settings';
import type { Reader } from '../store/reader';
import { readEntriesIn, type ListedEntry } from './listedEntries';
import { readRunningTimers } from './timers';

/** What can be seen without opening the app: on the widget, and in notifications. */
export interface Glance {
  timers: ListedEntry[];
  settings: Settings;
  widget: WidgetFacts;
}

export async function readGlance(reader: Reader, now: Instant): Promise<Glance> {
  // Two days back covers "today" in every zone that the phone could move to.
  const recently = { start: now - 2 * DAY_MS, end: Number.MAX_SAFE_INTEGER };
  const [timers, entries, settings] = await Promise.all([
    readRunningTimers(reader),
    readEntriesIn(reader, recently),
    readSettings(reader),
  ]);
  const latest = timers.at(-1);
  const widget = {
    activeProject: latest?.projectName ?? null,
    startedAt: latest?.startedAt ?? null,
    goalSeconds: settings.goalSeconds,
    work: [...timers, ...entries].map(({ startedAt, endedAt }) => ({ startedAt, endedAt })),
  };
  return { timers, settings, widget };
}
