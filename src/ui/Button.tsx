import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button as PaperButton, TouchableRipple } from 'react-native-paper';
import { Icon, type IconName } from './Icon';
import { radius, space, TOUCH_TARGET, useTheme } from './theme';

/** Something the user can do, wherever it is offered. */
export interface Action {
  label: string;
  icon?: IconName;
  danger?: boolean;
  onPress: () => unknown;
}

type Emphasis = 'high' | 'medium' | 'low';

interface Props extends Action {
  emphasis?: Emphasis;
  busy?: boolean;
  disabled?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
}

function useFill(emphasis: Emphasis): string | undefined {
  const { colors } = useTheme();
  return { high: colors.primary, medium: colors.primaryContainer, low: undefined }[emphasis];
}

export function Button({ label, icon, emphasis = 'high', danger, busy, grow, ...rest }: Props): ReactNode {
  const { colors } = useTheme();
  const fill = useFill(emphasis);
  const textColor = emphasis === 'high' ? colors.onPrimary : colors.primary;
  return (
    <PaperButton
      mode={fill ? 'contained' : 'text'}
      accessibilityLabel={label}
      buttonColor={fill && danger ? colors.errorContainer : fill}
      textColor={danger ? colors.error : textColor}
      icon={busy ? 'timer-sand' : icon}
      style={[styles.button, grow && styles.grow]}
      contentStyle={styles.content}
      labelStyle={!icon && !busy && styles.label}
      {...rest}
    >
      {label}
    </PaperButton>
  );
}

type IconButtonProps = Pick<Props, 'label' | 'onPress' | 'emphasis' | 'disabled'> & { icon: IconName };

export function IconButton({ label, icon, emphasis = 'low', disabled, onPress }: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = useFill(emphasis);
  const color = { high: colors.onPrimary, medium: colors.primary, low: colors.onSurface }[emphasis];
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.round, { backgroundColor }]}
    >
      <Icon name={icon} color={disabled ? colors.outlineVariant : color} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.round, maxWidth: '100%' },
  grow: { flexGrow: 1 },
  content: { minHeight: TOUCH_TARGET },
  label: { marginHorizontal: space.md },
  round: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
