import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { OnViewContext } from '../data/useLive';

function OnViewWhenFocused({ children }: { children: ReactNode }): ReactNode {
  return <OnViewContext value={useIsFocused()}>{children}</OnViewContext>;
}

/** A navigator's screen layout: a screen's live reads wait while another covers it. */
export function pausedWhenCovered({ children }: { children: ReactNode }): ReactElement {
  return <OnViewWhenFocused>{children}</OnViewWhenFocused>;
}
