import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, type Action } from './Button';
import { Text } from './Text';

type Step = Action & { disabled?: boolean };

/** The name of a period between arrows to its neighbours. */
export function Pager({ label, previous, next }: { label: string; previous: Step; next: Step }): ReactNode {
  return (
    <View style={styles.pager}>
      <IconButton {...previous} icon="chevron-left" />
      <Text kind="strong" align="center" aria-live="polite">
        {label}
      </Text>
      <IconButton {...next} icon="chevron-right" />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
