import { DateTime } from 'luxon';
import { memoize } from '../domain/memoize';
import { digitsOf } from '../domain/money/currencies';
import { toPlainNumber, type Decimal, type Minor, type Money } from '../domain/money/exact';
import type { DateRange, Instant, PlainDate } from '../domain/time/calendar';
import type { DeviceLocale } from '../services/locale';

const dateStyles = {
  full: { day: 'numeric', month: 'short', year: 'numeric' },
  dayAndMonth: { day: 'numeric', month: 'short' },
  withWeekday: { weekday: 'long', day: 'numeric', month: 'long' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  weekdayAndDay: { weekday: 'short', day: 'numeric' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  monthAndYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Figures and dates as the device's locale writes them. */
export interface Format {
  money(amount: Minor, currency: string): string;
  /** Amounts in several currencies, which are never added. */
  moneys(amounts: readonly Money[], separator?: string): string;
  /** Money without its currency's sign. */
  amount(amount: Minor, currency: string): string;
  /** An amount as a field holds it: plain digits that read back as the same amount. */
  typedAmount(amount: Minor, currency: string): string;
  count(value: number): string;
  decimal(value: Decimal): string;
  percent(value: Decimal | number): string;
  date(date: PlainDate, style?: keyof typeof dateStyles): string;
  dateRange(range: DateRange): string;
  /** 1 for Monday to 7 for Sunday. */
  weekday(day: number): string;
  time(instant: Instant): string;
}

export function formatFor({ tag, zone, uses24HourClock, decimalSeparator }: DeviceLocale): Format {
  const createNumberFormat = (digits: number, options?: Intl.NumberFormatOptions): Intl.NumberFormat =>
    new Intl.NumberFormat(tag, { ...options, minimumFractionDigits: digits, maximumFractionDigits: digits });
  // Intl formatters are slow to construct, so each is created on first use and cached.
  const getNumberFormat = memoize((digits: number) => createNumberFormat(digits));
  const getCurrencyFormat = memoize((currency: string) =>
    createNumberFormat(digitsOf(currency), { style: 'currency', currency }),
  );
  const clock: Intl.DateTimeFormatOptions = uses24HourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
  const styles = { ...dateStyles, clock };
  const getDateFormat = memoize(
    (style: keyof typeof styles) => new Intl.DateTimeFormat(tag, { ...styles[style], timeZone: 'UTC' }),
  );

  // A double holds 15 digits exactly, so this division cannot change a printed digit.
  const toMajorUnits = (amount: Minor, currency: string): number => amount / 10 ** digitsOf(currency) || 0;
  const money: Format['money'] = (amount, currency) =>
    getCurrencyFormat(currency).format(toMajorUnits(amount, currency));
  const decimal: Format['decimal'] = (value) => value.replace('.', decimalSeparator);
  const date: Format['date'] = (value, style = 'full') => getDateFormat(style).format(Date.parse(value));

  return {
    money,
    moneys: (amounts, separator = ' + ') =>
      amounts.map(({ amount, currency }) => money(amount, currency)).join(separator),
    amount: (amount, currency) => getNumberFormat(digitsOf(currency)).format(toMajorUnits(amount, currency)),
    typedAmount: (amount, currency) => decimal(toPlainNumber(amount, digitsOf(currency))),
    count: (value) => getNumberFormat(0).format(value),
    decimal,
    percent: (value) => `${decimal(String(value))}%`,
    date,
    // 1 January 2024 was a Monday.
    weekday: (day) => date(`2024-01-0${day}`, 'weekday'),
    dateRange({ first, last }) {
      const sameYear = first.slice(0, 4) === last.slice(0, 4);
      return first === last
        ? date(last)
        : `${date(first, sameYear ? 'dayAndMonth' : 'full')} – ${date(last)}`;
    },
    time: (instant) =>
      getDateFormat('clock').format(instant + DateTime.fromMillis(instant, { zone }).offset * 60_000),
  };
}
