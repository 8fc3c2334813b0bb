import { moveFile } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import type { AppFile } from '../src/services/files';
import type { PdfPrinter } from '../src/services/pdf';
import { files, pathOf } from './files';
import { oneAtATime } from './oneAtATime';

// Android gives up by itself after 30 seconds. iOS never does.
const inTurn = oneAtATime(45_000);

export const pdf: PdfPrinter = {
  needsCssMargins: Platform.OS === 'android',
  print: ({ html, name, page }) =>
    inTurn(async () => {
      // The library's own naming differs by platform and fails silently, so the file is named afterwards.
      const { filePath } = await generatePDF({
        html,
        width: Math.round(page.width),
        height: Math.round(page.height),
        padding: page.margin,
        // iOS prints on cream unless it is given all six digits.
        bgColor: '#FFFFFF',
      });
      const file: AppFile = { folder: 'cache', path: `${name.replace(/[^\w-]/g, '_')}.pdf` };
      await files.remove(file);
      await moveFile(filePath, pathOf(file));
      return file;
    }),
};
