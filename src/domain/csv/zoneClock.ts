import { DateTime } from 'luxon';
import { addDays, DAY_MS, type Instant, type PlainDate } from '../time/calendar';
import { remembering } from './remembering';

export interface ZoneClock {
  /** How far the zone's clocks are ahead of UTC, in milliseconds. */
  offsetAt(instant: Instant): number;
  dateAt(instant: Instant): PlainDate;
  /** When the clocks show `wall`, which is written as if it were UTC. Of a repeated hour it takes the first. */
  instantOf(wall: number): Instant;
}

/** A zone for work on many rows. Luxon is slow, so it is asked once a day, except on days when clocks change. */
export function zoneClock(zone: string): ZoneClock {
  const ask = (instant: Instant): number =>
    Math.round(DateTime.fromMillis(instant, { zone }).offset) * 60_000;
  const offsetOnDay = remembering((day: number) => ask(day * DAY_MS));
  const dateOfDay = remembering((day: number) => addDays('1970-01-01', day));

  function offsetAt(instant: Instant): number {
    const day = Math.floor(instant / DAY_MS);
    const offset = offsetOnDay(day);
    return offset === offsetOnDay(day + 1) ? offset : ask(instant);
  }

  return {
    offsetAt,
    dateAt: (instant) => dateOfDay(Math.floor((instant + offsetAt(instant)) / DAY_MS)),
    instantOf(wall) {
      const day = Math.floor(wall / DAY_MS);
      const before = offsetOnDay(day - 1);
      const after = offsetOnDay(day + 2);
      const changed =
        before !== after && offsetAt(wall - before) === after && offsetAt(wall - after) === after;
      return wall - (changed ? after : before);
    },
  };
}
