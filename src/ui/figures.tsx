import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Inline, MIN_COLUMN_WIDTH } from './layout';
import { FittedText, Text, useDigitWidth, type Tone } from './Text';
import { CARD_INSET, radius, space, useTheme } from './theme';

interface FigureProps {
  label: string;
  value: string;
  tone?: Tone;
}

const readAsOne = (label: string, value: string) =>
  ({ accessible: true, role: 'group', 'aria-label': `${label} ${value}` }) as const;

/** A line of a sum, read out as its label and then its amount. */
export function Figure({ label, value, tone, strong }: FigureProps & { strong?: boolean }): ReactNode {
  const kind = strong ? 'strong' : 'body';
  return (
    <Inline {...readAsOne(label, value)}>
      <Text kind={kind} tone={tone}>
        {label}
      </Text>
      <FittedText inset={CARD_INSET} kind={kind} tone={tone} align="right" style={styles.amount}>
        {value}
      </FittedText>
    </Inline>
  );
}

/** A long amount is set smaller, so that it need not break in the middle. */
function sizeFor(value: string, minor?: boolean): 'headline' | 'figure' | 'strong' {
  const longest = Math.max(...value.split('\n').map((line) => line.length));
  if (longest > (minor ? 10 : 18)) return 'strong';
  return minor || longest > 13 ? 'figure' : 'headline';
}

/** A screen's main figure or, when `minor`, a tile's. */
export function Headline({ label, value, tone, minor }: FigureProps & { minor?: boolean }): ReactNode {
  return (
    <View {...readAsOne(label, value)} style={styles.headline}>
      <Text kind="small" tone="quiet">
        {label}
      </Text>
      <FittedText inset={CARD_INSET + space.lg} kind={sizeFor(value, minor)} tone={tone}>
        {value}
      </FittedText>
    </View>
  );
}

export function TileGrid({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.grid}>{children}</View>;
}

/** A small card for one figure, used inside `TileGrid`. A long `value` makes the tile span the row. */
export function Tile({ caption, ...figure }: FigureProps & { caption: string }): ReactNode {
  const { colors } = useTheme();
  const figureWidth = figure.value.length * useDigitWidth(sizeFor(figure.value, true));
  const flexBasis = Math.max(MIN_COLUMN_WIDTH, figureWidth + 2 * space.lg) * useWindowDimensions().fontScale;
  return (
    <View style={[styles.tile, { flexBasis, backgroundColor: colors.surface }]}>
      <Headline minor {...figure} />
      {caption ? (
        <FittedText inset={CARD_INSET} kind="caption" tone="quiet">
          {caption}
        </FittedText>
      ) : null}
    </View>
  );
}

/** Draws a share whose figures stand in text beside it. `color` is a place in the palette. */
export function Meter({
  part,
  whole,
  color = 0,
}: {
  part: number;
  whole: number;
  color?: number;
}): ReactNode {
  const theme = useTheme();
  const percent = whole > 0 ? Math.min(100, Math.max(0, (part / whole) * 100)) : 0;
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: theme.colors.surfaceVariant }]}>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: theme.paletteColor(color) }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  amount: { marginLeft: 'auto' },
  headline: { maxWidth: '100%' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  tile: { flexGrow: 1, flexShrink: 1, padding: space.lg, borderRadius: radius.card },
  bar: { height: 6, borderRadius: radius.round },
});
