import { useState, type ReactNode } from 'react';
import type { PlainDate } from '../../domain/time/calendar';
import { DatePicker } from '../../ui/DatePicker';
import { useDevice } from '../../ui/Device';
import { PickBox } from '../../ui/form/boxes';
import { PickerSheet, type PickerOption } from '../../ui/PickerSheet';

// These choices take effect at once and are never saved, so they are not fields of a form.

interface BoxProps<Value> {
  label: string;
  hint?: string;
  error?: string;
  value: Value;
  /** Shown when there is no value, or none that the options name. */
  otherwise?: string;
  onChange: (value: Value) => void;
}

export function ListBox<Value>({
  options,
  value,
  otherwise,
  onChange,
  ...box
}: BoxProps<Value> & { options: readonly PickerOption<Value>[] }): ReactNode {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const sheet = { title: box.label, options, value, onPick: onChange };
  return (
    <>
      <PickBox {...box} text={chosen?.label ?? otherwise} onPress={() => setOpen(true)} />
      {open && <PickerSheet {...sheet} onClose={() => setOpen(false)} />}
    </>
  );
}

export function DateBox({ value, otherwise, onChange, ...box }: BoxProps<PlainDate | null>): ReactNode {
  const { format, today } = useDevice();
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickBox
        {...box}
        icon="calendar-blank-outline"
        text={value ? format.date(value) : otherwise}
        onPress={() => setOpen(true)}
        onClear={value ? () => onChange(null) : undefined}
      />
      {open && (
        <DatePicker
          label={box.label}
          date={value ?? today}
          onPick={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
