import { FILE_PREFIX } from '../../domain/backup/format';
import type { OnProgress } from '../../domain/csv/progress';
import type { Instant } from '../../domain/time/calendar';
import type { AppFile, Files } from '../../services/files';
import type { Services } from '../../services/services';
import type { Reader } from '../store/reader';
import { readIsEmpty } from './counts';
import { writeBackup } from './writeBackup';

/** More than one of each safety copy, so that restoring two wrong files in a row loses nothing. */
const copiesKept = { daily: 7, restore: 3, import: 3, delete: 3 };

export type CopyReason = keyof typeof copiesKept;
export type CopyServices = Pick<Services, 'files' | 'clock'>;

export interface AutomaticCopy {
  /** Copies are ordered by this and not by their time, since the clock can be set back. */
  serial: number;
  reason: CopyReason;
  savedAt: Instant;
  file: AppFile;
}

const FOLDER: AppFile = { folder: 'documents', path: 'copies' };
const COPY_NAME = new RegExp(`^${FILE_PREFIX}-(\\d+)-(${Object.keys(copiesKept).join('|')})-(\\d+)\\.json$`);

const fileNamed = (name: string): AppFile => ({ ...FOLDER, path: `${FOLDER.path}/${name}` });

/** Newest first. It needs no database, so it works when the books will not open. */
export async function listCopies(files: Files): Promise<AutomaticCopy[]> {
  return (await files.list(FOLDER))
    .flatMap(({ name, bytes }) => {
      const [, serial, reason, savedAt] = COPY_NAME.exec(name) ?? [];
      // A power cut just after a move can leave the name without its content.
      if (!reason || bytes === 0) return [];
      const file = fileNamed(name);
      return { serial: Number(serial), reason: reason as CopyReason, savedAt: Number(savedAt), file };
    })
    .sort((a, b) => b.serial - a.serial);
}

/** A copy gets its name only once it is whole. Empty books get none, and give null. */
export async function addCopy(
  reader: Reader,
  { files, clock }: CopyServices,
  reason: CopyReason,
  onProgress?: OnProgress,
): Promise<AppFile | null> {
  if (await readIsEmpty(reader)) return null;
  const savedAt = clock.now();
  const unfinished = fileNamed(`${reason}.unfinished`);
  await writeBackup(reader, files, { file: unfinished, savedAt }, onProgress);
  const [newest] = await listCopies(files);
  const file = fileNamed(`${FILE_PREFIX}-${(newest?.serial ?? 0) + 1}-${reason}-${savedAt}.json`);
  await files.move(unfinished, file);
  return file;
}

export async function dropOldCopies(files: Files, reason: CopyReason): Promise<void> {
  const copies = (await listCopies(files)).filter((copy) => copy.reason === reason);
  for (const { file } of copies.slice(copiesKept[reason])) await files.remove(file);
}

export function eraseCopies(files: Files): Promise<void> {
  return files.remove(FOLDER);
}
