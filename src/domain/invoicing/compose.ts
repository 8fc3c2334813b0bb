import { sumOf } from '../collections';
import { countryName } from '../countries';
import { times, type Minor } from '../money/exact';
import type { Client } from '../records/client';
import type { Invoice, InvoiceLine } from '../records/invoice';
import type { InvoiceChoices } from '../records/invoiceChoices';
import type { Settings } from '../records/settings';
import { addDays, type DateRange, type PlainDate } from '../time/calendar';
import { expandNumber, numberKeyOf, proposeNumber } from './numbering';
import { offersFor, type LineWording, type Offer, type UnbilledWork } from './offers';
import { calculateTotals } from './totals';

/** All that an invoice is made from. */
export interface InvoiceSource extends UnbilledWork {
  client: Client;
  settings: Settings;
  takenNumbers: ReadonlySet<string>;
  availableRefundCredit: Minor;
}

export type InvoiceRequest = InvoiceChoices &
  Pick<Invoice, 'number' | 'issueDate' | 'dueDate'> & { businessName: string };

export type InvoiceProblem =
  'numberTaken' | 'noLines' | 'sliceTooLarge' | 'discountTooLarge' | 'totalTooLarge' | 'tooLong';

export const MAX_INVOICE_LINES = 1000;

/** Android cannot read a row of more than 2 MB, and a character can take three bytes. */
const MAX_DOCUMENT_CHARACTERS = 600_000;

/** Fifteen digits: the most that is stored and printed exactly. */
const MAX_TOTAL: Minor = 999_999_999_999_999;

export interface Composition {
  /** Everything that could be ticked, and what is. */
  offers: Offer[];
  taken: Offer[];
  invoice: Omit<Invoice, 'id' | 'createdAt'>;
  useReceived: boolean;
  problems: InvoiceProblem[];
}

function getTermsDays({ client, settings }: InvoiceSource): number {
  return client.termsDays ?? settings.termsDays;
}

/** How the builder opens: all unbilled work, laid out as on the client's last invoice. */
export function firstRequest(source: InvoiceSource, today: PlainDate): InvoiceRequest {
  const { client, settings, takenNumbers } = source;
  return {
    number: proposeNumber(settings, today, takenNumbers),
    issueDate: today,
    dueDate: addDays(today, getTermsDays(source)),
    businessName: settings.business.name,
    ...(client.timeLayout ?? { grouping: 'rate', rounding: 'exact', timesheet: false }),
    from: null,
    to: null,
    leftOut: [],
    slice: null,
    freeLines: [],
    discount: null,
    taxes: client.defaultTaxes,
    note: '',
    useReceived: null,
  };
}

function spanOf(offers: readonly Offer[]): DateRange | null {
  const dates = offers.flatMap(({ days }) => (days ? [days.first, days.last] : [])).sort();
  const [first] = dates;
  return first ? { first, last: dates.at(-1) ?? first } : null;
}

/** If so, money that came with no invoice was more likely for that earlier work. A fixed price comes before all else. */
function leavesEarlierWorkOut(
  source: InvoiceSource,
  from: PlainDate | null,
  left: readonly Offer[],
  taken: readonly Offer[],
): boolean {
  const firstEntry = source.entries[0];
  if (firstEntry && from && firstEntry.date < from) return true;
  const lastTaken = spanOf(taken)?.last ?? '';
  return left.some(({ days }) => taken.length === 0 || (days?.first ?? '') <= lastTaken);
}

/** The invoice that a request would issue. The builder shows this, and issuing stores the same. */
export function composeInvoice(
  source: InvoiceSource,
  request: InvoiceRequest,
  wording: LineWording,
): Composition {
  const { project, client, settings } = source;
  const { issueDate, dueDate, discount, note } = request;
  const leftOut = new Set(request.leftOut);
  const offers = offersFor(source, request, wording);
  const taken = offers.filter(({ key }) => !leftOut.has(key));
  const left = offers.filter(({ key }) => leftOut.has(key));

  const freeLines = request.freeLines.map((line): InvoiceLine => ({
    kind: 'item',
    detail: '',
    ...line,
    amount: times(line.unitPrice, line.quantity),
  }));
  const lines = [...taken.map(({ line }) => line), ...freeLines];
  const useReceived = request.useReceived ?? !leavesEarlierWorkOut(source, request.from, left, taken);
  const { refundCredit, preTax, total, ...totals } = calculateTotals(
    lines,
    discount,
    request.taxes,
    useReceived ? source.availableRefundCredit : 0,
  );
  const slice = sumOf(taken, ({ kind, line }) => (kind === 'price' ? line.amount : 0));
  const number = expandNumber(request.number, settings.invoicePattern, issueDate);
  const { name, company, address, taxId, email, taxNote } = client;

  const document = {
    seller: { ...settings.business, name: settings.business.name || request.businessName },
    buyer: { name, company, address, country: countryName(client.country), taxId, email },
    projectName: project.name,
    workPeriod: spanOf(taken.filter(({ kind }) => kind !== 'revision')),
    lines,
    ...totals,
    discount,
    taxNote,
    note,
    timesheet: taken
      .flatMap((offer) => (request.timesheet && offer.kind === 'time' ? offer.entries : []))
      .sort((a, b) => a.startedAt - b.startedAt)
      .map(({ id, startedAt, ...row }) => row),
  };

  const checks: Record<InvoiceProblem, boolean> = {
    numberTaken: source.takenNumbers.has(numberKeyOf(number)),
    noLines: lines.length === 0,
    sliceTooLarge: slice > source.priceLeft,
    discountTooLarge: preTax < 0,
    totalTooLarge: Math.max(total, totals.subtotal) > MAX_TOTAL,
    tooLong: lines.length > MAX_INVOICE_LINES || JSON.stringify(document).length > MAX_DOCUMENT_CHARACTERS,
  };

  return {
    offers,
    taken,
    useReceived,
    problems: (Object.keys(checks) as InvoiceProblem[]).filter((problem) => checks[problem]),
    invoice: {
      projectId: project.id,
      status: 'issued',
      number,
      numberKey: numberKeyOf(number),
      issueDate,
      dueDate,
      currency: project.currency,
      refundCredit,
      preTax,
      total,
      slice,
      detached: null,
      logoId: settings.logoId,
      draft: null,
      document,
    },
  };
}
