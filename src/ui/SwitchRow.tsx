import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { radius, space, TOUCH_TARGET } from './theme';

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
        <Icon
          name={value ? 'toggle-switch' : 'toggle-switch-off-outline'}
          tone={value ? 'primary' : 'quiet'}
          size={TOUCH_TARGET}
        />
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  inCard: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  inForm: { paddingHorizontal: space.xs, borderRadius: radius.control },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
