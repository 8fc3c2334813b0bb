import { useEffect } from 'react';
import { keepDailyCopy } from '../data/backup/dailyCopy';
import { useBooks } from '../data/useLive';
import { useDevice } from '../ui/Device';

const untilIdle = (): Promise<void> => new Promise((resolve) => requestIdleCallback(() => resolve()));

export function useAutomaticCopies(): void {
  const books = useBooks();
  const { services, today } = useDevice();
  useEffect(() => keepDailyCopy(books, services, untilIdle), [books, services, today]);
}
