import type { ManualRate } from '../../domain/records/exchangeRate';
import type { Format } from '../../i18n/format';
import { t } from '../../i18n/text';

/** `1 USD = 302 LKR` */
export function rateEquation(
  { base, quote, rate }: Pick<ManualRate, 'base' | 'quote' | 'rate'>,
  format: Format,
): string {
  return t('insights.rates.equation', { base, quote, rate: format.decimal(rate) });
}
