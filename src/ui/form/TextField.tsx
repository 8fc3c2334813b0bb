import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { MAX_LINE_LENGTH, MAX_TEXT_LENGTH } from '../../domain/records/fields';
import { t } from '../../i18n/text';
import { InputBox } from './boxes';
import { useField, type FieldProps } from './useField';

type Typing = Pick<
  TextInputProps,
  | 'multiline'
  | 'inputMode'
  | 'autoCapitalize'
  | 'autoFocus'
  | 'placeholder'
  | 'onSubmitEditing'
  | 'submitBehavior'
>;

/** The form gets the text without its outer spaces. */
export function TextField<Values extends FieldValues>(props: FieldProps<Values, string> & Typing): ReactNode {
  const { control, name, check, required, ...box } = props;
  const max = box.multiline ? MAX_TEXT_LENGTH : MAX_LINE_LENGTH;
  const { value, onChange, ...field } = useField<Values, string>(props, (text) => {
    if (text === '') return required ? t('common.errors.required') : undefined;
    if (text.length > max) return t('common.errors.tooLong', { max });
    return box.inputMode === 'email' && !/^[^\s@]+@[^\s@]+$/.test(text)
      ? t('common.errors.email')
      : undefined;
  });
  const [typed, setTyped] = useState(value);
  const isAddress = box.inputMode === 'email' || box.inputMode === 'url';
  return (
    <InputBox
      {...(isAddress && { autoCapitalize: 'none', autoCorrect: false })}
      {...box}
      {...field}
      value={typed.trim() === value ? typed : value}
      onChangeText={(text) => {
        setTyped(text);
        onChange(text.trim());
      }}
    />
  );
}
