import { CachesDirectoryPath, readDir, unlink } from '@dr.pogodin/react-native-fs';
import ShareSheet from 'react-native-share';
import { DAY_MS } from '../src/domain/time/calendar';
import type { Share } from '../src/services/share';
import { urlOf } from './files';

export const share: Share = {
  async file(file, { mimeType, subject }) {
    // Android would open the sheet with nothing attached.
    if (file.folder !== 'cache') throw new Error('Only files in the cache can be shared');
    await ShareSheet.open({ url: urlOf(file), type: mimeType, subject, failOnCancel: false });
  },
  async text(message, { subject }) {
    await ShareSheet.open({ message, subject, failOnCancel: false });
  },
};

/** The receiving app may read a file long after the sheet has closed, so it is removed at a later launch. */
export async function clearSharedFiles(): Promise<void> {
  try {
    for (const { name, path, mtime } of await readDir(CachesDirectoryPath)) {
      if (/\.(pdf|csv|json)$/.test(name) && Date.now() - Number(mtime) > DAY_MS) await unlink(path);
    }
  } catch {
    // What is left goes at the next launch, or when the system empties the cache.
  }
}
