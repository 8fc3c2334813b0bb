import { useState, type ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { t } from '../../../i18n/text';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Chip } from '../../../ui/choices';
import { AmountField, DecimalField } from '../../../ui/form/numberFields';
import { TextField } from '../../../ui/form/TextField';
import { Columns } from '../../../ui/layout';
import { TaxFields } from '../../clients/TaxFields';
import type { BuilderProps } from './builderValues';
import { PortionFields } from './PortionFields';

/** What the user adds to the work: lines of their own, a discount, taxes and a note. */
export function Extras({ form, source, composition }: BuilderProps): ReactNode {
  const { control } = form;
  const { currency } = source.project;
  const lines = useFieldArray({ control, name: 'freeLines' });
  const hasDiscount = useWatch({ control, name: 'discount.kind' }) !== null;
  const [note, setNote] = useState<'kept' | 'added' | null>(() => (form.getValues('note') ? 'kept' : null));

  return (
    <>
      {lines.fields.map(({ id }, index) => (
        <Card key={id}>
          <TextField
            control={control}
            name={`freeLines.${index}.label`}
            label={t('invoices.builder.line.label')}
            required
          />
          <Columns>
            <DecimalField
              control={control}
              name={`freeLines.${index}.quantity`}
              label={t('invoices.builder.line.quantity')}
              decimals={4}
              required
              aboveZero
            />
            <AmountField
              control={control}
              name={`freeLines.${index}.unitPrice`}
              label={t('invoices.builder.line.unitPrice')}
              currency={currency}
              required
            />
          </Columns>
          <Button
            emphasis="low"
            label={t('invoices.builder.line.remove')}
            onPress={() => lines.remove(index)}
          />
        </Card>
      ))}
      {hasDiscount && (
        <PortionFields
          form={form}
          name="discount"
          currency={currency}
          tooLarge={
            composition.problems.includes('discountTooLarge') &&
            t('invoices.builder.problems.discountTooLarge')
          }
        />
      )}
      {note && (
        <TextField
          control={control}
          name="note"
          label={t('common.fields.note')}
          multiline
          autoFocus={note === 'added'}
        />
      )}
      <TaxFields control={control}>
        <Chip
          icon="plus"
          label={t('invoices.builder.line.add')}
          spokenLabel={t('invoices.builder.line.spoken')}
          onPress={() => lines.append({ label: '', quantity: '1', unitPrice: null })}
        />
        {!hasDiscount && (
          <Chip
            icon="plus"
            label={t('invoices.builder.discount.label')}
            spokenLabel={t('invoices.builder.discount.spoken')}
            onPress={() => form.setValue('discount.kind', 'percent')}
          />
        )}
        {!note && (
          <Chip
            icon="plus"
            label={t('common.fields.note')}
            spokenLabel={t('invoices.builder.addNote')}
            onPress={() => setNote('added')}
          />
        )}
      </TaxFields>
    </>
  );
}
