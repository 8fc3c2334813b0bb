import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { copyFileSync, existsSync, mkdtempSync, rmSync, statSync, truncateSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { nodeFiles } from '../../dev/server/nodeFiles';
import { listCopies } from '../../src/data/backup/automaticCopies';
import { checkBackup } from '../../src/data/backup/checkBackup';
import { booksWith } from '../../test/support/books';
import { everyRow } from '../../test/support/everyRow';

export interface Setup {
  job: 'restore' | 'issue';
  database: string;
  backup: string;
}

export interface Mishap {
  killAfterMs?: number;
  /** No file can be written beyond this size, as if the disk ended there. */
  maxFileBytes?: number;
}

export interface Trial {
  /** The job's last word: started, saved or failed. */
  said: string;
  ms: number;
  /** It ended with SQLite's journal on disk, so in the middle of the transaction. */
  midTransaction: boolean;
  fingerprint: string;
  copies: number;
  databaseBytes: number;
}

const ULIMIT_BLOCK_BYTES = 512;

async function runJob(
  { job, backup }: Setup,
  folder: string,
  { killAfterMs, maxFileBytes }: Mishap,
): Promise<Pick<Trial, 'said' | 'ms'>> {
  const limit =
    maxFileBytes === undefined ? '' : `ulimit -f ${Math.floor(maxFileBytes / ULIMIT_BLOCK_BYTES)} && `;
  const command = [process.execPath, '--import', 'tsx', path.join(__dirname, 'job.ts'), job, folder, backup];
  const child = spawn('sh', ['-c', `${limit}exec "$@"`, 'sh', ...command], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const closed = once(child, 'close');
  let [said, startedAt, ms] = ['', 0, 0];
  let killing: NodeJS.Timeout | undefined;
  for await (said of createInterface(child.stdout)) {
    if (said === 'started') startedAt = performance.now();
    if (said === 'started' && killAfterMs !== undefined)
      killing = setTimeout(() => child.kill('SIGKILL'), killAfterMs);
    // The job waits for its input to end, so that a late kill still finds it alive.
    if (said !== 'started' && !killing) child.stdin.end();
    ms = performance.now() - startedAt;
  }
  await closed;
  assert.ok(said, 'The job never started');
  return { said, ms };
}

/** Of every row, once the file is known to be sound. The ids that issuing makes at random are left out. */
export async function fingerprintOf(database: string): Promise<string> {
  const books = await booksWith({}, database);
  assert.deepEqual(await books.rows('pragma integrity_check'), [{ integrity_check: 'ok' }]);
  const rows = await everyRow(books);
  const made = new Set([...(rows.invoices ?? []), ...(rows.allocations ?? [])].map(({ id }) => id));
  const text = JSON.stringify(rows, (_key, value) => (made.has(value) ? 'new id' : value));
  return createHash('sha256').update(text).digest('hex');
}

/** Runs the job on a copy of the database, and then opens what is left as the next launch would. */
export async function runTrial(setup: Setup, mishap: Mishap): Promise<Trial> {
  const folder = mkdtempSync(path.join(path.dirname(setup.database), 'trial-'));
  const database = path.join(folder, 'books.db');
  copyFileSync(setup.database, database);

  const run = await runJob(setup, folder, mishap);
  const midTransaction = existsSync(`${database}-journal`);
  const fingerprint = await fingerprintOf(database);
  const files = nodeFiles(folder);
  const copies = await listCopies(files);
  for (const { file } of copies) await checkBackup(await files.read(file));

  const databaseBytes = statSync(database).size;
  // The adapter cannot be closed, and an open file keeps its space even once it is removed.
  truncateSync(database);
  rmSync(folder, { recursive: true });
  return { ...run, midTransaction, fingerprint, copies: copies.length, databaseBytes };
}
