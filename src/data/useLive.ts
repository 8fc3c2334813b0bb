import { createContext, useContext, useEffect, useEffectEvent, useState } from 'react';
import type { Books } from './store/books';
import type { Reader } from './store/reader';
import { watch } from './store/watch';

export const BooksContext = createContext<Books | null>(null);

/** False under a screen that is covered. Its reads wait, so a write costs only what is on view. */
export const OnViewContext = createContext(true);

export function useBooks(): Books {
  const books = useContext(BooksContext);
  if (!books) throw new Error('The books are not open');
  return books;
}

type Read<Args extends unknown[], Result> = (reader: Reader, ...args: Args) => Promise<Result>;

function useRead<Args extends unknown[], Result>(
  read: Read<Args, Result>,
  args: Args,
  live: boolean,
): Result | undefined {
  const books = useBooks();
  const onView = useContext(OnViewContext);
  const [outcome, setOutcome] = useState<{ result?: Result } | { error: unknown }>({});
  const argsKey = JSON.stringify(args);

  const startWatching = useEffectEvent(() =>
    watch(
      books,
      (reader) => read(reader, ...args),
      (result) => setOutcome({ result }),
      (error) => setOutcome({ error }),
    ),
  );
  const watching = onView && (live || !('result' in outcome));
  useEffect(() => (watching ? startWatching() : undefined), [books, watching, read, argsKey]);

  if ('error' in outcome) throw outcome.error;
  return outcome.result;
}

/**
 * The result of a read, kept current. It is undefined until the first result, and keeps the last one
 * while the next loads. `read` is a function declared outside the component, and its arguments are plain data.
 */
export function useLive<Args extends unknown[], Result>(
  read: Read<Args, Result>,
  ...args: Args
): Result | undefined {
  return useRead(read, args, true);
}

/** The first result of a read, for a form that starts from it and must outlive its record's deletion. */
export function useFirst<Args extends unknown[], Result>(
  read: Read<Args, Result>,
  ...args: Args
): Result | undefined {
  return useRead(read, args, false);
}
