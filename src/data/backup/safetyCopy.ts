import type { Books } from '../store/books';
import { addCopy, dropOldCopies, type CopyReason, type CopyServices } from './automaticCopies';

/**
 * Keeps the books as they are now among the automatic copies, and rejects if it cannot.
 * Call it before the write that it guards, never inside it.
 */
export function keepSafetyCopy(
  books: Books,
  services: CopyServices,
  reason: Exclude<CopyReason, 'daily'>,
): Promise<void> {
  return books.readConsistently(async (reader) => {
    await addCopy(reader, services, reason);
    await dropOldCopies(services.files, reason);
  });
}
