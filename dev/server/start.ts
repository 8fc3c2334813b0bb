import path from 'node:path';
import { parseArgs } from 'node:util';
import { createServer, mergeConfig, normalizePath, preview } from 'vite';
import { findChromium } from './chromium';
import { endpoints } from './endpoints';
import { viteConfig } from './viteConfig';

/** Serves the source with live reloading or, with `--built FOLDER`, a page made by `build.ts`. */
async function start(): Promise<void> {
  const { built } = parseArgs({ options: { built: { type: 'string' } } }).values;
  const dataDir = path.resolve(process.env.DATA_DIR || '.data');
  const address = {
    host: '127.0.0.1',
    port: Number(process.env.PORT || 5173),
    strictPort: true,
    cors: false,
    headers: { 'X-Frame-Options': 'DENY' },
  };
  const config = mergeConfig(viteConfig, {
    plugins: [endpoints(dataDir)],
    server: {
      ...address,
      fs: {
        allow: ['.', '../src', '../node_modules'],
        deny: [`${normalizePath(dataDir)}/{books*,documents/**,cache/**}`],
      },
    },
    preview: address,
    build: { outDir: built && path.resolve(built) },
  });

  const server = built ? await preview(config) : await (await createServer(config)).listen();
  console.log(
    `Freelancer Tracker is at ${server.resolvedUrls?.local[0]}\nIts books and files are in ${dataDir}`,
  );
  try {
    findChromium();
  } catch (error) {
    console.warn(`PDFs cannot be printed. ${(error as Error).message}`);
  }
}

start().catch((error: Error) => {
  console.error(`The dev server did not start: ${error.message}`);
  process.exit(1);
});
