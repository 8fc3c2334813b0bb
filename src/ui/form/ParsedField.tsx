import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import type { Parsed } from '../../domain/parsed';
import { t } from '../../i18n/text';
import { InputBox } from './boxes';
import { useField, type FieldProps } from './useField';

export interface ParsedFieldProps<Values extends FieldValues, Value>
  extends
    FieldProps<Values, Value | null>,
    Pick<TextInputProps, 'autoFocus' | 'autoCapitalize' | 'autoCorrect' | 'placeholder' | 'inputMode'> {
  /** The unit. When it changes, the text is read again, so 100 dollars become 100 yen and not 10,000. */
  suffix?: string;
  /** Hears what the user typed, but not what the form sets. */
  onEdit?: (value: Value | null) => void;
}

interface Notation<Value> {
  /** The problem is the text of the error. */
  parse: (text: string) => Parsed<Value, string>;
  print: (value: Value) => string;
}

/**
 * A field whose text stands for a value. The form holds the value, or null when the text is empty or wrong,
 * so an untouched field is never read back from its text. Leaving the field shows what was understood.
 */
export function ParsedField<Values extends FieldValues, Value>(
  props: ParsedFieldProps<Values, Value> & Notation<Value>,
): ReactNode {
  const { control, name, check, required, parse, print, onEdit, ...box } = props;
  // The form checks a value before the next render, so it cannot wait for state.
  const latestProblem = useRef<string>(undefined);
  const missing = required ? t('common.errors.required') : undefined;
  const { value, onChange, error, focusRef } = useField<Values, Value | null>(props, (checked) =>
    checked === null ? (latestProblem.current ?? missing) : undefined,
  );

  const understood = { text: value === null ? '' : print(value), value };
  const [shown, setShown] = useState<typeof understood & { problem?: string; left?: boolean }>(understood);
  const [lastValue, setLastValue] = useState(value);
  if (value !== lastValue) {
    setLastValue(value);
    if (value !== shown.value) setShown(understood);
  }

  function read(text: string): Value | null {
    const parsed = text.trim() === '' ? null : parse(text);
    const next = parsed?.ok ? parsed.value : null;
    latestProblem.current = parsed?.ok === false ? parsed.problem : undefined;
    setShown({ text, value: next, problem: latestProblem.current });
    onChange(next);
    return next;
  }

  const lastSuffix = useRef(box.suffix);
  const readAgain = useEffectEvent(() => read(shown.text));
  useEffect(() => {
    if (lastSuffix.current !== box.suffix) readAgain();
    lastSuffix.current = box.suffix;
  }, [box.suffix]);

  return (
    <InputBox
      inputMode="decimal"
      selectTextOnFocus
      {...box}
      focusRef={focusRef}
      error={error ?? (shown.left ? shown.problem : undefined)}
      value={shown.text}
      onChangeText={(text) => {
        const next = read(text);
        onEdit?.(next);
      }}
      onBlur={() => setShown(shown.problem ? { ...shown, left: true } : understood)}
    />
  );
}
