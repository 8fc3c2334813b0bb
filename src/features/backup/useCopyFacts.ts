import { useContext, useEffect, useState } from 'react';
import type { Books } from '../../data/store/books';
import { onBackupStateChange } from '../../data/backup/backupState';
import { OnViewContext, useBooks } from '../../data/useLive';
import type { Services } from '../../services/services';
import { useDevice } from '../../ui/Device';

/**
 * Like `useLive`, for facts about the copies, which are in no table. They are read again after each write
 * or copy, and on a new day. `read` is declared outside the component.
 */
export function useCopyFacts<Result>(
  read: (books: Books, services: Services) => Promise<Result>,
): Result | undefined {
  const books = useBooks();
  const { services, today } = useDevice();
  const onView = useContext(OnViewContext);
  const [result, setResult] = useState<Result>();

  useEffect(() => {
    if (!onView) return;
    let latestRun = 0;
    function run(): void {
      const thisRun = ++latestRun;
      read(books, services).then(
        (value) => thisRun === latestRun && setResult(value),
        // The screen must still offer a backup when it cannot say how the copies stand.
        () => services.monitoring.breadcrumb('action_failed'),
      );
    }
    run();
    const stopListening = onBackupStateChange(books, run);
    return () => {
      latestRun++;
      stopListening();
    };
  }, [books, services, today, onView, read]);

  return result;
}
