import { DateTime } from 'luxon';
import { memoize } from '../memoize';
import { addDays, DAY_MS, type Instant, type PlainDate } from './calendar';

export interface ZoneConverter {
  /** The UTC offset in milliseconds. */
  getOffset(instant: Instant): number;
  toDate(instant: Instant): PlainDate;
  /** `localTime` is a local date and time encoded as if it were UTC. In a DST overlap, returns the earlier instant. */
  toInstant(localTime: number): Instant;
}

/** Zone conversions for many instants. Luxon is slow, so offsets are cached per day, except on days of a DST transition. */
export function createZoneConverter(zone: string): ZoneConverter {
  const computeOffset = (instant: Instant): number =>
    Math.round(DateTime.fromMillis(instant, { zone }).offset) * 60_000;
  const getDayOffset = memoize((epochDay: number) => computeOffset(epochDay * DAY_MS));
  const formatEpochDay = memoize((epochDay: number) => addDays('1970-01-01', epochDay));

  function getOffset(instant: Instant): number {
    const epochDay = Math.floor(instant / DAY_MS);
    const offset = getDayOffset(epochDay);
    return offset === getDayOffset(epochDay + 1) ? offset : computeOffset(instant);
  }

  return {
    getOffset,
    toDate: (instant) => formatEpochDay(Math.floor((instant + getOffset(instant)) / DAY_MS)),
    toInstant(localTime) {
      const epochDay = Math.floor(localTime / DAY_MS);
      const offsetBefore = getDayOffset(epochDay - 1);
      const offsetAfter = getDayOffset(epochDay + 2);
      const isAfterTransition =
        offsetBefore !== offsetAfter &&
        getOffset(localTime - offsetBefore) === offsetAfter &&
        getOffset(localTime - offsetAfter) === offsetAfter;
      return localTime - (isAfterTransition ? offsetAfter : offsetBefore);
    },
  };
}
