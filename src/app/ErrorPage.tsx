import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { space } from '../ui/theme';

/** Centres `children` in the safe area. Unlike `Screen`, it needs no navigator. */
export function ErrorPage({ children }: { children: ReactNode }): ReactNode {
  return (
    <SafeAreaView style={styles.page}>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: space.md, padding: space.xl },
});
