import { useMemo, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { readCurrenciesInUse } from '../../data/currenciesInUse';
import { useLive } from '../../data/useLive';
import { currencies } from '../../domain/money/currencies';
import { PickerField, type PickedFieldProps } from '../../ui/form/pickedFields';
import type { PickerOption } from '../../ui/PickerSheet';

/** Every currency, with those in use first. */
export function useCurrencyOptions(): PickerOption<string>[] {
  const inUse = useLive(readCurrenciesInUse);
  return useMemo(() => {
    const options = currencies.map(({ code, name }) => ({ value: code, label: code, detail: name }));
    const used = new Set(inUse);
    return [
      ...options.filter(({ value }) => used.has(value)),
      ...options.filter(({ value }) => !used.has(value)),
    ];
  }, [inUse]);
}

export function CurrencyField<Values extends FieldValues>(
  field: PickedFieldProps<Values, string | null>,
): ReactNode {
  return <PickerField options={useCurrencyOptions()} {...field} />;
}
