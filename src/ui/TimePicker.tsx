import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { padToTwoDigits } from '../domain/time/padToTwoDigits';
import { parseTimeOfDay, type TimeOfDay } from '../domain/time/timeOfDay';
import { t } from '../i18n/text';
import { Button } from './Button';
import { Section } from './Card';
import type { ChoiceProps } from './choices';
import { useDevice } from './Device';
import { InputBox } from './form/boxes';
import { Inline, useEffectiveWidth } from './layout';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { radius, TOUCH_TARGET, useTheme } from './theme';

interface Props {
  label: string;
  time: TimeOfDay;
  onPick: (time: TimeOfDay) => void;
  onClose: () => void;
}

/** Tap an hour and then a minute, or type the time. */
export function TimePicker({ label, time, onPick, onClose }: Props): ReactNode {
  const { uses24HourClock } = useDevice().locale;
  const print = (hour: number, minutes = ''): string =>
    uses24HourClock
      ? padToTwoDigits(hour) + minutes
      : `${hour % 12 || 12}${minutes} ${hour < 12 ? 'am' : 'pm'}`;
  const printWhole = ({ hour, minute }: TimeOfDay): string => print(hour, `:${padToTwoDigits(minute)}`);

  const [text, setText] = useState(printWhole(time));
  const [refused, setRefused] = useState(false);
  const typed = parseTimeOfDay(text);
  const current = typed ?? time;

  function finish(picked: TimeOfDay | null): void {
    if (!picked) return setRefused(true);
    onClose();
    if (picked.hour !== time.hour || picked.minute !== time.minute) onPick(picked);
  }

  return (
    <Sheet
      title={label}
      footer={<Button grow label={t('common.ok')} onPress={() => finish(typed)} />}
      onClose={onClose}
    >
      <InputBox
        label={t('common.fields.time')}
        value={text}
        error={refused && !typed ? t('common.errors.time', { example: print(14, ':30') }) : undefined}
        selectTextOnFocus
        onChangeText={setText}
        onSubmitEditing={() => finish(typed)}
      />
      <Grid
        label={t('common.fields.hour')}
        options={Array.from({ length: 24 }, (_, hour) => ({ value: hour, label: print(hour) }))}
        value={current.hour}
        onChange={(hour) => setText(printWhole({ ...current, hour }))}
      />
      <Grid
        label={t('common.fields.minute')}
        options={Array.from({ length: 12 }, (_, step) => ({
          value: step * 5,
          label: `:${padToTwoDigits(step * 5)}`,
        }))}
        value={current.minute}
        onChange={(minute) => finish({ ...current, minute })}
      />
    </Sheet>
  );
}

/** Below this effective width, the grid has three columns. */
const SIX_COLUMN_BREAKPOINT = 260;

function Grid({ label, options, value, onChange }: ChoiceProps<number>): ReactNode {
  const backgroundColor = useTheme().colors.secondaryContainer;
  const cellWidth = useEffectiveWidth() < SIX_COLUMN_BREAKPOINT ? '33.33%' : '16.666%';
  return (
    <Section title={label}>
      <Inline role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map((option) => (
          <TouchableRipple
            key={option.value}
            borderless
            role="radio"
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={[styles.cell, { width: cellWidth }, option.value === value && { backgroundColor }]}
          >
            <Text kind={option.value === value ? 'label' : 'small'} align="center">
              {option.label}
            </Text>
          </TouchableRipple>
        ))}
      </Inline>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { columnGap: 0 },
  cell: { minHeight: TOUCH_TARGET, justifyContent: 'center', borderRadius: radius.control },
});
