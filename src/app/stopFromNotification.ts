import { readGlance } from '../data/time/glance';
import { stopTimer } from '../data/time/timers';
import { ScrubbedError } from '../domain/scrubbedError';
import { t } from '../i18n/text';
import type { Services } from '../services/services';
import { booksFor } from './booksFor';
import { showGlance } from './showGlance';

/** A notification's Stop button. It needs no screen, so it works while the app is closed. */
export async function stopFromNotification(services: Services, entryId: string): Promise<void> {
  const { clock, notifications, monitoring } = services;
  const now = clock.now();
  try {
    const books = await booksFor(services);
    const outcome = await stopTimer(books, entryId, now);
    await showGlance(services, await books.readConsistently((reader) => readGlance(reader, now)));
    if (outcome === 'stopped') return monitoring.breadcrumb('timer_stopped');
    // Android lets only a tap open the app, so the question waits behind another notification.
    await notifications.alert({ entryId, ...stillRunning('forgotten') });
  } catch (error) {
    monitoring.error(new ScrubbedError(error));
    await notifications.alert({ entryId, ...stillRunning('failed') });
  }
}

function stillRunning(cause: 'forgotten' | 'failed'): { title: string; body: string } {
  return { title: t('phone.notification.stillRunning'), body: t(`phone.notification.${cause}`) };
}
