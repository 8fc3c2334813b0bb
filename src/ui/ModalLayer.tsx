import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useBlockTapsOnUnmount } from './DoubleTapGuard';

const ModalStackContext = createContext<[string[], Dispatch<SetStateAction<string[]>>]>([[], () => {}]);

/** Tracks the ids of the open sheets and dialogs. The last id is the topmost modal. */
export function ModalStackProvider({ children }: { children: ReactNode }): ReactNode {
  const modalStack = useState<string[]>([]);
  return <ModalStackContext value={modalStack}>{children}</ModalStackContext>;
}

export function useIsModalOpen(): boolean {
  const [modalIds] = useContext(ModalStackContext);
  return modalIds.length > 0;
}

/** Hides the screens from screen readers while a modal is open. Paper's modal does not do this for TalkBack. */
export function ScreenLayer({ children }: { children: ReactNode }): ReactNode {
  const isModalOpen = useIsModalOpen();
  return (
    <View collapsable={false} aria-hidden={isModalOpen} style={styles.screens}>
      {children}
    </View>
  );
}

/** Wraps a sheet or dialog, and hides it from screen readers while a later modal is open. */
export function ModalLayer({ children }: { children: ReactNode }): ReactNode {
  const id = useId();
  const [modalIds, setModalIds] = useContext(ModalStackContext);
  useBlockTapsOnUnmount();
  useLayoutEffect(() => {
    setModalIds((ids) => [...ids, id]);
    return () => setModalIds((ids) => ids.filter((otherId) => otherId !== id));
  }, [id, setModalIds]);
  const isCovered = modalIds.slice(0, -1).includes(id);
  return (
    <View collapsable={false} aria-hidden={isCovered} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
