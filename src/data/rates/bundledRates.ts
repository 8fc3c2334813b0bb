import { EURO } from '../../domain/rates/rate';
import type { RateSource } from '../../services/rates';
import { currencies as published } from './coverage.json';
import { dates, perEur } from './history.json';

/** The currencies that need no manual rate. */
export const coveredCurrencies: ReadonlySet<string> = new Set([EURO, ...published]);

/** Each currency's history is one string, which stays unread until that currency is asked for. */
export const bundledRates: RateSource = {
  async latest(currencies) {
    const histories: Partial<Record<string, string>> = perEur;
    const days = dates.split(',');
    return currencies.flatMap((currency) => {
      const rates = histories[currency]?.split(',');
      if (!rates) return [];
      return days
        .map((date, day) => ({ currency, date, perEur: rates[day] ?? '' }))
        .filter((row) => row.perEur !== '');
    });
  },
};

export function firstReportingCurrency(deviceCurrency: string): string {
  return coveredCurrencies.has(deviceCurrency) ? deviceCurrency : 'USD';
}
