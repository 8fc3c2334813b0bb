import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Icon, type IconName } from './Icon';
import { Inline } from './layout';
import { Text } from './Text';
import { radius, space, TOUCH_TARGET, useTheme } from './theme';

// Paper's own chips and segmented buttons are under 48 dp and cut long labels short, so these wrap instead.

interface ChipProps {
  label: string;
  /** What a screen reader says, where the label alone is not enough. */
  spokenLabel?: string;
  icon?: IconName;
  /** Shows that it opens a list. */
  dropdown?: boolean;
  selected?: boolean;
  role?: 'button' | 'radio';
  onPress: () => void;
}

export function Chip({
  label,
  spokenLabel,
  icon,
  dropdown,
  selected,
  role = 'button',
  onPress,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const look = selected
    ? { backgroundColor: colors.secondaryContainer, borderColor: colors.secondaryContainer }
    : { borderColor: colors.outlineVariant };
  return (
    <TouchableRipple
      borderless
      role={role}
      aria-label={spokenLabel ?? label}
      aria-checked={role === 'radio' ? selected : undefined}
      onPress={onPress}
      style={styles.chipTarget}
    >
      <View style={[styles.chip, look]}>
        {icon && <Icon name={icon} tone="primary" size={18} />}
        <Text kind={selected ? 'label' : 'small'}>{label}</Text>
        {dropdown && <Icon name="menu-down" tone="primary" size={18} />}
      </View>
    </TouchableRipple>
  );
}

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChipChoice<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  return (
    <Inline role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Inline>
  );
}

/** The average width in dp of a character in a segment's label at font scale 1. */
const CHARACTER_WIDTH = 7.5;

/** Returns the largest column count that divides `labels.length` and breaks no word. */
function useColumnCount(labels: readonly string[], inset: number): number {
  const { width, fontScale } = useWindowDimensions();
  const maxWordLength = Math.max(...labels.flatMap((label) => label.split(' ')).map(({ length }) => length));
  const minColumnWidth = maxWordLength * CHARACTER_WIDTH * fontScale + space.md;
  let columnCount = Math.max(1, Math.min(Math.floor((width - inset) / minColumnWidth), labels.length));
  while (labels.length % columnCount > 0) columnCount--;
  return columnCount;
}

/** A strip of equal choices: a pill of segments or, with `tabs`, the underlined tabs of a screen. */
export function Segments<Value>({
  label,
  options,
  value,
  onChange,
  tabs,
}: ChoiceProps<Value> & { tabs?: boolean }): ReactNode {
  const { colors } = useTheme();
  const columnCount = useColumnCount(
    options.map((option) => option.label),
    tabs ? 0 : 2 * space.lg,
  );
  const columnStyle = { flexBasis: `${Math.floor(99 / columnCount)}%` } as const;
  const chosenLook = tabs ? { borderColor: colors.primary } : { backgroundColor: colors.secondaryContainer };
  return (
    <View
      role={tabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.strip, tabs ? styles.tabs : styles.pill, { borderColor: colors.outlineVariant }]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <TouchableRipple
            key={option.label}
            {...(tabs ? { role: 'tab', 'aria-selected': chosen } : { role: 'radio', 'aria-checked': chosen })}
            onPress={() => onChange(option.value)}
            style={[styles.segment, columnStyle, tabs && styles.tab, chosen && chosenLook]}
          >
            <Text
              kind={chosen ? 'label' : 'small'}
              tone={tabs && chosen ? 'primary' : 'plain'}
              align="center"
            >
              {option.label}
            </Text>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chipTarget: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    paddingVertical: 6,
    borderRadius: radius.control,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 36,
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  strip: { flexDirection: 'row', flexWrap: 'wrap' },
  pill: { borderWidth: 1, borderRadius: TOUCH_TARGET / 2, overflow: 'hidden' },
  tabs: { borderBottomWidth: 1 },
  segment: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
  },
  tab: { borderBottomWidth: 3, borderColor: 'transparent' },
});
