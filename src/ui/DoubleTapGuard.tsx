import { createContext, useContext, useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 300;

const SetTapsBlockedContext = createContext<(isBlocked: boolean) => void>(() => {});

/** Discards the second tap of a double tap whose first tap closed a form, sheet or dialog. */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactNode {
  const [isBlocked, setBlocked] = useState(false);
  useEffect(() => {
    if (!isBlocked) return;
    const timeout = setTimeout(() => setBlocked(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [isBlocked]);
  return (
    <SetTapsBlockedContext value={setBlocked}>
      {children}
      {isBlocked && (
        <View onStartShouldSetResponder={() => true} collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </SetTapsBlockedContext>
  );
}

/** Blocks all taps for `DOUBLE_TAP_TIMEOUT_MS` after the calling component unmounts. */
export function useBlockTapsOnUnmount(): void {
  const setBlocked = useContext(SetTapsBlockedContext);
  useLayoutEffect(() => () => setBlocked(true), [setBlocked]);
}
