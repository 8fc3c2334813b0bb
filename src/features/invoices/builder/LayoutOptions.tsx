import { useState, type ReactNode } from 'react';
import { proposeNumber } from '../../../domain/invoicing/numbering';
import { timeLayout } from '../../../domain/records/invoiceChoices';
import { addDays, daysBetween, type PlainDate } from '../../../domain/time/calendar';
import { t } from '../../../i18n/text';
import { DateField } from '../../../ui/form/dateFields';
import { MoreOptions } from '../../../ui/form/FormScreen';
import { PickerField, SwitchField } from '../../../ui/form/pickedFields';
import { Columns } from '../../../ui/layout';
import type { BuilderProps } from './builderValues';

const roundingOptions = timeLayout.entries.rounding.options.map((value) => ({
  value,
  label: t(`invoices.builder.rounding.${value}`),
}));

export function LayoutOptions({ form, source, composition: { invoice } }: BuilderProps): ReactNode {
  const { control, getValues } = form;
  const hasTime = source.entries.length > 0;
  // Non-default options from the client's last invoice are rendered outside `MoreOptions`, so that they are visible.
  const [hasCustomLayout] = useState(() => getValues('rounding') !== 'exact' || getValues('timesheet'));
  const proposedOn = (date: PlainDate): string => proposeNumber(source.settings, date, source.takenNumbers);

  /** The terms stay the same, and a number that was only proposed follows the new year and month. */
  function redate(issueDate: PlainDate | null): void {
    if (!issueDate) return;
    form.setValue(
      'dueDate',
      addDays(issueDate, Math.max(0, daysBetween(invoice.issueDate, invoice.dueDate))),
      { shouldValidate: true },
    );
    if (invoice.number === proposedOn(invoice.issueDate)) form.setValue('number', proposedOn(issueDate));
  }

  return (
    <>
      {hasTime && hasCustomLayout && <TimeLayoutFields form={form} />}
      <MoreOptions control={control} fields={[]}>
        <DateField
          control={control}
          name="issueDate"
          label={t('invoices.builder.issueDate')}
          required
          onEdit={redate}
        />
        {hasTime && (
          <Columns>
            <DateField control={control} name="from" label={t('invoices.builder.from')} />
            <DateField control={control} name="to" label={t('invoices.builder.to')} />
          </Columns>
        )}
        {hasTime && !hasCustomLayout && <TimeLayoutFields form={form} />}
      </MoreOptions>
    </>
  );
}

function TimeLayoutFields({ form: { control } }: Pick<BuilderProps, 'form'>): ReactNode {
  return (
    <>
      <PickerField
        control={control}
        name="rounding"
        label={t('invoices.builder.round')}
        hint={t('invoices.builder.roundHint')}
        options={roundingOptions}
      />
      <SwitchField control={control} name="timesheet" label={t('invoices.builder.timesheet')} />
    </>
  );
}
