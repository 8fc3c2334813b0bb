import type { ReactNode } from 'react';
import { ParsedField, type ParsedFieldProps } from '../../ui/form/ParsedField';
import type { ProfileValues } from './profileValues';

/** Keeps the keyboard from "correcting" what is no word. */
export const asTyped = { inputMode: 'text', autoCapitalize: 'none', autoCorrect: false } as const;

interface Props extends ParsedFieldProps<ProfileValues, string> {
  parse: (typed: string) => string | null;
  problem: string;
}

/** A field for text with one right form, such as an IBAN. Leaving it shows that form. */
export function CodeField({ parse, problem, ...field }: Props): ReactNode {
  return (
    <ParsedField<ProfileValues, string>
      {...asTyped}
      {...field}
      print={String}
      parse={(typed) => {
        const value = parse(typed);
        return value === null ? { ok: false, problem } : { ok: true, value };
      }}
    />
  );
}
