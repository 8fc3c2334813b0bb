import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Icon } from './Icon';
import { Text, type Tone } from './Text';
import { radius, space, useTheme } from './theme';

export interface RowProps {
  title: string;
  subtitle?: string;
  /** The figure on the right, with a quiet caption under it. */
  value?: ReactNode;
  caption?: string;
  captionTone?: Tone;
  tone?: Tone;
  leading?: ReactNode;
  /** A control of its own, outside the row's press. */
  trailing?: ReactNode;
  /** Shown under the row, at full width. */
  children?: ReactNode;
  /** Makes the row a checkbox. */
  checked?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function Row(props: RowProps): ReactNode {
  const { title, subtitle, value, caption, leading, trailing, children, checked, disabled, onPress } = props;
  const content = (
    <View style={[styles.content, trailing ? styles.beforeTrailing : null]}>
      <View style={styles.line}>
        {checked !== undefined && (
          <Icon
            name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
            tone={checked ? 'primary' : 'quiet'}
          />
        )}
        {leading}
        <View style={styles.texts}>
          <View style={styles.names}>
            <Text kind="strong" tone={disabled ? 'quiet' : props.tone}>
              {title}
            </Text>
            {subtitle ? (
              <Text kind="caption" tone="quiet">
                {subtitle}
              </Text>
            ) : null}
          </View>
          <View style={styles.figures}>
            {typeof value === 'string' ? (
              <Text kind="strong" align="right">
                {value}
              </Text>
            ) : (
              value
            )}
            {caption ? (
              <Text kind="caption" tone={props.captionTone ?? 'quiet'} align="right">
                {caption}
              </Text>
            ) : null}
          </View>
        </View>
      </View>
      {children}
    </View>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <TouchableRipple
          role={checked === undefined ? 'button' : 'checkbox'}
          aria-checked={checked}
          disabled={disabled}
          onPress={onPress}
          style={styles.main}
        >
          {content}
        </TouchableRipple>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

/** The mark of a project or a chart series. */
export function Dot({ color }: { color: number }): ReactNode {
  return <View style={[styles.dot, { backgroundColor: useTheme().paletteColor(color) }]} />;
}

/** Joins the parts of a subtitle, leaving out the empty ones. */
export function dotted(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1 },
  content: {
    minHeight: 56,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    gap: space.sm,
  },
  beforeTrailing: { paddingRight: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  // A figure too wide to stand beside the name drops below it, whole.
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  names: { flexGrow: 1, flexShrink: 1, flexBasis: '45%' },
  figures: { marginLeft: 'auto', alignItems: 'flex-end', maxWidth: '100%' },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingRight: space.md },
  dot: { width: 10, height: 10, borderRadius: radius.round },
});
