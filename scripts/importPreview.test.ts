import { spawnSync } from 'node:child_process';
import { truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { scratchFolder } from '../test/support/services';
import { ambiguousFile, timeFiles } from '../test/support/timeFiles';

function writeTempFile(text: string) {
  const file = path.join(scratchFolder(), 'time.csv');
  writeFileSync(file, text);
  return file;
}

const runScript = (...args: string[]) =>
  spawnSync(process.execPath, ['--import', 'tsx', 'scripts/importPreview.ts', ...args], { encoding: 'utf8' });

test('prints the preview as JSON', () => {
  const { status, stdout } = runScript(writeTempFile(timeFiles.togglClassic.text), '--zone', 'Europe/Berlin');

  expect(status).toBe(0);
  expect(JSON.parse(stdout)).toMatchObject({
    entries: 3,
    seconds: 25_540,
    firstDay: '2026-10-22',
    lastDay: '2026-10-27',
    skipped: [{ line: 4, reason: 'Its duration is zero.' }],
  });
});

test('exits with 1 and names the flag if the date order is ambiguous', () => {
  expect(runScript(writeTempFile(ambiguousFile))).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(/05\/11\/26.*--order/),
  });
});

test('--order resolves an ambiguous date order', () => {
  const { stdout } = runScript(writeTempFile(ambiguousFile), '--order', 'monthFirst');

  expect(JSON.parse(stdout)).toMatchObject({ firstDay: '2026-05-11' });
});

test('rejects a file over 50 MB', () => {
  const file = writeTempFile('');
  truncateSync(file, 50_000_001);

  expect(runScript(file)).toMatchObject({ status: 1, stderr: expect.stringContaining('over 50 MB') });
});
