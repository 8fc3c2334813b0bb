import { digitsOf } from '../money/currencies';
import { scale, toPlainNumber, type Minor } from '../money/exact';
import { DAY_MS, type Instant } from '../time/calendar';
import { hoursAndMinutes, stopwatch } from '../time/durations';
import type { Cell, Layout } from './writeCsv';
import { zoneClock } from './zoneClock';

export interface ProjectNames {
  client: string;
  project: string;
  parent: string;
  platform: string;
}

export interface ExportedEntry extends ProjectNames {
  startedAt: Instant;
  endedAt: Instant;
  task: string;
  note: string;
  billable: boolean;
  hourlyRate: Minor | null;
  currency: string;
  invoice: string;
}

function money(amount: Minor | null, currency: string): Cell {
  return amount === null ? '' : { number: toPlainNumber(amount, digitsOf(currency)) };
}

/** Times are the zone's. With the offset beside them, the file reads back the same in any other zone. */
export function timeLayout(zone: string): Layout<ExportedEntry> {
  const { dateAt, offsetAt } = zoneClock(zone);
  const timeAt = (instant: Instant): string =>
    stopwatch(((instant + offsetAt(instant) + DAY_MS) % DAY_MS) / 1000).padStart(8, '0');
  const secondsOf = ({ startedAt, endedAt }: ExportedEntry): number => (endedAt - startedAt) / 1000;
  return {
    'Start date': ({ startedAt }) => dateAt(startedAt),
    'Start time': ({ startedAt }) => timeAt(startedAt),
    'End date': ({ endedAt }) => dateAt(endedAt),
    'End time': ({ endedAt }) => timeAt(endedAt),
    Duration: (entry) => stopwatch(secondsOf(entry)),
    'Duration (decimal)': (entry) => ({ number: toPlainNumber(scale(secondsOf(entry), 10_000, 3600), 4) }),
    Client: ({ client }) => client,
    Project: ({ project }) => project,
    'Parent project': ({ parent }) => parent,
    Task: ({ task }) => task,
    Note: ({ note }) => note,
    Billable: ({ billable }) => (billable ? 'Yes' : 'No'),
    'Hourly rate': ({ hourlyRate, currency }) => money(hourlyRate, currency),
    Currency: ({ currency }) => currency,
    Invoice: ({ invoice }) => invoice,
    'UTC offset'({ startedAt }) {
      const offset = offsetAt(startedAt) / 1000;
      return `UTC${offset < 0 ? '-' : '+'}${hoursAndMinutes(Math.abs(offset)).padStart(5, '0')}`;
    },
  };
}
