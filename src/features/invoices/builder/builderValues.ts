import {
  firstRequest,
  type Composition,
  type InvoiceRequest,
  type InvoiceSource,
} from '../../../domain/invoicing/compose';
import type { Decimal, Minor } from '../../../domain/money/exact';
import type { Ledger } from '../../../domain/payments/ledger';
import type { Invoice } from '../../../domain/records/invoice';
import type { Portion } from '../../../domain/records/invoiceChoices';
import { addDays, daysBetween, type PlainDate } from '../../../domain/time/calendar';
import type { EditForm } from '../../../ui/form/useEditForm';

/** A portion while it is being typed: its kind is chosen before it has a figure. */
interface TypedPortion {
  kind: Portion['kind'] | null;
  percent: Decimal | null;
  amount: Minor | null;
}

export interface BuilderValues extends Omit<InvoiceRequest, 'slice' | 'discount' | 'freeLines'> {
  slice: TypedPortion;
  discount: TypedPortion;
  freeLines: { label: string; quantity: Decimal | null; unitPrice: Minor | null }[];
}

export interface BuilderProps {
  form: EditForm<BuilderValues>;
  source: InvoiceSource & { ledger: Ledger };
  composition: Composition;
}

const typed = (portion: Portion | null): TypedPortion => ({
  kind: null,
  percent: null,
  amount: null,
  ...portion,
});

function portionFrom({ kind, percent, amount }: TypedPortion): Portion | null {
  if (kind === null) return null;
  return kind === 'percent' ? { kind, percent: percent ?? '0' } : { kind, amount: amount ?? 0 };
}

/** A draft keeps its terms. Unless it was given another date, it is dated the day that it is opened again. */
export function firstValues(
  source: InvoiceSource,
  draft: Invoice | null,
  savedOn: PlainDate,
  today: PlainDate,
): BuilderValues {
  const issueDate = draft && draft.issueDate !== savedOn ? draft.issueDate : today;
  const fresh = firstRequest(source, issueDate);
  const request = draft
    ? {
        ...fresh,
        ...draft.draft,
        number: draft.number || fresh.number,
        dueDate: addDays(issueDate, daysBetween(draft.issueDate, draft.dueDate)),
      }
    : fresh;
  return { ...request, slice: typed(request.slice), discount: typed(request.discount) };
}

/** Fields that are still empty count as zero, so the totals follow along. The form will not save them. */
export function requestFrom(values: BuilderValues): InvoiceRequest {
  return {
    ...values,
    slice: portionFrom(values.slice),
    discount: portionFrom(values.discount),
    freeLines: values.freeLines.map(({ label, quantity, unitPrice }) => ({
      label,
      quantity: quantity ?? '0',
      unitPrice: unitPrice ?? 0,
    })),
    taxes: values.taxes.filter(({ percent }) => percent),
  };
}
