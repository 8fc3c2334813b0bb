import { deleteEntry } from '../../data/time/entries';
import { startTimer, stopTimer, type TimerStart } from '../../data/time/timers';
import { useBooks } from '../../data/useLive';
import type { Entry } from '../../domain/records/work';
import { hoursAndMinutes } from '../../domain/time/durations';
import { t } from '../../i18n/text';
import { useDevice } from '../../ui/Device';
import { useBlockTaps } from '../../ui/DoubleTapGuard';
import { useFeedback } from '../../ui/Feedback';
import { useAttempt, useOfferUndo } from '../../ui/useAction';
import { useAppNavigation } from '../navigation';

export interface Timers {
  start(start: TimerStart): Promise<void>;
  /** Asks what to do with a timer that has run for over 24 hours. */
  stop(timer: Entry): Promise<void>;
}

export function useTimers(): Timers {
  const books = useBooks();
  const navigation = useAppNavigation();
  const { clock, monitoring } = useDevice().services;
  const { ask, notify } = useFeedback();
  const attempt = useAttempt();
  const offerUndo = useOfferUndo();
  const blockTaps = useBlockTaps();

  async function settleForgotten({ id, startedAt }: Entry): Promise<void> {
    const answer = await ask({
      title: t('time.forgotten.title', { time: hoursAndMinutes((clock.now() - startedAt) / 1000) }),
      message: t('time.forgotten.message'),
      answers: [
        { value: 'setEnd', label: t('time.forgotten.setEnd') },
        { value: 'keep', label: t('time.forgotten.keep') },
        { value: 'discard', label: t('time.forgotten.discard'), danger: true },
      ],
    });
    if (answer === 'setEnd') navigation.navigate('EntryForm', { entryId: id, stopping: true });
    if (answer === 'keep') await stopTimer(books, id, clock.now(), { keepAll: true });
    if (answer === 'discard') offerUndo(t('time.form.deleted'), await deleteEntry(books, id));
  }

  return {
    start: (start) =>
      attempt(async () => {
        blockTaps();
        if ((await startTimer(books, start, clock.now())) === 'started')
          monitoring.breadcrumb('timer_started');
        else notify(t('time.alreadyRunning'));
      }),
    stop: (timer) =>
      attempt(async () => {
        blockTaps();
        if ((await stopTimer(books, timer.id, clock.now())) === 'stopped')
          monitoring.breadcrumb('timer_stopped');
        else await settleForgotten(timer);
      }),
  };
}
