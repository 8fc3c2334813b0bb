import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { t } from '../../../i18n/text';
import { AmountField, PercentField } from '../../../ui/form/numberFields';
import { ChoiceField } from '../../../ui/form/pickedFields';
import type { BuilderProps } from './builderValues';

interface Props extends Pick<BuilderProps, 'form'> {
  name: 'slice' | 'discount';
  currency: string;
  /** The error, while the portion is more than there is to take it from. */
  tooLarge: string | false;
}

/** A slice of the price or a discount, as a percentage or an amount. */
export function PortionFields({ form: { control, trigger }, name, currency, tooLarge }: Props): ReactNode {
  const portion = useWatch({ control, name });
  const { kind } = portion;
  const isFilledIn = kind !== null && portion[kind] !== null;
  useEffect(() => {
    if (isFilledIn) void trigger(`${name}.${kind}`);
  }, [trigger, name, kind, isFilledIn, tooLarge]);

  const options = [
    { value: null, label: t(`invoices.builder.${name}.none`) },
    { value: 'percent', label: t('invoices.builder.percent') },
    { value: 'amount', label: t('invoices.builder.amount') },
  ] as const;
  const figure = {
    control,
    required: true,
    aboveZero: true,
    autoFocus: !isFilledIn,
    check: () => tooLarge || undefined,
  };
  return (
    <>
      <ChoiceField
        control={control}
        name={`${name}.kind`}
        label={t(`invoices.builder.${name}.label`)}
        options={options}
      />
      {kind === 'percent' && (
        <PercentField {...figure} name={`${name}.percent`} label={t(`invoices.builder.${name}.percent`)} />
      )}
      {kind === 'amount' && (
        <AmountField
          {...figure}
          name={`${name}.amount`}
          label={t(`invoices.builder.${name}.amount`)}
          currency={currency}
        />
      )}
    </>
  );
}
