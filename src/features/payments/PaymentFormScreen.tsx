import { useState, type ReactNode } from 'react';
import { readPaymentContext, type PaymentContext } from '../../data/billing/paymentContext';
import { deletePayment, savePayment } from '../../data/billing/payments';
import { useBooks, useFirst } from '../../data/useLive';
import { getAmountDue } from '../../domain/payments/ledger';
import { withoutPayment } from '../../domain/payments/ledgerChanges';
import { canPayInvoice, isReceipt, paymentKinds, type Payment } from '../../domain/records/payment';
import { t } from '../../i18n/text';
import { Button } from '../../ui/Button';
import { useDevice } from '../../ui/Device';
import { DateField } from '../../ui/form/dateFields';
import { FormScreen, MoreOptions } from '../../ui/form/FormScreen';
import { DecimalField } from '../../ui/form/numberFields';
import { ChoiceField, PickerField } from '../../ui/form/pickedFields';
import { TextField } from '../../ui/form/TextField';
import { useEditForm, useSuggestion, useValues } from '../../ui/form/useEditForm';
import { useAppNavigation, type RouteProps, type Routes } from '../navigation';
import {
  detailsOf,
  getInitialValues,
  suggestKind,
  refundedOf,
  type PaymentFieldsProps,
} from './paymentValues';
import { ReceiptFields } from './ReceiptFields';
import { RefundFields, WriteOffField } from './reversalFields';

export function PaymentFormScreen({ route: { params } }: RouteProps<'PaymentForm'>): ReactNode {
  const context = useFirst(readPaymentContext, params, useDevice().today);
  return context && <PaymentForm context={context} params={params} />;
}

/** A stored receipt stays a receipt, a refund needs a receipt, and `importedWork` needs an import. */
function getSelectableKinds({ stored, ledger, hasReceipts }: PaymentContext): Payment['kind'][] {
  if (stored && !isReceipt(stored.kind)) return [stored.kind];
  return paymentKinds.filter((kind) => {
    if (kind === 'importedWork') return ledger.settledThrough !== null || stored?.kind === kind;
    if (stored) return isReceipt(kind);
    return kind !== 'refund' || hasReceipts;
  });
}

function PaymentForm({
  context,
  params,
}: {
  context: PaymentContext;
  params: Routes['PaymentForm'];
}): ReactNode {
  const { project, stored } = context;
  const books = useBooks();
  const navigation = useAppNavigation();
  const { today, services } = useDevice();
  const form = useEditForm(getInitialValues(context, params, today));
  const { control } = form;
  const values = useValues(form);
  const { kind, currency, rateCurrency } = values;
  const [isKindChosen, setKindChosen] = useState(Boolean(stored) || !isReceipt(kind));
  useSuggestion(form, 'kind', isKindChosen ? undefined : suggestKind(context, values));
  const refunded = stored ? refundedOf(context, stored.id) : 0;
  const Amounts = kind === 'refund' ? RefundFields : kind === 'writeOff' ? WriteOffField : ReceiptFields;

  async function save(): Promise<void> {
    await savePayment(
      books,
      { ...detailsOf(values), projectId: project.id, id: stored?.id },
      { now: services.clock.now(), today },
    );
    services.monitoring.breadcrumb('payment_recorded');
    navigation.goBack();
  }

  return (
    <FormScreen
      title={stored ? t('payments.edit') : t('payments.new')}
      subtitle={project.name}
      form={form}
      onSave={save}
      remove={
        stored && {
          label: t('payments.form.delete'),
          doneText: refunded > 0 ? t('payments.form.deletedWithRefunds') : t('payments.form.deleted'),
          run: () => deletePayment(books, stored, today),
        }
      }
    >
      <ChoiceField
        chips
        control={control}
        name="kind"
        onEdit={() => setKindChosen(true)}
        label={t('payments.form.kind')}
        options={getSelectableKinds(context).map((value) => ({ value, label: t(`payments.kinds.${value}`) }))}
        hint={
          kind === 'tip' || kind === 'importedWork' || kind === 'refund' || kind === 'writeOff'
            ? t(`payments.form.kindHints.${kind}`)
            : undefined
        }
      />
      <Amounts form={form} {...context} />
      {canPayInvoice(kind) && <InvoiceField form={form} {...context} />}
      <DateField
        control={control}
        name="receivedOn"
        label={t('common.fields.date')}
        hint={values.receivedOn > today ? t('payments.form.futureDate') : undefined}
        required
      />
      <TextField control={control} name="note" label={t('common.fields.note')} />
      {currency !== rateCurrency && kind !== 'writeOff' && (
        <MoreOptions control={control} fields={['rateToReporting']}>
          <DecimalField
            control={control}
            name="rateToReporting"
            label={t('payments.form.ownRate', { currency })}
            hint={t('payments.form.ownRateHint')}
            suffix={rateCurrency}
            decimals={10}
            aboveZero
          />
        </MoreOptions>
      )}
      {stored && isReceipt(stored.kind) && refunded < stored.amount && (
        <Button
          emphasis="low"
          icon="cash-refund"
          label={t('payments.form.refund')}
          onPress={() => navigation.replace('PaymentForm', { projectId: project.id, refundOf: stored.id })}
        />
      )}
    </FormScreen>
  );
}

function InvoiceField({ form, ledger, stored, project }: PaymentFieldsProps): ReactNode {
  const { format } = useDevice();
  const open = stored ? withoutPayment(ledger, stored.id) : ledger;
  const unpaid = open.invoices.filter((invoice) => getAmountDue(open, invoice) > 0);
  if (unpaid.length === 0) return null;
  const options = unpaid.map((invoice) => ({
    value: invoice.id,
    label: invoice.number,
    detail: t('invoices.list.left', { amount: format.money(getAmountDue(open, invoice), project.currency) }),
  }));
  return (
    <PickerField
      control={form.control}
      name="invoiceId"
      label={t('payments.form.invoice')}
      options={[...options, { value: null, label: t('payments.form.noInvoice') }]}
    />
  );
}
