import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Icon, type IconName } from './Icon';
import { useEffectiveWidth } from './layout';
import { Text } from './Text';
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

function useButtonColors({ emphasis = 'high', danger, disabled }: Props): { fill?: string; color: string } {
  const { colors } = useTheme();
  const fill = useFill(emphasis);
  if (disabled) return { fill: fill && colors.surfaceDisabled, color: colors.onSurfaceDisabled };
  if (danger) return { fill: fill && colors.errorContainer, color: colors.error };
  return { fill, color: emphasis === 'high' ? colors.onPrimary : colors.primary };
}

/** A button whose label wraps. Paper's `Button` truncates its label to one line. */
export function Button(props: Props): ReactNode {
  const { label, icon, busy, grow, disabled, onPress } = props;
  const { colors, fonts } = useTheme();
  const { fill, color } = useButtonColors(props);
  const iconName = busy ? 'timer-sand' : icon;
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      disabled={disabled}
      rippleColor={fill === colors.primary ? colors.rippleOnPrimary : undefined}
      onPress={onPress}
      style={[styles.button, grow && styles.grow, { backgroundColor: fill }]}
    >
      <View style={[styles.content, !grow && { paddingHorizontal: fill ? space.lg : space.md }]}>
        {iconName && <Icon name={iconName} color={color} size={18} />}
        <Text align="center" style={[fonts.labelLarge, { color }]}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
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
      rippleColor={emphasis === 'high' ? colors.rippleOnPrimary : undefined}
      onPress={onPress}
      style={[styles.round, { backgroundColor }]}
    >
      <Icon name={icon} color={disabled ? colors.outlineVariant : color} />
    </TouchableRipple>
  );
}

/** A text button at an effective width of `labelBreakpoint` or more, and an icon button below it. */
export function CollapsibleButton({
  labelBreakpoint,
  icon,
  grow,
  ...button
}: Props & { icon: IconName; emphasis: Emphasis; labelBreakpoint: number }): ReactNode {
  const showLabel = useEffectiveWidth() >= labelBreakpoint;
  return showLabel ? <Button grow={grow} {...button} /> : <IconButton icon={icon} {...button} />;
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    borderRadius: TOUCH_TARGET / 2,
  },
  grow: { flexGrow: 1 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  round: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
