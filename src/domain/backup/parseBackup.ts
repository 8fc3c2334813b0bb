import * as v from 'valibot';
import { instant, positive } from '../records/fields';
import type { Instant } from '../time/calendar';
import {
  backedUpTables,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  CLOSING_TEXT,
  openingText,
  type BackedUpTable,
} from './format';
import { BadBackup, type FileProblem } from './problems';

export type UncheckedContents = Record<BackedUpTable, unknown[]>;

const anyVersion = v.object({ format: v.literal(BACKUP_FORMAT), version: v.optional(v.unknown()) });

const thisVersion = v.object({
  version: v.literal(BACKUP_VERSION),
  savedAt: v.pipe(v.string(), v.isoTimestamp(), v.transform(Date.parse), instant),
  tables: v.record(v.string(), v.unknown()),
});

function whyNotJson(text: string): FileProblem {
  const squeezed = (part: string): string => part.replace(/\s/g, '');
  const start = squeezed(text.slice(0, 200));
  if (start === '') return 'empty';
  if (!start.startsWith(`{"format":"${BACKUP_FORMAT}"`) && !openingText(0).startsWith(start))
    return 'notABackup';
  return squeezed(text.slice(-200)).includes(CLOSING_TEXT) ? 'damaged' : 'cutShort';
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new BadBackup({ cause: whyNotJson(text) });
  }
}

/** Reads all but the records themselves, or throws `BadBackup`. */
export function parseBackup(text: string): { savedAt: Instant; tables: UncheckedContents } {
  // A byte-order mark counts as white space.
  const json = parseJson(text.trimStart());
  if (!v.is(anyVersion, json)) throw new BadBackup({ cause: 'notABackup' });
  if (v.is(positive, json.version) && json.version > BACKUP_VERSION)
    throw new BadBackup({ cause: 'newerVersion' });
  const parsed = v.safeParse(thisVersion, json);
  if (!parsed.success) throw new BadBackup({ cause: 'damaged' });

  const { savedAt, tables } = parsed.output;
  for (const table of backedUpTables) {
    const records = tables[table];
    if (!Array.isArray(records) || (table === 'settings' && records.length === 0))
      throw new BadBackup({ cause: 'missingTable', table });
  }
  return { savedAt, tables: tables as UncheckedContents };
}
