import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Icon, type IconName } from '../../ui/Icon';
import { Row } from '../../ui/Row';

interface Props {
  icon: IconName;
  title: string;
  subtitle: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch that lines up with the link rows of Settings. */
export function SettingSwitch({ icon, title, subtitle, value, onChange }: Props): ReactNode {
  const toggle = value ? 'toggle-switch' : 'toggle-switch-off-outline';
  return (
    <TouchableRipple
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={subtitle}
      onPress={() => onChange(!value)}
    >
      <View>
        <Row
          title={title}
          subtitle={subtitle}
          leading={<Icon name={icon} />}
          value={<Icon name={toggle} tone={value ? 'primary' : 'quiet'} size={40} />}
        />
      </View>
    </TouchableRipple>
  );
}
