import type { Decimal, Minor } from '../../domain/money/exact';
import { calculateIncome, type Income } from '../../domain/money/income';
import { convertIncome } from '../../domain/rates/convertedIncome';
import { toDecimal } from '../../domain/rates/rate';
import type { Payment } from '../../domain/records/payment';
import type { DateRange, PlainDate } from '../../domain/time/calendar';
import { readRateTable } from '../rates/conversion';
import { readSettings } from '../settings';
import type { Reader } from '../store/reader';
import { INCOME_BETWEEN } from './reportedPayments';

export interface ConvertedPayment {
  payment: Payment;
  /** In the payment's own currency. */
  income: Income;
  reportingCurrency: string;
  /** Null when the rate is missing. */
  convertedNet: Minor | null;
  /** Both are null when the rate is missing, and when the payment is in the reporting currency. */
  rate: Decimal | null;
  rateDate: PlainDate | null;
}

/** A period's payments and refunds, oldest first. Write-offs are not income, so they are left out. */
export async function readConvertedPayments(reader: Reader, range: DateRange): Promise<ConvertedPayment[]> {
  const { reportingCurrency } = await readSettings(reader);
  const payments = await reader.list('payments', `${INCOME_BETWEEN} order by receivedOn, createdAt`, [
    range.first,
    range.last,
  ]);
  const currencies = [reportingCurrency, ...payments.map(({ currency }) => currency)];
  const rates = await readRateTable(reader, currencies, range);
  return payments.map((payment) => {
    const income = calculateIncome(payment);
    const converted = convertIncome(payment, income, reportingCurrency, rates);
    return {
      payment,
      income,
      reportingCurrency,
      convertedNet: converted?.net ?? null,
      rate: converted?.rate ? toDecimal(converted.rate, 12) : null,
      rateDate: converted?.rate?.date ?? null,
    };
  });
}
