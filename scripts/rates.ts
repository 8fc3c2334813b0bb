// Refreshes the bundled reference rates: npm run rates [-- FILE_OR_ADDRESS]
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { lastDay as bundledLastDay } from '../src/data/rates/coverage.json';
import { historyFrom } from './ecbHistory';

const BANK_ADDRESS = 'https://www.ecb.europa.eu/stats/eurofxref/eurofxref-hist.zip';

async function download(address: string): Promise<Uint8Array> {
  const response = await fetch(address, { signal: AbortSignal.timeout(60_000) });
  if (!response.ok) throw new Error(`${address} answered ${response.status}.`);
  return new Uint8Array(await response.arrayBuffer());
}

function save(name: string, content: object): Promise<void> {
  return writeFile(path.join(__dirname, '../src/data/rates', name), JSON.stringify(content, null, 2) + '\n');
}

async function refresh(source: string): Promise<void> {
  const history = historyFrom(/^https?:/.test(source) ? await download(source) : await readFile(source));
  const lastDay = history.dates.slice(history.dates.lastIndexOf(',') + 1);
  if (lastDay < bundledLastDay) throw new Error(`That file ends on ${lastDay}, before the bundled table.`);
  const currencies = Object.keys(history.perEur);
  await save('history.json', history);
  await save('coverage.json', { source: 'European Central Bank', lastDay, currencies });
  console.log(`Bundled ${currencies.length} currencies up to ${lastDay}.`);
}

refresh(process.argv[2] ?? BANK_ADDRESS).catch((error: Error) => {
  console.error(`The rates were not refreshed: ${error.message}`);
  process.exitCode = 1;
});
