import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useAnnouncement } from '../useAnnouncement';

export interface FieldProps<Values extends FieldValues, Value> {
  control: Control<Values>;
  name: FieldPathByValue<Values, Value>;
  label: string;
  hint?: string;
  required?: boolean;
  /** Say why in `hint`. */
  disabled?: boolean;
  /** A further rule, which returns the text of its error. */
  check?: (value: Value, values: Values) => string | undefined;
}

export interface Field<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
  /** Lets the form bring its first wrong field into view. */
  focusRef: (element: unknown) => void;
}

/** Joins a field to its form. `ownCheck` is the rule of the field's kind, which comes before the caller's. */
export function useField<Values extends FieldValues, Value>(
  { control, name, label, check }: FieldProps<Values, Value>,
  ownCheck?: (value: Value) => string | undefined,
): Field<Value> {
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: (value, values) => ownCheck?.(value) ?? check?.(value, values) },
  });
  const error = fieldState.error?.message;
  useAnnouncement(error && `${label}: ${error}`);
  return {
    value: field.value,
    onChange: field.onChange,
    error,
    focusRef: field.ref,
  };
}
