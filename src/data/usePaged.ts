import { useState } from 'react';
import type { Reader } from './store/reader';
import { useLive } from './useLive';

export const FIRST_PAGE = 50;

/** The top of a long list, kept current. It doubles when asked for more, so scrolling reads each row about twice. */
export function usePaged<Item>(
  read: (reader: Reader, id: string, limit: number) => Promise<Item[]>,
  id: string,
): [items: Item[] | undefined, loadMore: () => void] {
  const [limit, setLimit] = useState(FIRST_PAGE);
  const items = useLive(read, id, limit);
  return [items, () => items?.length === limit && setLimit(limit * 2)];
}
