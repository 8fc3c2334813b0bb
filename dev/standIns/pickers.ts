import type { Pickers } from '../../src/services/pickers';
import { downloadFile } from './files';

const LOGO_SIDE = 600;

function chooseFile(accept = ''): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.onchange = input.oncancel = () => resolve(input.files?.[0] ?? null);
    input.click();
  });
}

export const pickers: Pickers = {
  async pickTextFile(maxBytes) {
    const file = await chooseFile();
    if (!file) return null;
    const { name } = file;
    return file.size > maxBytes
      ? { name, tooLarge: true }
      : { name, tooLarge: false, text: await file.text() };
  },

  async pickImage() {
    const file = await chooseFile('image/*');
    if (!file) return null;
    const picture = await createImageBitmap(file);
    const shrink = Math.min(1, LOGO_SIDE / Math.max(picture.width, picture.height));
    const [width, height] = [Math.ceil(picture.width * shrink), Math.ceil(picture.height * shrink)];
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    canvas.getContext('2d')?.drawImage(picture, 0, 0, width, height);
    return canvas.toDataURL(file.type === 'image/jpeg' ? file.type : 'image/png').replace(/.*,/, '');
  },

  async saveFile(file, mimeType) {
    await downloadFile(file, mimeType);
    return true;
  },
};
