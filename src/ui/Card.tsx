import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline, Stack } from './layout';
import { Text } from './Text';
import { radius, space, useTheme } from './theme';

interface CardProps {
  /** For `Row`s, which bring their own padding so that a press lights the whole width. */
  rows?: boolean;
  tinted?: boolean;
  children: ReactNode;
}

export function Card({ rows, tinted, children }: CardProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = tinted ? colors.primaryContainer : colors.surface;
  return <View style={[styles.card, !rows && styles.padded, { backgroundColor }]}>{children}</View>;
}

/** One row's share of a card, for virtualised lists. */
export function CardSlice({
  first,
  last,
  children,
}: {
  first: boolean;
  last: boolean;
  children: ReactNode;
}): ReactNode {
  const backgroundColor = useTheme().colors.surface;
  return <View style={[first && styles.first, last && styles.last, { backgroundColor }]}>{children}</View>;
}

interface SectionProps {
  title: string;
  aside?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, aside, children }: SectionProps): ReactNode {
  return (
    <Stack gap="sm">
      <Inline spread style={styles.heading}>
        <Text kind="label" tone="quiet" role="heading" aria-level={2}>
          {title}
        </Text>
        {aside}
      </Inline>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, overflow: 'hidden' },
  padded: { padding: space.lg, gap: space.sm },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card, overflow: 'hidden' },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card, overflow: 'hidden' },
  heading: { paddingHorizontal: space.xs, paddingTop: space.xs },
});
