import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';

/** Quiet words under a card, in line with section titles. */
export function Footnote({ children }: { children: string }): ReactNode {
  return (
    <Text kind="caption" tone="quiet" style={styles.inset}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: space.xs } });
