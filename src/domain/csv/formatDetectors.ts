import { daysBetween } from '../time/calendar';
import type { DatedRow } from './datedRows';
import { dateOrders, DAY_SECONDS, type DateCandidates, type DateOrder } from './parseDateTime';
import { convertToSeconds, durationUnits, type DurationUnit, type ParsedDuration } from './parseDurationCell';

/** A cell with more than one valid interpretation. */
export interface AmbiguousCell {
  line: number;
  value: string;
}

export interface AmbiguousDate extends AmbiguousCell {
  candidates: DateCandidates;
}

/** Detects a format that applies to the whole file. */
interface FormatDetector<Format, Ambiguity> {
  addRow(row: DatedRow): void;
  /** Has `format` if the rows determine it, else the first `ambiguity`, and neither if the format has no effect. */
  getResult(): { format?: Format; ambiguity?: Ambiguity };
}

function createResult<Format, Ambiguity>(
  evidence: Set<Format>,
  ambiguity: Ambiguity | undefined,
): { format?: Format; ambiguity?: Ambiguity } {
  return evidence.size === 1 ? { format: [...evidence][0] } : { ambiguity };
}

/** A day above 12 determines the order. Without one, an overnight row does, such as 03/04 to 04/04. */
export function createDateOrderDetector(): FormatDetector<DateOrder, AmbiguousDate> {
  const validOrders = new Set(dateOrders);
  const overnightOrders = new Set<DateOrder>();
  let ambiguity: AmbiguousDate | undefined;

  function addDate(line: number, value: string, candidates: DateCandidates | null): void {
    if (!candidates) return;
    for (const order of validOrders) {
      if (!candidates[order]) validOrders.delete(order);
    }
    const { dayFirst, monthFirst, yearFirst } = candidates;
    const dependsOnOrder = dayFirst !== monthFirst || (yearFirst !== null && yearFirst !== dayFirst);
    if (dependsOnOrder) ambiguity ??= { line, value, candidates };
  }

  return {
    addRow({ line, cells, start, end }) {
      addDate(line, cells.date || cells.start, start.date);
      addDate(line, cells.endDate || cells.end, end.date);
      if (!ambiguity) return;
      for (const order of dateOrders) {
        const startDate = start.date?.[order];
        const endDate = end.date?.[order];
        if (startDate && endDate && startDate !== endDate && daysBetween(startDate, endDate) === 1) {
          overnightOrders.add(order);
        }
      }
    },
    getResult: () => createResult(validOrders.size > 1 ? overnightOrders : validOrders, ambiguity),
  };
}

/** Detects the unit of unitless durations by comparing them with the rows' start and end times. */
export function createDurationUnitDetector(
  parseDuration: (cell: string) => ParsedDuration | null,
): FormatDetector<DurationUnit, AmbiguousCell> {
  const matchingUnits = new Set<DurationUnit>();
  let ambiguity: AmbiguousCell | undefined;
  return {
    addRow({ line, cells, start, end }) {
      const duration = parseDuration(cells.duration);
      if (!duration || !('unitless' in duration)) return;
      // Small numbers are hours. 15 or 45 could also be minutes, but 15.5 is unlikely to be.
      const threshold = Number.isInteger(duration.unitless) ? 15 : 24;
      if (duration.unitless >= threshold) ambiguity ??= { line, value: cells.duration };
      if (start.time === null || end.time === null) return;
      const elapsedSeconds = (end.time - start.time + DAY_SECONDS) % DAY_SECONDS;
      const matchingUnit = durationUnits.find(
        (unit) => Math.abs(convertToSeconds(duration, unit) - elapsedSeconds) < elapsedSeconds / 4,
      );
      if (matchingUnit) matchingUnits.add(matchingUnit);
    },
    getResult: () => createResult(matchingUnits, ambiguity),
  };
}
