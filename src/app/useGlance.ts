import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { Books } from '../data/store/books';
import { watch } from '../data/store/watch';
import { readGlance, type Glance } from '../data/time/glance';
import { useBooks } from '../data/useLive';
import { ScrubbedError } from '../domain/scrubbedError';
import { timerNotifications } from '../features/notifications/timerNotifications';
import type { Services } from '../services/services';
import { useDevice } from '../ui/Device';
import { showGlance } from './showGlance';

function keepCurrent(books: Books, services: Services): () => void {
  const { clock, notifications, monitoring } = services;
  const report = (error: unknown): void => monitoring.error(new ScrubbedError(error));
  let stopWatching: (() => void) | null = startWatching();
  // What is found at launch never prompts for permission. Only something that the user then adds does.
  let lastWanted = Infinity;

  function startWatching(): () => void {
    return watch(
      books,
      (reader) => readGlance(reader, clock.now()),
      (glance) => {
        void showGlance(services, glance);
        askIfNewlyNeeded(glance).catch(report);
      },
      report,
    );
  }

  function refresh(): void {
    stopWatching?.();
    stopWatching &&= startWatching();
  }

  async function askIfNewlyNeeded(glance: Glance): Promise<void> {
    const before = lastWanted;
    lastWanted = timerNotifications(glance, notifications.hasStopwatch).length;
    if (lastWanted <= before || (await notifications.permission()) !== 'notAsked') return;
    await notifications.askPermission();
    refresh();
  }

  // While the app was away, the zone or the permission may have changed, or a notification been swiped off.
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && refresh());
  return () => {
    subscription.remove();
    stopWatching?.();
    stopWatching = null;
  };
}

/** Keeps the widget and the notifications in step with the books. */
export function useGlance(): void {
  const books = useBooks();
  const { services } = useDevice();
  useEffect(() => keepCurrent(books, services), [books, services]);
}
