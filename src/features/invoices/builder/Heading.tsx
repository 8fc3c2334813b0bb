import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { t } from '../../../i18n/text';
import { DateField } from '../../../ui/form/dateFields';
import { TextField } from '../../../ui/form/TextField';
import { Columns } from '../../../ui/layout';
import type { BuilderProps } from './builderValues';

export function Heading({ form: { control, trigger }, source, composition }: BuilderProps): ReactNode {
  const { number } = composition.invoice;
  const typedNumber = useWatch({ control, name: 'number' });
  const isTaken = composition.problems.includes('numberTaken');
  // A duplicate is flagged as it is typed, not only on saving.
  useEffect(() => void trigger('number'), [trigger, number]);

  return (
    <>
      <Columns>
        <TextField
          control={control}
          name="number"
          label={t('invoices.builder.number')}
          required
          autoCapitalize="characters"
          hint={number === typedNumber ? undefined : number}
          check={() => (isTaken ? t('invoices.builder.problems.numberTaken', { number }) : undefined)}
        />
        <DateField
          control={control}
          name="dueDate"
          label={t('invoices.builder.dueDate')}
          required
          check={(due, { issueDate }) =>
            due && due < issueDate ? t('invoices.builder.dueBeforeIssue') : undefined
          }
        />
      </Columns>
      {source.settings.business.name === '' && (
        <TextField
          control={control}
          name="businessName"
          label={t('invoices.builder.businessName')}
          hint={t('invoices.builder.businessNameHint')}
          required
          autoCapitalize="words"
        />
      )}
    </>
  );
}
