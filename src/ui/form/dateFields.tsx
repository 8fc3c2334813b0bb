import { DateTime } from 'luxon';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { dateAt, type Instant, type PlainDate } from '../../domain/time/calendar';
import { DatePicker } from '../DatePicker';
import { useDevice } from '../Device';
import { Columns } from '../layout';
import { Text } from '../Text';
import { TimePicker } from '../TimePicker';
import { PickBox } from './boxes';
import { usePickedField, type PickedFieldProps } from './pickedFields';
import { ScrollOnFocus } from './ScrollOnFocus';

/** A date that is not `required` can be cleared. */
export function DateField<Values extends FieldValues>(
  props: PickedFieldProps<Values, PlainDate | null>,
): ReactNode {
  const { label, hint, disabled, required } = props;
  const { format, today } = useDevice();
  const { value, error, pick, focusRef } = usePickedField<Values, PlainDate | null>(props);
  const [open, setOpen] = useState(false);
  return (
    <ScrollOnFocus focusRef={focusRef}>
      <PickBox
        label={label}
        text={value ? format.date(value) : undefined}
        icon="calendar-blank-outline"
        hint={hint}
        error={error}
        disabled={disabled}
        onPress={() => setOpen(true)}
        onClear={value && !required && !disabled ? () => pick(null) : undefined}
      />
      {open && (
        <DatePicker label={label} date={value ?? today} onPick={pick} onClose={() => setOpen(false)} />
      )}
    </ScrollOnFocus>
  );
}

/** A date and a time of day, side by side. `label` names the date. */
export function InstantField<Values extends FieldValues>(
  props: PickedFieldProps<Values, Instant> & { timeLabel: string },
): ReactNode {
  const { label, timeLabel } = props;
  const { format, locale } = useDevice();
  const { value, error, pick, focusRef } = usePickedField<Values, Instant>(props);
  const [open, setOpen] = useState<'date' | 'time' | null>(null);
  const close = (): void => setOpen(null);
  const local = DateTime.fromMillis(value, { zone: locale.zone });
  const date = dateAt(value, locale.zone);

  function pickDate(picked: PlainDate): void {
    const { year, month, day } = DateTime.fromISO(picked, { zone: 'utc' });
    pick(local.set({ year, month, day }).toMillis());
  }

  return (
    <ScrollOnFocus focusRef={focusRef}>
      <Columns>
        <PickBox
          label={label}
          text={format.date(date)}
          icon="calendar-blank-outline"
          onPress={() => setOpen('date')}
        />
        <PickBox
          label={timeLabel}
          text={format.time(value)}
          icon="clock-outline"
          onPress={() => setOpen('time')}
        />
      </Columns>
      {error ? (
        <Text kind="caption" tone="error" role="alert">
          {error}
        </Text>
      ) : null}
      {open === 'date' && <DatePicker label={label} date={date} onPick={pickDate} onClose={close} />}
      {open === 'time' && (
        <TimePicker
          label={timeLabel}
          time={{ hour: local.hour, minute: local.minute }}
          onPick={(time) => pick(local.set({ ...time, second: 0 }).toMillis())}
          onClose={close}
        />
      )}
    </ScrollOnFocus>
  );
}
