import type { Backup, Counts } from '../../domain/backup/format';
import { proposeNumber } from '../../domain/invoicing/numbering';
import type { PlainDate } from '../../domain/time/calendar';
import { readTakenNumbers } from '../invoices/source';
import { readSettings } from '../settings';
import type { Reader } from '../store/reader';
import { readCounts, readIsEmpty } from './counts';

/** A checked backup, beside the books that it would replace. */
export interface RestorePreview {
  backup: Backup;
  counts: Counts;
  isEmptyNow: boolean;
  nextNumber: string;
  /** The present next invoice number, if the backup's is lower. */
  setBackFrom: { seq: number; number: string } | null;
}

export async function readRestorePreview(
  reader: Reader,
  backup: Backup,
  today: PlainDate,
): Promise<RestorePreview> {
  const present = await readSettings(reader);
  const presentNumber = proposeNumber(present, today, await readTakenNumbers(reader));
  const [restored = present] = backup.tables.settings;
  const taken = new Set(backup.tables.invoices.flatMap(({ numberKey }) => numberKey ?? []));
  const nextNumber = proposeNumber(restored, today, taken);
  const isSetBack = restored.nextSeq < present.nextSeq && nextNumber !== presentNumber;
  return {
    backup,
    counts: await readCounts(reader),
    isEmptyNow: await readIsEmpty(reader),
    nextNumber,
    setBackFrom: isSetBack ? { seq: present.nextSeq, number: presentNumber } : null,
  };
}
