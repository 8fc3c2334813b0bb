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

/** Where in the cache invoices, exports and backups are put to be shared. Libraries keep their own files there too. */
const outboxes = { '': '.pdf', export: '.csv', backup: '.json' };

/** The receiving app may read a file long after the sheet has closed, so it is removed at a later launch. */
export async function clearSharedFiles(): Promise<void> {
  // A folder may be missing. Whatever else is left goes next time, or when the system empties the cache.
  await Promise.allSettled(
    Object.entries(outboxes).map(async ([folder, ending]) => {
      for (const { path, mtime } of await readDir(`${CachesDirectoryPath}/${folder}`)) {
        if (path.endsWith(ending) && Date.now() - Number(mtime) > DAY_MS) await unlink(path);
      }
    }),
  );
}
