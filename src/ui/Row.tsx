import { isValidElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Icon } from './Icon';
import { FittedText, type Tone } from './Text';
import { CARD_INSET, radius, space, TOUCH_TARGET, useTheme } from './theme';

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

/** The width in dp that `title` needs before a value may share its line. */
function getTitleMinWidth(title: string): number {
  return Math.min(150, 40 + 3 * title.length);
}

/** Below this effective width, a row with a `trailing` control omits `leading`. */
const LEADING_BREAKPOINT = 200;

export function Row(props: RowProps): ReactNode {
  const { title, subtitle, value, caption, leading, trailing, children, checked, disabled, onPress } = props;
  const { width, fontScale } = useWindowDimensions();
  const showLeading = Boolean(leading) && (!trailing || width / fontScale >= LEADING_BREAKPOINT);
  const inset =
    CARD_INSET +
    (showLeading || checked !== undefined ? space.xl + space.md : 0) +
    (trailing ? TOUCH_TARGET + space.sm : 0);
  const isIconValue = isValidElement(value) && value.type === Icon;
  const content = (
    <View style={[styles.content, trailing ? styles.beforeTrailing : null]}>
      <View style={styles.line}>
        {checked !== undefined && (
          <Icon
            name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
            tone={checked ? 'primary' : 'quiet'}
          />
        )}
        {showLeading && leading}
        <View style={[styles.texts, !isIconValue && styles.wrapping]}>
          <View style={[styles.names, { flexBasis: getTitleMinWidth(title) * fontScale }]}>
            <FittedText inset={inset} kind="strong" tone={disabled ? 'quiet' : props.tone}>
              {title}
            </FittedText>
            {subtitle ? (
              <FittedText inset={inset} kind="caption" tone="quiet">
                {subtitle}
              </FittedText>
            ) : null}
          </View>
          <View style={styles.figures}>
            {typeof value === 'string' ? (
              <FittedText inset={inset} kind="strong" align="right">
                {value}
              </FittedText>
            ) : (
              value
            )}
            {caption ? (
              <FittedText inset={inset} kind="caption" tone={props.captionTone ?? 'quiet'} align="right">
                {caption}
              </FittedText>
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
  texts: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: space.sm },
  // A figure too wide to stand beside the name drops below it, whole.
  wrapping: { flexWrap: 'wrap' },
  names: { flexGrow: 1, flexShrink: 1, minWidth: '45%' },
  figures: { marginLeft: 'auto', alignItems: 'flex-end', maxWidth: '100%' },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.sm, paddingRight: space.md },
  dot: { width: 10, height: 10, borderRadius: radius.round },
});
