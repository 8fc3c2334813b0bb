import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../i18n/text';
import { IconButton } from './Button';
import { ModalLayer } from './ModalLayer';
import { ScrollContainer } from './ScrollContainer';
import { Title } from './Text';
import { space, useTheme } from './theme';

interface Props {
  title: string;
  onClose: () => void;
  /** Fills the screen and leaves scrolling to its content, for a long list. */
  tall?: boolean;
  /** For content with a list of its own. */
  scrollsItself?: boolean;
  /** For `Row`s, which bring their own padding. */
  rows?: boolean;
  /** Buttons that stay below the scrolling content, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * A panel at the bottom of the screen, within reach of a thumb, open for as long as it is rendered.
 * Its content is drawn at the app's root, so navigation hooks belong in the component that renders it.
 */
export function Sheet({
  title,
  onClose,
  tall,
  scrollsItself = tall,
  rows,
  footer,
  children,
}: Props): ReactNode {
  const backgroundColor = useTheme().colors.surface;
  const insets = useSafeAreaInsets();
  const padding = {
    paddingBottom: insets.bottom + space.sm,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <Portal>
      <ModalLayer>
        <Modal
          visible
          onDismiss={onClose}
          overlayAccessibilityLabel={t('common.cancel')}
          style={styles.backdrop}
          contentContainerStyle={tall ? styles.fullHeight : styles.short}
        >
          <View
            role="dialog"
            aria-label={title}
            style={[styles.sheet, tall ? styles.tall : styles.short, padding, { backgroundColor }]}
          >
            <View style={styles.header}>
              <View style={styles.tall}>
                <Title>{title}</Title>
              </View>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </View>
            {scrollsItself ? (
              children
            ) : (
              <ScrollContainer contentContainerStyle={!rows && styles.padded}>{children}</ScrollContainer>
            )}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </View>
        </Modal>
      </ModalLayer>
    </Portal>
  );
}

const styles = StyleSheet.create({
  backdrop: { justifyContent: 'flex-end', marginBottom: 0, paddingTop: space.xl },
  tall: { flex: 1 },
  // On iOS, Paper nests a second view in the container. It follows `height` and `maxHeight`, but not `flex`.
  fullHeight: { height: '100%' },
  short: { flexShrink: 1, maxHeight: '100%' },
  sheet: { borderTopLeftRadius: space.xl, borderTopRightRadius: space.xl, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    paddingBottom: space.xs,
    paddingLeft: space.lg,
  },
  padded: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.sm, gap: space.md },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
});
