import { expect, test } from '@playwright/test';
import { existsSync } from 'node:fs';
import { findChromium } from '../../dev/server/chromium';
import { spawnServer } from '../../dev/server/spawnServer';

test('the dev server answers only its own page, and stays in its data folder', async ({
  request,
}, testInfo) => {
  const dataDir = testInfo.outputPath('data');
  const outside = testInfo.outputPath('outside.db');
  const server = await spawnServer(dataDir);
  try {
    const { origin, hostname } = new URL(server.url);
    const call = (name: string, args: unknown[], headers: Record<string, string> = { origin }) =>
      request.post(`${origin}/calls`, { data: [{ name, args }], headers });
    expect(hostname).toBe('127.0.0.1');
    expect(await (await call('setLocal', ['key', 'value'])).json()).not.toMatchObject([
      { error: expect.anything() },
    ]);

    expect((await call('storedVersion', [], {})).status()).toBe(403);
    expect((await call('storedVersion', [], { origin: 'http://other.example' })).status()).toBe(403);
    expect((await request.get(`${origin}/@fs${dataDir}/books.db`)).status()).toBe(403);

    for (const path of ['../../outside.db', outside]) {
      expect(await (await call('write', [{ folder: 'cache', path }, 'text'])).json()).toEqual([
        { error: 'The path leaves the data folder' },
      ]);
    }
    expect(await (await call('execute', [{ sqls: [['vacuum into ?', [outside]]] }])).json()).toEqual([
      { error: 'Only rows can be changed' },
    ]);
    expect(existsSync(outside)).toBe(false);
  } finally {
    await server.kill();
  }
});

test('a missing Chromium is explained', () => {
  expect(() => findChromium({ CHROMIUM_PATH: 'nowhere' })).toThrow(/not found at nowhere.*CHROMIUM_PATH/);
});
