import type { PeriodWork } from '../../domain/insights/groups';
import { incomeReport, netIn } from '../../domain/insights/incomeReport';
import { comparedPeriod } from '../../domain/insights/periods';
import type { Minor } from '../../domain/money/exact';
import { calculateIncome } from '../../domain/money/income';
import { localAndMajorCurrencies } from '../../domain/rates/shownCurrencies';
import { spanOfDates, type DateRange, type PlainDate } from '../../domain/time/calendar';
import type { DeviceLocale } from '../../services/locale';
import { readRateTable } from '../rates/conversion';
import { readSettings } from '../settings';
import type { Reader } from '../store/reader';
import { readEdgeWork, readProjectTimes } from './projects';
import { readReportedPayments } from './reportedPayments';

export interface Insights extends PeriodWork {
  range: DateRange;
  currency: string;
  /** Its net is null when one of its payments has no rate. */
  compared: { range: DateRange; net: Minor | null };
}

/** Everything about a period that does not depend on the grouping or on the time of day. */
export async function readInsights(
  reader: Reader,
  range: DateRange,
  today: PlainDate,
  device: Pick<DeviceLocale, 'zone' | 'currency'>,
): Promise<Insights> {
  const span = spanOfDates(range, device.zone);
  const earlierRange = comparedPeriod(range, today);
  const [{ reportingCurrency: currency }, projects, edgeWork, payments, earlier] = await Promise.all([
    readSettings(reader),
    readProjectTimes(reader, span, range),
    readEdgeWork(reader, span),
    readReportedPayments(reader, range),
    readReportedPayments(reader, earlierRange),
  ]);
  const others = localAndMajorCurrencies(device.currency).filter((other) => other !== currency);
  const paidIn = payments.concat(earlier).map((payment) => payment.currency);
  const rates = await readRateTable(reader, [currency, ...others, ...paidIn], {
    first: earlierRange.first,
    last: range.last,
  });
  const earlierNets = earlier.map((payment) => ({ payment, ownNet: calculateIncome(payment).net }));
  const before = netIn(currency, earlierNets, rates);
  return {
    range,
    span,
    currency,
    income: incomeReport(payments, currency, others, rates),
    compared: { range: earlierRange, net: 'amount' in before ? before.amount : null },
    projects,
    edgeWork,
  };
}
