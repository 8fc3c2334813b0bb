import fs from 'node:fs';
import path from 'node:path';
import { Platform } from 'react-native';

/** react-native-fs's native half, on real folders, with each platform's refusals. */
export function fileSystem(folders: { cache: string; documents: string }) {
  function describe(place: string) {
    const found = fs.statSync(place);
    const times = { ctime: found.ctimeMs / 1000, mtime: found.mtimeMs / 1000 };
    return {
      name: path.basename(place),
      path: place,
      size: found.size,
      type: found.isFile() ? 0 : 1,
      ...times,
    };
  }
  return {
    getConstants: () => ({
      CachesDirectoryPath: folders.cache,
      DocumentDirectoryPath: folders.documents,
      FileTypeRegular: 0,
      FileTypeDirectory: 1,
    }),
    exists: async (place) => fs.existsSync(place),
    mkdir: async (place) => fs.mkdirSync(place, { recursive: true }),
    writeFile: async (place, base64) => fs.writeFileSync(place, base64, 'base64'),
    appendFile: async (place, base64) => fs.appendFileSync(place, base64, 'base64'),
    async read(filePath, length, position) {
      const bytes = fs.readFileSync(filePath).subarray(position, position + length);
      if (Platform.OS === 'android' && bytes.length === 0) throw new Error('position is past the last byte');
      return bytes.toString('base64');
    },
    unlink: async (place) => fs.rmSync(place, { recursive: true }),
    stat: async (place) => describe(place),
    readDir: async (place) => fs.readdirSync(place).map((name) => describe(path.join(place, name))),
    async moveFile(from, to) {
      if (Platform.OS === 'ios' && fs.existsSync(to)) throw new Error('An item with the same name exists');
      fs.renameSync(from, to);
    },
  };
}
