import { isPlainDate, type PlainDate } from '../time/calendar';
import { parseDateTime, type DateCandidates } from './parseDateTime';

/** The year of a date that has none. It is a leap year, so that 29 February is valid. */
export const PLACEHOLDER_YEAR = 2000;

/** Consecutive rows at least this many months apart, such as December and January, are in adjacent years. */
const ROLLOVER_MONTHS = 10;

/** Parses a cell such as `4-May` or `14.05.` as a date in `PLACEHOLDER_YEAR`. */
export function parseYearlessDate(cell: string): DateCandidates | null {
  return parseDateTime(`${cell} ${PLACEHOLDER_YEAR}`)?.date ?? null;
}

function createYearTracker(firstYear: number): (date: PlainDate | null) => PlainDate | null {
  let year = firstYear;
  let previousMonth: number | undefined;
  return (placeholderDate) => {
    if (!placeholderDate) return null;
    const month = Number(placeholderDate.slice(5, 7));
    const monthChange = month - (previousMonth ?? month);
    if (Math.abs(monthChange) >= ROLLOVER_MONTHS) year -= Math.sign(monthChange);
    previousMonth = month;
    const date = `${year}${placeholderDate.slice(4)}`;
    return isPlainDate(date) ? date : null;
  };
}

/** The returned function gives results of `parseYearlessDate` their real year. Call it in row order. */
export function createYearAssigner(firstYear: number): (candidates: DateCandidates) => DateCandidates {
  const trackDayFirst = createYearTracker(firstYear);
  const trackMonthFirst = createYearTracker(firstYear);
  const trackYearFirst = createYearTracker(firstYear);
  return ({ dayFirst, monthFirst, yearFirst }) => ({
    dayFirst: trackDayFirst(dayFirst),
    monthFirst: trackMonthFirst(monthFirst),
    yearFirst: trackYearFirst(yearFirst),
  });
}
