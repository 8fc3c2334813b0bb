import type { AppFile } from './files';

/** The system's share sheet. It cannot tell a finished share from a cancelled one, so both resolve. */
export interface Share {
  file(file: AppFile, about: { mimeType: string; subject: string }): Promise<void>;
  text(message: string, about: { subject: string }): Promise<void>;
}
