import * as fs from '@dr.pogodin/react-native-fs';
import type { AppFile, Files } from '../src/services/files';
import { readTextFile } from './readTextFile';

export function pathOf({ folder, path }: AppFile): string {
  if (path.split('/').includes('..')) throw new Error('The path leaves the app’s folder');
  return `${folder === 'cache' ? fs.CachesDirectoryPath : fs.DocumentDirectoryPath}/${path}`;
}

/** Other libraries parse this, so `#`, `?`, `%` and spaces are escaped. */
export function urlOf(file: AppFile): string {
  return `file://${pathOf(file).split('/').map(encodeURIComponent).join('/')}`;
}

export function parentOf(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export const files: Files = {
  async write(file, text) {
    await fs.mkdir(parentOf(pathOf(file)));
    await fs.writeFile(pathOf(file), text, 'utf8');
  },
  append: async (file, text) => fs.appendFile(pathOf(file), text, 'utf8'),
  read: async (file) => readTextFile(pathOf(file)),
  async move(from, to) {
    // iOS would refuse, and Android would overwrite.
    if (await fs.exists(pathOf(to))) throw new Error('The target exists');
    await fs.moveFile(pathOf(from), pathOf(to));
  },
  async remove(file) {
    if (await fs.exists(pathOf(file))) await fs.unlink(pathOf(file));
  },
  async list(folder) {
    if (!(await fs.exists(pathOf(folder)))) return [];
    const found = await fs.readDir(pathOf(folder));
    return found.filter((item) => item.isFile()).map(({ name, size }) => ({ name, bytes: size }));
  },
};
