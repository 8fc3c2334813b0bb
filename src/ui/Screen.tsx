import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FAB } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../i18n/text';
import { IconButton, type Action } from './Button';
import type { IconName } from './Icon';
import { Text } from './Text';
import { space, useTheme } from './theme';

export interface ScreenProps {
  title: string;
  subtitle?: string;
  /** A tab has a large title, a page a back arrow, and a form a close button. */
  kind?: 'tab' | 'page' | 'form';
  /** Buttons at the right of the title. */
  actions?: ReactNode;
  /** Stays under the title while the rest scrolls. */
  pinned?: ReactNode;
  /** Buttons that stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  fab?: Action & { icon: IconName; showLabel?: boolean };
  /** Set when the child is a `ScreenList` or a `ScreenScroll`. */
  scrollsItself?: boolean;
  children?: ReactNode;
}

export function Screen({
  title,
  subtitle,
  kind = 'page',
  actions,
  pinned,
  footer,
  fab,
  scrollsItself,
  children,
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const frame = {
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: kind === 'tab' || footer ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.fill, frame]}>
      <View style={[styles.header, kind === 'tab' && styles.tabHeader]}>
        {kind !== 'tab' && (
          <IconButton
            icon={kind === 'form' ? 'close' : 'arrow-left'}
            label={kind === 'form' ? t('common.close') : t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
        <View style={styles.fill}>
          <Text kind={kind === 'tab' ? 'screenTitle' : 'title'} role="heading" maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          {subtitle ? (
            <Text kind="caption" tone="quiet" maxFontSizeMultiplier={1.3}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
      {pinned}
      <View style={styles.fill}>
        {scrollsItself ? children : <ScreenScroll>{children}</ScreenScroll>}
        {fab && (
          <FAB
            icon={fab.icon}
            label={fab.showLabel ? fab.label : undefined}
            accessibilityLabel={fab.label}
            color={colors.onPrimary}
            onPress={fab.onPress}
            style={[styles.fab, { backgroundColor: colors.primary }]}
          />
        )}
      </View>
      {footer ? (
        <View
          style={[
            styles.footer,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom + space.md },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </View>
  );
}

export function ScreenScroll({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.content, styles.spaced]}>
      {children}
    </ScrollView>
  );
}

/** A screen's virtualised list. With `spaced`, each item is a card of its own. */
export function ScreenList<Item>({
  spaced,
  ...list
}: FlashListProps<Item> & { spaced?: boolean }): ReactNode {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.listHeader}
      ItemSeparatorComponent={spaced ? Gap : undefined}
      // Otherwise a row added at the top arrives out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      {...list}
    />
  );
}

function Gap(): ReactNode {
  return <View style={styles.gap} />;
}

const ROOM_FOR_FAB = 88;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 64, gap: space.xs, padding: space.xs },
  tabHeader: { paddingLeft: space.lg, paddingTop: space.md },
  content: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: ROOM_FOR_FAB },
  spaced: { gap: space.md },
  gap: { height: space.md },
  listHeader: { gap: space.md, paddingBottom: space.md },
  fab: { position: 'absolute', right: space.lg, bottom: space.lg },
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, padding: space.md },
});
