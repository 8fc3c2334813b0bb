import type { Books } from '../data/store/books';
import { openBooks } from '../data/store/openBooks';
import type { Services } from '../services/services';

const opened = new WeakMap<Services, Promise<Books>>();

/** Opens the books once, so that the screens and a notification's button share one queue of writes. */
export function booksFor(services: Services): Promise<Books> {
  const opening = opened.get(services) ?? openBooks(services);
  opened.set(services, opening);
  opening.catch(() => opened.delete(services));
  return opening;
}
