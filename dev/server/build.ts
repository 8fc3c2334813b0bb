import path from 'node:path';
import { build } from 'vite';
import { viteConfig } from './viteConfig';

// Builds the page into the given folder. With NODE_ENV=development it keeps React's warnings.
void build({
  ...viteConfig,
  logLevel: 'error',
  build: {
    outDir: path.resolve(process.argv[2] ?? 'build/page'),
    emptyOutDir: true,
    minify: process.env.NODE_ENV !== 'development',
    reportCompressedSize: false,
  },
});
