import { execFileSync } from 'node:child_process';
import path from 'node:path';

test('a handful of kills and full disks each leave the old books or the new', () => {
  const args = [
    '--import',
    'tsx',
    path.join(__dirname, 'check.ts'),
    '--kills=6',
    '--full-disks=4',
    '--entries=3000',
  ];

  const lines = execFileSync(process.execPath, args, { encoding: 'utf8' }).trim().split('\n');

  const tallies = lines.map((line) => JSON.parse(line));
  expect(tallies.map((tally) => `${tally.job} ${tally.mishap} ${tally.old + tally.new}`)).toEqual([
    'restore kill 3',
    'restore fullDisk 2',
    'issue kill 3',
    'issue fullDisk 2',
  ]);
  for (const tally of tallies.filter(({ mishap }) => mishap === 'fullDisk'))
    expect(tally.old).toBeGreaterThan(0);
});
