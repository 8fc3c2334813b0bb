import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { radius, space, TOUCH_TARGET, useTheme } from './theme';

interface Props {
  label: string;
  hint?: string;
  /** With `icon`, the row is styled like a `LinkRow` in a card. Without it, like a form field. */
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so it is one large target with one name. */
export function SwitchRow({ label, hint, icon, value, onChange }: Props): ReactNode {
  return (
    <TouchableRipple
      borderless
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={icon ? styles.inCard : styles.inForm}
    >
      <View style={styles.row}>
        {icon && <Icon name={icon} />}
        <View style={styles.words}>
          <Text kind={icon ? 'strong' : 'body'}>{label}</Text>
          {hint ? (
            <Text kind="caption" tone="quiet">
              {hint}
            </Text>
          ) : null}
        </View>
        <SwitchIndicator isOn={value} />
      </View>
    </TouchableRipple>
  );
}

/** The track and thumb of a Material 3 switch. React Native's `Switch` would be a second control within the row. */
function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const { colors } = useTheme();
  return isOn ? (
    <View style={[styles.track, { backgroundColor: colors.primary, borderColor: colors.primary }]}>
      <View style={[styles.thumbOn, { backgroundColor: colors.onPrimary }]} />
    </View>
  ) : (
    <View style={[styles.track, { backgroundColor: colors.surfaceVariant, borderColor: colors.outline }]}>
      <View style={[styles.thumbOff, { backgroundColor: colors.outline }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  inCard: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  inForm: { paddingHorizontal: space.xs, borderRadius: radius.control },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: TOUCH_TARGET },
  words: { flex: 1 },
  track: { width: 52, height: 32, justifyContent: 'center', borderWidth: 2, borderRadius: radius.round },
  thumbOn: { width: 24, height: 24, marginLeft: 22, borderRadius: radius.round },
  thumbOff: { width: 16, height: 16, marginLeft: 6, borderRadius: radius.round },
});
