import { existsSync } from 'node:fs';
import path from 'node:path';

const commands = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome.exe'];

const usualPlaces = [
  '/usr/bin/chromium',
  '/snap/bin/chromium',
  '/opt/google/chrome/chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
  'C:\\Program Files (x86)\\Microsoft\\Edge\\Application\\msedge.exe',
];

export function findChromium({ CHROMIUM_PATH, PATH = '' }: Partial<NodeJS.ProcessEnv> = process.env): string {
  const onPath = PATH.split(path.delimiter).flatMap((folder) =>
    commands.map((name) => path.join(folder, name)),
  );
  const found = (CHROMIUM_PATH ? [CHROMIUM_PATH] : [...onPath, ...usualPlaces]).find(existsSync);
  if (found) return found;
  const where = CHROMIUM_PATH ? `at ${CHROMIUM_PATH}` : 'on PATH or in its usual places';
  throw new Error(
    `Chromium was not found ${where}. Install Chromium or Chrome, or set CHROMIUM_PATH to its program file.`,
  );
}
