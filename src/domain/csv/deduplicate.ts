import { groupBy } from '../collections';
import { memoize } from '../memoize';
import type { Entry } from '../records/work';
import type { Instant } from '../time/calendar';
import { normalizeName, type FallbackNames, type TargetNames } from './names';
import type { ParsedEntry } from './parsedEntries';
import { forEachBatch, type OnProgress } from './progress';

/** An entry in the database, with the names of its client and project. */
export type ExistingEntry = Pick<Entry, 'startedAt' | 'endedAt' | 'importKey'> & TargetNames;

export interface KeyedEntry {
  entry: ParsedEntry;
  importKey: string;
}

/** FNV-1a. Hashes are compared only between entries with the same start and duration, so 32 bits suffice. */
function hashText(text: string): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++)
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return (hash >>> 0).toString(36);
}

/**
 * A key holds the start, duration and project, then `/` and the client if there is one. The task and note are
 * included only for rows without a time of day, so editing a timed row's note does not make it a new entry.
 */
function createImportKeyBuilder(customNames: TargetNames): (entry: ParsedEntry) => string {
  const hashName = memoize((name: string) => hashText(normalizeName(name)));
  return ({ row: { interval, client, project, task, note }, partIndex }) => {
    const textHash = interval.start === null ? hashText(normalizeName(`${task}|${note}`)) : '';
    const owner = (client || customNames.client) + (project ? '' : customNames.project);
    const ownerSuffix = owner ? `/${hashName(owner)}` : '';
    return [interval.startKey, interval.seconds, partIndex, hashName(project), textHash + ownerSuffix].join(
      ' ',
    );
  };
}

/** Returns a cheap test that is false for any existing entry that cannot be a duplicate of one of `entries`. */
export function createCandidateFilter(entries: readonly ParsedEntry[]): (existing: ExistingEntry) => boolean {
  const starts = new Set(entries.map(({ start }) => start));
  const startKeys = new Set(entries.map(({ row }) => row.interval.startKey));
  return ({ startedAt, importKey }) =>
    starts.has(startedAt) || startKeys.has(importKey?.split(' ', 1)[0] ?? '');
}

/**
 * Returns the entries that are not in the database. An existing entry matches at most one parsed entry, so
 * identical rows are all imported, but only once.
 */
export async function filterNewEntries(
  entries: readonly ParsedEntry[],
  existingEntries: readonly ExistingEntry[],
  {
    fallbackNames,
    resolveNames,
  }: { fallbackNames: FallbackNames; resolveNames: (entry: ParsedEntry) => TargetNames },
  onProgress?: OnProgress,
): Promise<KeyedEntry[]> {
  const buildImportKey = createImportKeyBuilder(fallbackNames.custom);
  const getNormalizedName = memoize(normalizeName);
  const unmatched = new Set(existingEntries);
  let newEntries: KeyedEntry[] = [];
  await forEachBatch(entries, onProgress, (batch) => {
    for (const entry of batch) newEntries.push({ entry, importKey: buildImportKey(entry) });
  });

  function removeMatches(
    getExistingKey: (entry: ExistingEntry) => string | null | undefined,
    getNewKey: (entry: KeyedEntry) => string | null,
  ): void {
    if (newEntries.length === 0 || unmatched.size === 0) return;
    const unmatchedByKey = groupBy([...unmatched], getExistingKey);
    newEntries = newEntries.filter((entry) => {
      const key = getNewKey(entry);
      const duplicate = key === null ? undefined : unmatchedByKey.get(key)?.pop();
      if (duplicate) unmatched.delete(duplicate);
      return !duplicate;
    });
  }

  const getImportKey = ({ importKey }: ExistingEntry | KeyedEntry): string | null => importKey;
  const buildSpanKey = (client: string, project: string, start: Instant, end: Instant | null): string =>
    [start, end, getNormalizedName(client), getNormalizedName(project)].join('\n');
  const getExistingSpanKey = ({ client, project, startedAt, endedAt }: ExistingEntry): string =>
    buildSpanKey(client, project, startedAt, endedAt);
  function getNewSpanKey({ entry }: KeyedEntry, clientOverride?: string): string | null {
    if (entry.row.interval.start === null) return null;
    const { client, project } = resolveNames(entry);
    return buildSpanKey(clientOverride ?? client, project, entry.start, entry.end);
  }

  removeMatches(getImportKey, getImportKey);
  // This file has no client column, but an earlier one had.
  removeMatches(({ importKey }) => importKey?.split('/')[0], getImportKey);
  // The same span on the same project: the app's own export, or work that was tracked in both apps.
  removeMatches(getExistingSpanKey, getNewSpanKey);
  // This file has a client column, but an earlier one had none.
  removeMatches(getExistingSpanKey, (entry) => getNewSpanKey(entry, fallbackNames.defaults.client));
  return newEntries;
}
