import { useCallback, useContext, useSyncExternalStore } from 'react';
import { OnViewContext } from '../../data/useLive';
import type { Instant } from '../../domain/time/calendar';
import { wholeSecond } from '../../domain/time/entries';
import { useDevice } from '../../ui/Device';

/** The time. While `ticking` and on view, it redraws the calling component, and only that, each second. */
export function useNow(ticking: boolean): Instant {
  const { clock } = useDevice().services;
  const active = useContext(OnViewContext) && ticking;
  const subscribe = useCallback(
    (look: () => void) => {
      // Looking more than once a second keeps the digits from skipping.
      const interval = active ? setInterval(look, 250) : undefined;
      return () => clearInterval(interval);
    },
    [active],
  );
  return useSyncExternalStore(subscribe, () => wholeSecond(clock.now()));
}
