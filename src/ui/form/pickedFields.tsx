import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { t } from '../../i18n/text';
import type { Action } from '../Button';
import { ChipChoice, Segments, type ChoiceProps } from '../choices';
import { PickerSheet, type PickerOption } from '../PickerSheet';
import { SwitchRow } from '../SwitchRow';
import { Text } from '../Text';
import { PickBox } from './boxes';
import { ScrollOnFocus } from './ScrollOnFocus';
import { useField, type Field, type FieldProps } from './useField';

export interface PickedFieldProps<Values extends FieldValues, Value> extends FieldProps<Values, Value> {
  /** Hears what the user picked, but not what the form sets. */
  onEdit?: (value: Value) => void;
}

export function usePickedField<Values extends FieldValues, Value>(
  props: PickedFieldProps<Values, Value>,
): Omit<Field<Value>, 'onChange'> & { pick: (value: Value) => void } {
  const { onChange, ...field } = useField<Values, Value>(props, (picked) =>
    props.required && (picked === null || picked === '') ? t('common.errors.choose') : undefined,
  );
  const pick = (picked: Value): void => {
    onChange(picked);
    props.onEdit?.(picked);
  };
  return { ...field, pick };
}

export function PickerField<Values extends FieldValues, Value>(
  props: PickedFieldProps<Values, NoInfer<Value> | null> & {
    options: readonly PickerOption<Value>[];
    action?: Action;
  },
): ReactNode {
  const { label, hint, disabled, options, action } = props;
  const { value, error, pick, focusRef } = usePickedField<Values, Value | null>(props);
  const [open, setOpen] = useState(false);
  const text = options.find((option) => option.value === value)?.label;
  return (
    <ScrollOnFocus focusRef={focusRef}>
      <PickBox
        label={label}
        text={text}
        hint={hint}
        error={error}
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PickerSheet<Value | null>
          title={label}
          options={options}
          value={value}
          action={action}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </ScrollOnFocus>
  );
}

/** All choices in view: as segments or, for many or long ones, as `chips`. */
export function ChoiceField<Values extends FieldValues, Value>(
  props: PickedFieldProps<Values, NoInfer<Value>> & Pick<ChoiceProps<Value>, 'options'> & { chips?: boolean },
): ReactNode {
  const { label, hint, disabled, options } = props;
  const { value, error, pick, focusRef } = usePickedField<Values, Value>(props);
  if (disabled) {
    const text = options.find((option) => option.value === value)?.label;
    return <PickBox disabled label={label} text={text} hint={hint} />;
  }
  const Choice = props.chips ? ChipChoice : Segments;
  return (
    <ScrollOnFocus focusRef={focusRef}>
      <Choice label={label} options={options} value={value} onChange={pick} />
      {error || hint ? (
        <Text kind="caption" tone={error ? 'error' : 'quiet'} role={error ? 'alert' : undefined}>
          {error || hint}
        </Text>
      ) : null}
    </ScrollOnFocus>
  );
}

export function SwitchField<Values extends FieldValues>(props: PickedFieldProps<Values, boolean>): ReactNode {
  const { value, pick } = usePickedField<Values, boolean>(props);
  return <SwitchRow label={props.label} hint={props.hint} value={value} onChange={pick} />;
}
