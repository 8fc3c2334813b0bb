import { tableNames, type RecordOf, type Table } from '../records/tables';
import type { Instant } from '../time/calendar';

export const BACKUP_FORMAT = 'freelancer-tracker-backup';
export const BACKUP_VERSION = 1;
export const BACKUP_MIME_TYPE = 'application/json';
export const FILE_PREFIX = 'freelancer-tracker';
export const MAX_BACKUP_BYTES = 100_000_000;

/** Reference rates come with the app, so a backup leaves them out and a restore leaves them alone. */
export type BackedUpTable = Exclude<Table, 'referenceRates'>;
export const backedUpTables = tableNames.filter((table) => table !== 'referenceRates');

export type Contents = { [Name in BackedUpTable]: RecordOf<Name>[] };
export type Counts = Record<BackedUpTable, number>;

export interface Backup {
  savedAt: Instant;
  tables: Contents;
}

/** The text before the tables. It names the format first, so that a file cut short is still recognised. */
export function openingText(savedAt: Instant): string {
  const date = new Date(savedAt).toISOString();
  return `{"format":"${BACKUP_FORMAT}","version":${BACKUP_VERSION},"savedAt":"${date}","tables":{`;
}

/** JSON in plain ASCII: one other character would double the memory that the whole file takes when it is read. */
export function recordText(record: object): string {
  const escaped = (character: string): string =>
    `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
  return JSON.stringify(record).replace(/[^ -~]/g, escaped);
}

/** The text after the tables, which tells a damaged file from one that was cut short. */
export const CLOSING_TEXT = '},"complete":true}';
