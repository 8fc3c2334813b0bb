import react from '@vitejs/plugin-react';
import path from 'node:path';
import type { InlineConfig } from 'vite';

// The libraries' own web files come first. The app has none.
const extensions = ['.web.tsx', '.web.ts', '.web.mjs', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

export const viteConfig: InlineConfig = {
  configFile: false,
  root: path.join(__dirname, '..'),
  plugins: [react()],
  define: { global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
};
