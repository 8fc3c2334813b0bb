import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Icon } from './Icon';
import { Text } from './Text';
import { radius, space, TOUCH_TARGET } from './theme';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so it is one large target with one name. */
export function SwitchRow({ label, hint, value, onChange }: Props): ReactNode {
  return (
    <TouchableRipple
      borderless
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={styles.row}>
        <View style={styles.words}>
          <Text>{label}</Text>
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
  target: { borderRadius: radius.control },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.xs },
  words: { flex: 1 },
});
