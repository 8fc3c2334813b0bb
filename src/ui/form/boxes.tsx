import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import {
  Keyboard,
  Pressable,
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
  type TextInputProps,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { t } from '../../i18n/text';
import { IconButton } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Inline } from '../layout';
import { FittedText, Text } from '../Text';
import { CARD_INSET, radius, space, useTheme } from '../theme';

interface BoxProps {
  label: string;
  hint?: string;
  error?: string;
  disabled?: boolean;
}

function Box({
  hint,
  error,
  disabled,
  focused,
  children,
}: Omit<BoxProps, 'label'> & { focused?: boolean; children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const restingBorder = disabled ? colors.outlineVariant : colors.outline;
  const borderColor = error ? colors.error : focused ? colors.primary : restingBorder;
  return (
    <View>
      <View
        style={[
          styles.box,
          focused && styles.focused,
          { borderColor, outlineColor: borderColor },
          !disabled && { backgroundColor: colors.surface },
        ]}
      >
        {children}
      </View>
      {error || hint ? (
        <Text
          kind="caption"
          tone={error ? 'error' : 'quiet'}
          role={error ? 'alert' : undefined}
          style={styles.below}
        >
          {error || hint}
        </Text>
      ) : null}
    </View>
  );
}

interface InputBoxProps extends BoxProps, TextInputProps {
  /** A unit after the text, such as a currency. */
  suffix?: string;
  focusRef?: Ref<{ focus: () => void }>;
}

const MULTILINE_MIN_LINES = 3;

/** A box to type in. Its label stays in view and wraps, which Paper's floating one does not. */
export function InputBox({
  label,
  hint,
  error,
  disabled,
  suffix,
  focusRef,
  onBlur,
  ...input
}: InputBoxProps): ReactNode {
  const { colors, fonts } = useTheme();
  const { fontScale } = useWindowDimensions();
  const inputRef = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  const focus = (): void => inputRef.current?.focus();
  useImperativeHandle(focusRef, () => ({ focus }));
  const suffixText = suffix ? (
    <Text kind="caption" tone="quiet" style={styles.suffix}>
      {suffix}
    </Text>
  ) : null;
  // A long value needs the full input width, so `suffix` moves to the label row.
  const isLongValue = (input.value?.length ?? 0) > 8;
  return (
    <Box hint={hint} error={error} disabled={disabled} focused={focused}>
      <Pressable accessible={false} tabIndex={-1} onPress={focus} style={styles.inside}>
        <Inline spread gap="xs">
          <Text kind="caption" tone={error ? 'error' : 'quiet'} aria-hidden>
            {label}
          </Text>
          {isLongValue && suffixText}
        </Inline>
        <View style={styles.line}>
          <TextInput
            ref={inputRef}
            aria-label={label}
            aria-invalid={Boolean(error)}
            accessibilityHint={error ?? hint}
            readOnly={disabled}
            // iOS scrolls a multiline input above the keyboard only if the input itself does not scroll.
            scrollEnabled={input.multiline ? false : undefined}
            placeholderTextColor={colors.onSurfaceVariant}
            cursorColor={colors.primary}
            onFocus={() => setFocused(true)}
            onBlur={(event) => {
              setFocused(false);
              onBlur?.(event);
            }}
            style={[
              styles.input,
              input.multiline && [
                styles.multiline,
                { minHeight: MULTILINE_MIN_LINES * fonts.bodyLarge.lineHeight * fontScale },
              ],
              fonts.bodyLarge,
              { color: colors.onSurface },
            ]}
            {...input}
          />
          {!isLongValue && suffixText}
        </View>
      </Pressable>
    </Box>
  );
}

interface PickBoxProps extends BoxProps {
  /** What is picked now, if anything. */
  text: string | undefined;
  icon?: IconName;
  onPress?: () => void;
  onClear?: () => void;
}

/** A box that opens a picker. */
export function PickBox({
  label,
  text = t('common.none'),
  icon = 'menu-down',
  onPress,
  onClear,
  ...box
}: PickBoxProps): ReactNode {
  return (
    <Box {...box}>
      <TouchableRipple
        role="button"
        aria-label={`${label}, ${text}`}
        accessibilityHint={box.error ?? box.hint}
        disabled={box.disabled}
        onPress={() => {
          Keyboard.dismiss();
          onPress?.();
        }}
        style={[styles.inside, onClear ? styles.beforeClearButton : styles.beforeIcon]}
      >
        <View style={styles.line}>
          <View style={styles.words}>
            <Text kind="caption" tone={box.error ? 'error' : 'quiet'}>
              {label}
            </Text>
            <FittedText inset={CARD_INSET + space.lg}>{text}</FittedText>
          </View>
          {!onClear && <Icon name={box.disabled ? 'lock-outline' : icon} size={20} />}
        </View>
      </TouchableRipple>
      {onClear && <IconButton icon="close" label={t('common.clear', { label })} onPress={onClear} />}
    </Box>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: radius.control },
  focused: { outlineWidth: 1, outlineStyle: 'solid' },
  inside: {
    flex: 1,
    minHeight: 56,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  beforeIcon: { paddingRight: space.sm },
  beforeClearButton: { paddingRight: 0 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flex: 1 },
  input: { flex: 1, minWidth: 0, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
  multiline: { textAlignVertical: 'top' },
  suffix: { flexShrink: 0 },
  below: { paddingHorizontal: space.md, paddingTop: space.xs },
});
