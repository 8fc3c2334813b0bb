import { Children, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { space } from './theme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
}

export function Stack({ gap = 'md', style, ...rest }: Props): ReactNode {
  return <View style={[{ gap: space[gap] }, style]} {...rest} />;
}

/** Side by side, wrapping when there is no room. `spread` pushes the ends apart. */
export function Inline({ gap = 'sm', spread, style, ...rest }: Props & { spread?: boolean }): ReactNode {
  return (
    <View style={[styles.inline, spread && styles.spread, { columnGap: space[gap] }, style]} {...rest} />
  );
}

/** Returns the window width divided by the font scale: 320 dp at font scale 2 gives 160. */
export function useEffectiveWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

export const MIN_COLUMN_WIDTH = 132;

/** Equal columns, which stack on a narrow screen or with large text. `minColumnWidth` is in dp at font scale 1. */
export function Columns({
  minColumnWidth = MIN_COLUMN_WIDTH,
  children,
}: {
  minColumnWidth?: number;
  children: ReactNode;
}): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.columns}>
      {Children.map(
        children,
        (child) =>
          child && <View style={[styles.column, { flexBasis: minColumnWidth * fontScale }]}>{child}</View>,
      )}
    </View>
  );
}

/** One line of filters under a screen's title. */
export function SidewaysScroll({ children }: { children: ReactNode }): ReactNode {
  return (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.sideways}>
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  sideways: { paddingHorizontal: space.lg, gap: space.sm },
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
