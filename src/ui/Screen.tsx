import { useIsFocused, useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FAB } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../i18n/text';
import { IconButton, type Action } from './Button';
import type { IconName } from './Icon';
import { useEffectiveWidth } from './layout';
import { ScrollContainer } from './ScrollContainer';
import { Text, Title } from './Text';
import { space, useTheme } from './theme';
import { SetToastAnchorContext } from './Toast';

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

/** A subtitle too long for the header, which scrolls away with the content instead. */
const LongSubtitleContext = createContext<ReactNode>(null);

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
  const maxHeaderSubtitleLength = useEffectiveWidth() / 5;
  const longSubtitle =
    subtitle && subtitle.length > maxHeaderSubtitleLength ? (
      <Text kind="caption" tone="quiet">
        {subtitle}
      </Text>
    ) : null;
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
        <View style={styles.titles}>
          <Title large={kind === 'tab'}>{title}</Title>
          {subtitle && !longSubtitle ? (
            <Text kind="caption" tone="quiet" maxFontSizeMultiplier={1.3}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
      {pinned}
      <ScreenBody fab={fab}>
        <LongSubtitleContext value={longSubtitle}>
          {scrollsItself ? children : <ScreenScroll>{children}</ScreenScroll>}
        </LongSubtitleContext>
      </ScreenBody>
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

/** Below this effective width the floating button shows only its icon, since Paper truncates its label. */
const FAB_LABEL_BREAKPOINT = 240;

function ScreenBody({ fab, children }: Pick<ScreenProps, 'fab' | 'children'>): ReactNode {
  const { colors } = useTheme();
  const fabLabelFits = useEffectiveWidth() >= FAB_LABEL_BREAKPOINT;
  const isFocused = useIsFocused();
  const [bottomY, setBottomY] = useState(0);
  const toastAnchorY = fab ? bottomY - FAB_CLEARANCE + space.lg : bottomY;
  const setToastAnchorY = useContext(SetToastAnchorContext);
  useEffect(() => {
    if (isFocused && toastAnchorY > 0) setToastAnchorY(toastAnchorY);
  }, [isFocused, toastAnchorY, setToastAnchorY]);
  return (
    <View
      style={styles.fill}
      onLayout={({ nativeEvent: { layout } }) => setBottomY(layout.y + layout.height)}
    >
      {children}
      {fab && (
        <FAB
          icon={fab.icon}
          label={fab.showLabel && fabLabelFits ? fab.label : undefined}
          accessibilityLabel={fab.label}
          color={colors.onPrimary}
          onPress={fab.onPress}
          style={[styles.fab, { backgroundColor: colors.primary }]}
        />
      )}
    </View>
  );
}

export function ScreenScroll({ children }: { children: ReactNode }): ReactNode {
  const subtitle = useContext(LongSubtitleContext);
  return (
    <ScrollContainer contentContainerStyle={[styles.content, styles.spaced]}>
      {subtitle}
      {children}
    </ScrollContainer>
  );
}

/** A screen's virtualised list. With `spaced`, each item is a card of its own. */
export function ScreenList<Item>({
  spaced,
  ListHeaderComponent: header,
  ...list
}: Omit<FlashListProps<Item>, 'ListHeaderComponent'> & {
  spaced?: boolean;
  ListHeaderComponent?: ReactNode;
}): ReactNode {
  const subtitle = useContext(LongSubtitleContext);
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        subtitle || header ? (
          <>
            {subtitle}
            {header}
          </>
        ) : null
      }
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

const FAB_CLEARANCE = 88;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 64, gap: space.xs, padding: space.xs },
  tabHeader: { paddingLeft: space.lg, paddingTop: space.sm, paddingBottom: 0 },
  titles: { flex: 1, paddingVertical: space.xs },
  content: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: FAB_CLEARANCE },
  spaced: { gap: space.md },
  gap: { height: space.md },
  listHeader: { gap: space.md, paddingBottom: space.md },
  fab: { position: 'absolute', right: space.lg, bottom: space.lg },
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, padding: space.md },
});
