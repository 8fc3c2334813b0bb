import { entryDefaults, type Entry } from '../../domain/records/work';
import { dateAt, spanOfDay, type Instant, type PlainDate } from '../../domain/time/calendar';
import { readProjectNames } from '../projects/projectNames';
import type { Reader } from '../store/reader';
import type { EntryDetails } from './entries';
import { readEntriesIn } from './listedEntries';

/** What the entry editor opens with. An end equal to the start is still to be filled in. */
export interface EntryStart {
  stored: Entry | null;
  details: EntryDetails;
  /** Work logged for today has usually just ended, so a typed duration moves its start. */
  endsNow: boolean;
}

interface Wanted {
  entryId?: string;
  stopping?: boolean;
  projectId?: string;
  date?: PlainDate;
}

const MINUTE = 60_000;
const NINE_O_CLOCK = 9 * 60 * MINUTE;

/** On another day, new work follows that day's last entry, or else starts in the morning. */
async function readFreeStart(reader: Reader, date: PlainDate, zone: string): Promise<Instant> {
  const day = spanOfDay(date, zone);
  const ends = (await readEntriesIn(reader, day)).map(
    ({ endedAt }) => Math.ceil((endedAt ?? 0) / MINUTE) * MINUTE,
  );
  return Math.max(day.start + NINE_O_CLOCK, ...ends.filter((end) => end < day.end));
}

export async function readEntryStart(
  reader: Reader,
  wanted: Wanted,
  now: Instant,
  zone: string,
): Promise<EntryStart> {
  if (wanted.entryId) {
    const stored = await reader.get('entries', wanted.entryId);
    const { projectId, taskId, startedAt, note, billable } = stored;
    const endedAt = stored.endedAt ?? (wanted.stopping ? startedAt : null);
    return { stored, details: { projectId, taskId, startedAt, endedAt, note, billable }, endsNow: false };
  }
  const projectId = wanted.projectId ?? (await readProjectNames(reader))[0]?.id ?? '';
  const otherDay = wanted.date !== dateAt(now, zone) && wanted.date;
  const startedAt = otherDay ? await readFreeStart(reader, otherDay, zone) : now - (now % MINUTE);
  const { taskId, note, billable } = entryDefaults;
  return {
    stored: null,
    details: { projectId, taskId, note, billable, startedAt, endedAt: startedAt },
    endsNow: !otherDay,
  };
}
