import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 400;

const BlockTapsContext = createContext<() => void>(() => {});

/** Discards the second tap of a double tap whose first tap put a different control under the finger. */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactNode {
  const [isBlocked, setBlocked] = useState(false);
  const blockTaps = useCallback(() => setBlocked(true), []);
  useEffect(() => {
    if (!isBlocked) return;
    const timeout = setTimeout(() => setBlocked(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [isBlocked]);
  return (
    <BlockTapsContext value={blockTaps}>
      {children}
      {isBlocked && (
        <View onStartShouldSetResponder={() => true} collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </BlockTapsContext>
  );
}

/** Returns a function that blocks all taps for `DOUBLE_TAP_TIMEOUT_MS`. */
export function useBlockTaps(): () => void {
  return useContext(BlockTapsContext);
}

export function useBlockTapsOnMount(): void {
  const blockTaps = useBlockTaps();
  useLayoutEffect(() => blockTaps(), [blockTaps]);
}

export function useBlockTapsOnUnmount(): void {
  const blockTaps = useBlockTaps();
  useLayoutEffect(() => () => blockTaps(), [blockTaps]);
}
