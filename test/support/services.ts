import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { nodeFiles } from '../../dev/server/nodeFiles';
import { nodeStorage } from '../../dev/server/nodeStorage';
import { bundledRates } from '../../src/data/rates/bundledRates';
import type { Services } from '../../src/services/services';
import { testLocale } from './books';
import { at } from './records';

const folders: string[] = [];
afterAll(() => folders.forEach((folder) => rmSync(folder, { recursive: true, force: true })));

/** An empty folder that is removed when the test file ends. */
export function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'tracker-'));
  folders.push(folder);
  return folder;
}

/** Real SQLite and real files, at 15:00 UTC on 7 January 2027. What would leave the app is recorded. */
export function testServices(overrides: Partial<Services> = {}): Services {
  return {
    storage: nodeStorage(':memory:'),
    clock: { now: () => at('2027-01-07T15:00') },
    locale: { current: () => testLocale },
    files: nodeFiles(scratchFolder()),
    pdf: {
      needsCssMargins: true,
      print: jest.fn(async ({ name }) => ({ folder: 'cache', path: `${name}.pdf` })),
    },
    share: { file: jest.fn(async () => {}), text: jest.fn(async () => {}) },
    pickers: {
      pickTextFile: jest.fn(async () => null),
      pickImage: jest.fn(async () => null),
      saveFile: jest.fn(async () => true),
    },
    links: { open: jest.fn(async () => {}), subscribe: () => () => {} },
    rates: bundledRates,
    widget: { write: jest.fn(async () => {}) },
    notifications: {
      hasStopwatch: true,
      permission: jest.fn(async () => 'granted'),
      askPermission: jest.fn(async () => {}),
      openSettings: jest.fn(async () => {}),
      replaceAll: jest.fn(async () => {}),
      alert: jest.fn(async () => {}),
    },
    monitoring: { breadcrumb: jest.fn(), error: jest.fn() },
    ...overrides,
  };
}
