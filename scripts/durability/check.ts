/**
 * Interrupts restores and invoice issues, by killing the process or by denying it disk space, and checks
 * that the books are then exactly the old ones or exactly the new. Prints a line of JSON for each kind.
 */
import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { nodeFiles, pathOf } from '../../dev/server/nodeFiles';
import { writeBackup } from '../../src/data/backup/writeBackup';
import { booksWith, type Records } from '../../test/support/books';
import { aClient, anEntry, aPayment, aProject, aRevision, at, HOUR } from '../../test/support/records';
import { fingerprintOf, runTrial, type Mishap, type Setup, type Trial } from './trial';

function countsAskedFor(): Record<'kills' | 'full-disks' | 'entries', number> {
  const { values } = parseArgs({
    options: {
      kills: { type: 'string', default: '100' },
      'full-disks': { type: 'string', default: '100' },
      entries: { type: 'string', default: '10000' },
    },
  });
  for (const [name, value] of Object.entries(values))
    assert.match(value, /^\d+$/, `--${name} takes a whole number`);
  return {
    kills: Number(values.kills),
    'full-disks': Number(values['full-disks']),
    entries: Number(values.entries),
  };
}

function recordsOf(entries: number, note: string): Records {
  return {
    clients: [aClient({ notes: note })],
    projects: [aProject()],
    entries: Array.from({ length: entries }, (_, index) =>
      anEntry({ note, startedAt: at('2027-01-01T00:00') - index * HOUR }),
    ),
    revisions: [aRevision()],
    payments: [aPayment({ note })],
  };
}

async function prepareFiles(folder: string, entries: number): Promise<Omit<Setup, 'job'>> {
  const database = path.join(folder, 'books.db');
  await booksWith(recordsOf(entries, 'Old'), database);
  const file = { folder: 'cache', path: 'backup.json' } as const;
  await writeBackup(await booksWith(recordsOf(entries * 1.5, 'New')), nodeFiles(folder), {
    file,
    savedAt: Date.now(),
  });
  return { database, backup: pathOf(folder, file) };
}

/** One random point in each equal part of the job, and a little past its end, so that a few still cover it. */
function pointsAcross(count: number): number[] {
  return Array.from({ length: count }, (_, index) => ((index + Math.random()) / count) * 1.2);
}

async function checkJob(setup: Setup, kills: number, fullDisks: number): Promise<void> {
  const oldBooks = await fingerprintOf(setup.database);
  const whole = await runTrial(setup, {});
  assert.ok(whole.said === 'saved' && whole.fingerprint !== oldBooks, 'Left alone, the job changed nothing');

  function stateAfter(trial: Trial, mishap: Mishap): 'old' | 'new' {
    const when = `in a ${setup.job} with ${JSON.stringify(mishap)}`;
    if (trial.fingerprint === oldBooks) {
      assert.notEqual(trial.said, 'saved', `A saved change was lost ${when}`);
      return 'old';
    }
    assert.equal(trial.fingerprint, whole.fingerprint, `The books were left half changed ${when}`);
    assert.notEqual(trial.said, 'failed', `A change that was reported as failed was saved ${when}`);
    assert.equal(trial.copies, whole.copies, `The safety copy was lost ${when}`);
    return 'new';
  }

  const mishaps: Record<string, Mishap[]> = {
    kill: pointsAcross(kills).map((point) => ({ killAfterMs: point * whole.ms })),
    fullDisk: pointsAcross(fullDisks).map((point) => ({ maxFileBytes: point * whole.databaseBytes })),
  };
  for (const [kind, ofKind] of Object.entries(mishaps)) {
    const tally = { old: 0, new: 0, midTransaction: 0 };
    for (const mishap of ofKind) {
      const trial = await runTrial(setup, mishap);
      tally[stateAfter(trial, mishap)]++;
      tally.midTransaction += Number(trial.midTransaction);
    }
    console.log(JSON.stringify({ job: setup.job, mishap: kind, ...tally }));
  }
}

async function check(folder: string): Promise<void> {
  const { kills, 'full-disks': fullDisks, entries } = countsAskedFor();
  const files = await prepareFiles(folder, entries);
  await checkJob({ job: 'restore', ...files }, Math.ceil(kills / 2), Math.ceil(fullDisks / 2));
  await checkJob({ job: 'issue', ...files }, Math.floor(kills / 2), Math.floor(fullDisks / 2));
}

const folder = mkdtempSync(path.join(tmpdir(), 'tracker-'));
void check(folder).finally(() => rmSync(folder, { recursive: true }));
