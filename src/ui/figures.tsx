import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline } from './layout';
import { Text, type Tone } from './Text';
import { radius, space, useTheme } from './theme';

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
      <Text kind={kind} tone={tone} align="right" style={styles.amount}>
        {value}
      </Text>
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
      <Text kind={sizeFor(value, minor)} tone={tone}>
        {value}
      </Text>
    </View>
  );
}

/** A small card for one figure, to stand in `Columns`. */
export function Tile({ caption, ...figure }: FigureProps & { caption: string }): ReactNode {
  return (
    <View style={[styles.tile, { backgroundColor: useTheme().colors.surface }]}>
      <Headline minor {...figure} />
      {caption ? (
        <Text kind="caption" tone="quiet">
          {caption}
        </Text>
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
  tile: { flexGrow: 1, padding: space.lg, borderRadius: radius.card },
  bar: { height: 6, borderRadius: radius.round },
});
