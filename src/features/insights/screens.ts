import type { Grouping } from '../../domain/insights/groups';
import type { ManualRate } from '../../domain/records/exchangeRate';
import type { DateRange } from '../../domain/time/calendar';
import { ExchangeRatesScreen } from '../currencies/ExchangeRatesScreen';
import { RateFormScreen } from '../currencies/RateFormScreen';
import { GroupPaymentsScreen } from './GroupPaymentsScreen';

declare module '../navigation' {
  interface Routes {
    GroupPayments: { range: DateRange; grouping: Grouping; groupKey: string; title: string };
    ExchangeRates: undefined;
    /** A saved rate to edit, or what a new one starts from. */
    RateForm: ManualRate | Omit<ManualRate, 'id' | 'rate'>;
  }
}

export const insightScreens = {
  GroupPayments: GroupPaymentsScreen,
  ExchangeRates: ExchangeRatesScreen,
  RateForm: RateFormScreen,
};
