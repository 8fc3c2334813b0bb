import { stat, unlink } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import type { Pickers } from '../src/services/pickers';
import { parentOf, urlOf } from './files';
import { readTextFile } from './readTextFile';

const LOGO_SIDE = 600;

function noneIfCancelled(error: unknown): [] {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
  throw error;
}

export const pickers: Pickers = {
  async pickTextFile(maxBytes) {
    // Chat and cloud apps label files as they please, so any type can be chosen.
    const [picked] = await pick({ type: [types.allFiles] }).catch(noneIfCancelled);
    if (!picked) return null;
    const name = picked.name ?? '';
    if ((picked.size ?? 0) > maxBytes) return { name, tooLarge: true };

    const [copy] = await keepLocalCopy({
      files: [{ uri: picked.uri, fileName: 'picked' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      // Android counts copying an empty file as a failure.
      if (picked.size === 0) return { name, tooLarge: false, text: '' };
      throw new Error('The chosen file could not be copied');
    }
    const path = decodeURIComponent(copy.localUri);
    try {
      // Some providers tell no size beforehand.
      if ((await stat(path)).size > maxBytes) return { name, tooLarge: true };
      return { name, tooLarge: false, text: (await readTextFile(path)).replace(/^\uFEFF/, '') };
    } finally {
      await unlink(parentOf(path));
    }
  },

  async pickImage() {
    const { didCancel, errorCode, assets } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: 1,
      maxWidth: LOGO_SIDE,
      maxHeight: LOGO_SIDE,
      // Below 1, so that iOS turns even a small HEIC into JPEG.
      quality: 0.9,
      includeBase64: true,
      assetRepresentationMode: 'compatible',
    });
    if (didCancel || errorCode === 'permission') return null;
    const picture = assets?.[0]?.base64;
    if (!picture) throw new Error('The chosen picture could not be read');
    return picture;
  },

  async saveFile(file, mimeType) {
    const [saved] = await saveDocuments({
      sourceUris: [urlOf(file)],
      fileName: file.path.replace(/.*\//, ''),
      mimeType,
      // Otherwise iOS moves the file.
      copy: true,
    }).catch(noneIfCancelled);
    if (saved?.error) throw new Error('The file could not be saved');
    return saved !== undefined;
  },
};
