import { createContext, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Action } from './Button';
import { useIsModalOpen } from './ModalLayer';
import { radius, TOUCH_TARGET } from './theme';
import { useAnnouncement } from './useAnnouncement';

/** The focused screen calls this with the toast's `anchorY`. */
export const SetToastAnchorContext = createContext<(anchorY: number) => void>(() => {});

interface Props {
  text: string;
  action?: Action;
  /** The y coordinate at which the focused screen's footer, tab bar or floating button starts. */
  anchorY: number | undefined;
  onDismiss: () => void;
}

/** A snackbar that ends at `anchorY`. While a modal is open it shows at the top of the window instead. */
export function Toast({ text, action, anchorY, onDismiss }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const isModalOpen = useIsModalOpen();
  // TalkBack already reads the snackbar, which Paper marks as a live region.
  useAnnouncement(Platform.OS === 'ios' ? text : undefined);
  return (
    <Snackbar
      visible
      duration={action || text.length > 60 ? 8000 : 4000}
      action={action && { label: action.label, onPress: action.onPress, contentStyle: styles.action }}
      onDismiss={onDismiss}
      style={styles.toast}
      wrapperStyle={[styles.wrapper, { minHeight: isModalOpen ? 0 : anchorY, paddingTop: insets.top }]}
    >
      {text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { top: 0, bottom: 'auto', paddingBottom: 0, justifyContent: 'flex-end' },
  toast: { borderRadius: radius.control },
  action: { minHeight: TOUCH_TARGET },
});
