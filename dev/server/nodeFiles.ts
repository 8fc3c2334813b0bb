import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import type { AppFile, Files } from '../../src/services/files';

/** Where a file is on disk. Refuses any place outside the app's two folders. */
export function pathOf(dataDir: string, file: AppFile): string {
  const folder = path.join(dataDir, file.folder === 'cache' ? 'cache' : 'documents');
  const place = path.resolve(folder, file.path);
  if (!(place + path.sep).startsWith(folder + path.sep)) throw new Error('The path leaves the data folder');
  return place;
}

export function nodeFiles(dataDir: string): Files {
  const at = (file: AppFile): string => pathOf(dataDir, file);
  return {
    async write(file, text) {
      await fs.mkdir(path.dirname(at(file)), { recursive: true });
      await fs.writeFile(at(file), text);
    },
    append: async (file, text) => fs.appendFile(at(file), text),
    read: async (file) => fs.readFile(at(file), 'utf8'),
    async move(from, to) {
      // As on iOS.
      if (existsSync(at(to))) throw new Error('The target exists');
      await fs.rename(at(from), at(to));
    },
    remove: async (file) => fs.rm(at(file), { recursive: true, force: true }),
    async list(folder) {
      if (!existsSync(at(folder))) return [];
      const found = await fs.readdir(at(folder), { withFileTypes: true });
      return Promise.all(
        found
          .filter((item) => item.isFile())
          .map(async ({ name }) => ({ name, bytes: (await fs.stat(path.join(at(folder), name))).size })),
      );
    },
  };
}
