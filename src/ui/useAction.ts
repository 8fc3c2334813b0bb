import { useRef, useState } from 'react';
import { t } from '../i18n/text';
import { useDevice } from './Device';
import { useFeedback } from './Feedback';

type Run = (work: () => unknown, failureText?: string) => Promise<void>;

/** Runs work that a tap started, and tells the user if it fails. */
export function useAttempt(): Run {
  const { notify } = useFeedback();
  const { monitoring } = useDevice().services;
  return async (work, failureText = t('common.failed')) => {
    try {
      await work();
    } catch {
      monitoring.breadcrumb('action_failed');
      notify(failureText);
    }
  };
}

/** Like `useAttempt`, for work that must not happen twice: taps are ignored while it runs. */
export function useAction(): { run: Run; busy: boolean; isRunning: () => boolean } {
  const attempt = useAttempt();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const run: Run = async (work, failureText) => {
    if (running.current) return;
    running.current = true;
    // Most work ends within a frame or two, and should not make its button flicker.
    const slow = setTimeout(() => setBusy(true), 300);
    await attempt(work, failureText);
    clearTimeout(slow);
    running.current = false;
    setBusy(false);
  };
  return { run, busy, isRunning: () => running.current };
}

/** Says that something was done, and offers the function that takes it back. */
export function useOfferUndo(): (text: string, undo: () => Promise<unknown>) => void {
  const { notify } = useFeedback();
  const attempt = useAttempt();
  return (text, undo) => notify(text, { label: t('common.undo'), onPress: () => attempt(undo) });
}
