import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useScrollIntoView } from '../ScrollContainer';
import { space } from '../theme';

interface Props {
  focusRef: Ref<{ focus: () => void }>;
  children: ReactNode;
}

/** Wraps a field that has no text input. The form focuses its first invalid field, which scrolls this into view. */
export function ScrollOnFocus({ focusRef, children }: Props): ReactNode {
  const viewRef = useRef<View>(null);
  const scrollIntoView = useScrollIntoView();
  useImperativeHandle(focusRef, () => ({
    focus() {
      Keyboard.dismiss();
      if (viewRef.current) scrollIntoView(viewRef.current);
    },
  }));
  return (
    <View ref={viewRef} style={styles.field}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs } });
