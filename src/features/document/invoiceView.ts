import type { QrDrawing } from '../../domain/paymentCodes/qr';

export interface Labelled {
  label: string;
  value: string;
}

export interface PartyView {
  role: string;
  name: string;
  details: string[];
}

export interface PaymentView {
  title: string;
  instructions: string;
  accounts: Labelled[];
  link: Labelled | null;
  code: (QrDrawing & { caption: string }) | null;
}

export interface TimesheetView {
  title: string;
  columns: { date: string; work: string; hours: string };
  rows: { date: string; label: string; detail: string; hours: string }[];
  total: Labelled;
}

/** Every word and figure of an invoice, as plain text. The PDF and the preview only lay it out. */
export interface InvoiceView {
  title: string;
  number: string;
  /** Draft, Void, Paid or Settled. Empty while the invoice asks for money. */
  stamp: string;
  accentColor: string;
  seller: PartyView;
  buyer: PartyView;
  project: string;
  factsTitle: string;
  facts: Labelled[];
  columns: { description: string; quantity: string; unitPrice: string; amount: string };
  lines: { label: string; detail: string; quantity: string; unitPrice: string; amount: string }[];
  sums: (Labelled & { strong: boolean })[];
  due: Labelled & { remark: string };
  taxNote: string;
  note: Labelled | null;
  payment: PaymentView | null;
  timesheet: TimesheetView | null;
}
