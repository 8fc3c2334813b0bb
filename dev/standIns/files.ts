import type { AppFile, Files } from '../../src/services/files';
import type { PdfPrinter } from '../../src/services/pdf';
import type { Share } from '../../src/services/share';
import { lineToServer } from './server';

const call = lineToServer();

export const files: Files = {
  write: (file, text) => call('write', file, text),
  append: (file, text) => call('append', file, text),
  read: (file) => call('read', file),
  move: (from, to) => call('move', from, to),
  remove: (file) => call('remove', file),
  list: (folder) => call('list', folder),
};

export const pdf: PdfPrinter = {
  needsCssMargins: true,
  print: (job) =>
    call('print', job).catch((error: Error) => {
      // The app says only that the PDF failed, and a developer needs the cause, such as a missing Chromium.
      alert(error.message);
      throw error;
    }),
};

function download(name: string, content: Blob): void {
  const link = Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(content),
    download: name,
  });
  link.click();
  URL.revokeObjectURL(link.href);
}

export async function downloadFile(file: AppFile, type: string): Promise<void> {
  const content = await fetch(`data:${type};base64,${await call('readBase64', file)}`);
  download(file.path.replace(/.*\//, ''), await content.blob());
}

export const share: Share = {
  file: (file, { mimeType }) => downloadFile(file, mimeType),
  text: async (message, { subject }) =>
    download(`${subject}.txt`, new Blob([message], { type: 'text/plain' })),
};
