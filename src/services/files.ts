/**
 * A place in the app's own storage. The path is relative, because iOS moves the app's folder on updates.
 * The system may empty `cache`, and only files there can be shared.
 */
export interface AppFile {
  folder: 'documents' | 'cache';
  path: string;
}

/** Text is UTF-8. Writes are not atomic: write under another name, then move. */
export interface Files {
  /** Replaces the file, and makes its parent folders. */
  write(file: AppFile, text: string): Promise<void>;
  append(file: AppFile, text: string): Promise<void>;
  read(file: AppFile): Promise<string>;
  /** The target must not exist. */
  move(from: AppFile, to: AppFile): Promise<void>;
  /** Removes a file or a whole folder, if it is there. */
  remove(file: AppFile): Promise<void>;
  /** The files directly in a folder, or none if it is missing. */
  list(folder: AppFile): Promise<{ name: string; bytes: number }[]>;
}
