import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './Text';
import { space } from './theme';

/** Secondary text below a card, aligned with section titles. */
export function Footnote({ children }: { children: string }): ReactNode {
  return (
    <Text kind="caption" tone="quiet" style={styles.inset}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: space.xs } });
