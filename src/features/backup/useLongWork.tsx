import { useState, type ReactNode } from 'react';
import { Dialog, Portal } from 'react-native-paper';
import type { OnProgress } from '../../domain/csv/progress';
import { ModalLayer } from '../../ui/ModalLayer';
import { Progress } from '../../ui/notices';
import { useAction } from '../../ui/useAction';

const DRAW_EVERY_MS = 100;

export type StartWork = (
  words: { label: string; failure: string },
  work: (onProgress: OnProgress) => Promise<unknown>,
) => Promise<void>;

/** Runs one job at a time. One that is not over at once covers the screen with its progress, until that reaches 1. */
export function useLongWork(): { start: StartWork; progress: ReactNode } {
  const { run, busy } = useAction();
  const [shown, setShown] = useState({ label: '', done: 1 });

  const start: StartWork = ({ label, failure }, work) =>
    run(() => {
      let drawnAt = Date.now();
      setShown({ label, done: 0 });
      return work(async (done) => {
        if (done === 1) return setShown({ label, done });
        if (Date.now() - drawnAt < DRAW_EVERY_MS) return;
        setShown({ label, done });
        await new Promise((resolve) => setTimeout(resolve));
        drawnAt = Date.now();
      });
    }, failure);

  const progress = busy && shown.done < 1 && (
    <Portal>
      <ModalLayer>
        <Dialog visible dismissable={false}>
          <Dialog.Content>
            <Progress {...shown} />
          </Dialog.Content>
        </Dialog>
      </ModalLayer>
    </Portal>
  );
  return { start, progress };
}
