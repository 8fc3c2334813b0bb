import type { AppFile } from './files';

type PickedFile = { name: string; tooLarge: false; text: string } | { name: string; tooLarge: true };

/** The system's choosers. Cancelling gives null or false, and a failure rejects. */
export interface Pickers {
  /** Reads the chosen file as UTF-8. One over `maxBytes` is not read. */
  pickTextFile(maxBytes: number): Promise<PickedFile | null>;
  /** The chosen picture as base64, scaled down to logo size. A refused permission gives null. */
  pickImage(): Promise<string | null>;
  /** Saves a copy, under the file's own name, where the user chooses. True once it is saved. */
  saveFile(file: AppFile, mimeType: string): Promise<boolean>;
}
