import { groupBy, sumOf } from '../collections';
import type { Minor, Money } from '../money/exact';
import { calculateIncome, type Income } from '../money/income';
import { convertIncome, rateFor, type RatedPayment } from '../rates/convertedIncome';
import { convert } from '../rates/rate';
import type { RateTable } from '../rates/rateTable';
import type { Payment } from '../records/payment';
import { daysBetween, type DateRange, type PlainDate } from '../time/calendar';

export type ReportedPayment = RatedPayment &
  Pick<Payment, 'projectId' | 'kind' | 'amount' | 'tax' | 'commission'> & {
    /** Null unless `kind` is `refund`. */
    refundedPayment: Pick<Payment, 'kind' | 'receivedOn'> | null;
  };

/** A payment that has a rate, with its net in the reporting currency and in its own. */
export interface Counted {
  payment: ReportedPayment;
  net: Minor;
  ownNet: Minor;
  /** Null when the payment is in the reporting currency. */
  rateDate: PlainDate | null;
}

/** One currency's payments that have no rate, and what the clients paid in all. */
interface LeftOut extends Money {
  count: number;
  firstDate: PlainDate;
  projectIds: string[];
}

interface RateGap {
  from: string;
  to: string;
  date: PlainDate;
}

export interface IncomeReport {
  total: Income;
  counted: Counted[];
  leftOut: LeftOut[];
  /** The counted net before conversion, with the currency that brought most first. */
  received: Money[];
  /** The counted net in other currencies and, where it cannot be given, the first rate that it lacks. */
  equivalents: Money[];
  unreachable: RateGap[];
  /** The oldest and newest rate behind these figures, or null when nothing was converted. */
  rateDates: DateRange | null;
}

function leftOutOf(payments: readonly ReportedPayment[]): LeftOut[] {
  return [...groupBy(payments, ({ currency }) => currency)].map(([currency, same]) => ({
    currency,
    amount: sumOf(same, (payment) => calculateIncome(payment).gross),
    count: same.length,
    firstDate: (same[0] as ReportedPayment).receivedOn,
    projectIds: same.map(({ projectId }) => projectId),
  }));
}

function receivedOf(counted: readonly Counted[]): Money[] {
  return [...groupBy(counted, ({ payment }) => payment.currency)]
    .map(([currency, same]) => ({ currency, same, worth: sumOf(same, ({ net }) => net) }))
    .sort((a, b) => b.worth - a.worth)
    .map(({ currency, same }) => ({ currency, amount: sumOf(same, ({ ownNet }) => ownNet) }));
}

/** Converts each payment from its own currency on its own date. It stops at the first that has no rate. */
export function netIn(
  currency: string,
  payments: readonly Pick<Counted, 'payment' | 'ownNet'>[],
  rates: RateTable,
): (Money & { rateDates: PlainDate[] }) | RateGap {
  let amount = 0;
  const rateDates: PlainDate[] = [];
  for (const { payment, ownNet } of payments) {
    if (payment.currency === currency) {
      amount += ownNet;
      continue;
    }
    const rate = rateFor(payment, currency, rates);
    if (!rate) return { from: payment.currency, to: currency, date: payment.receivedOn };
    amount += convert(ownNet, payment.currency, currency, rate);
    rateDates.push(rate.date);
  }
  return { amount, currency, rateDates };
}

/** `payments` come oldest first. */
export function incomeReport(
  payments: readonly ReportedPayment[],
  reportingCurrency: string,
  otherCurrencies: readonly string[],
  rates: RateTable,
): IncomeReport {
  const total = { gross: 0, tax: 0, commission: 0, net: 0 };
  const counted: Counted[] = [];
  const unrated: ReportedPayment[] = [];
  const ownRateDates: PlainDate[] = [];
  for (const payment of payments) {
    const income = calculateIncome(payment);
    const converted = convertIncome(payment, income, reportingCurrency, rates);
    if (!converted) {
      unrated.push(payment);
      continue;
    }
    total.gross += converted.gross;
    total.tax += converted.tax;
    total.commission += converted.commission;
    total.net += converted.net;
    counted.push({ payment, net: converted.net, ownNet: income.net, rateDate: converted.rate?.date ?? null });
    if (converted.rate) ownRateDates.push(converted.rate.date);
  }

  const others = otherCurrencies.map((currency) => netIn(currency, counted, rates));
  const reached = others.filter((net) => 'amount' in net);
  const dates = [...new Set(ownRateDates.concat(...reached.map(({ rateDates }) => rateDates)))].sort();
  const [first, last] = [dates[0], dates.at(-1)];
  return {
    total,
    counted,
    leftOut: leftOutOf(unrated),
    received: receivedOf(counted),
    equivalents: reached.map(({ amount, currency }) => ({ amount, currency })),
    unreachable: others.filter((net) => 'from' in net),
    rateDates: first && last ? { first, last } : null,
  };
}

const MAX_RATE_AGE_DAYS = 90;

/** The oldest payment that was converted at a rate more than `MAX_RATE_AGE_DAYS` older than itself. */
export function findPaymentWithStaleRate({ counted }: IncomeReport): ReportedPayment | undefined {
  return counted.find(
    ({ payment, rateDate }) =>
      rateDate !== null && daysBetween(rateDate, payment.receivedOn) > MAX_RATE_AGE_DAYS,
  )?.payment;
}
