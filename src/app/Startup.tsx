import { useEffect, useState, type ReactNode } from 'react';
import { readSettings } from '../data/settings';
import type { Books } from '../data/store/books';
import { BooksContext, useLive } from '../data/useLive';
import { ScrubbedError } from '../domain/scrubbedError';
import { FirstWeekdayContext } from '../ui/DatePicker';
import { useDevice } from '../ui/Device';
import { FeedbackProvider } from '../ui/Feedback';
import { booksFor } from './booksFor';
import { CannotOpen } from './CannotOpen';
import { Navigator } from './Navigator';
import { useAutomaticCopies } from './useAutomaticCopies';
import { useGlance } from './useGlance';
import { useReferenceRates } from './useReferenceRates';

type Opening = { books: Books } | { error: unknown } | null;

export function Startup(): ReactNode {
  const { services } = useDevice();
  const [opening, setOpening] = useState<Opening>(null);

  useEffect(() => {
    if (opening) return;
    booksFor(services).then(
      (books) => setOpening({ books }),
      (error: unknown) => {
        services.monitoring.error(new ScrubbedError(error));
        setOpening({ error });
      },
    );
  }, [services, opening]);

  if (!opening) return null;
  if ('error' in opening) return <CannotOpen error={opening.error} onRetry={() => setOpening(null)} />;
  return (
    <BooksContext value={opening.books}>
      <FeedbackProvider>
        <OpenApp />
      </FeedbackProvider>
    </BooksContext>
  );
}

function OpenApp(): ReactNode {
  const settings = useLive(readSettings);
  useReferenceRates();
  useAutomaticCopies();
  useGlance();
  return (
    <FirstWeekdayContext value={settings?.firstWeekday ?? 1}>
      <Navigator />
    </FirstWeekdayContext>
  );
}
