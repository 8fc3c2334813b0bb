import { isCurrency } from '../money/currencies';

/** Income is also shown in the device's own currency and in the major ones. */
export function localAndMajorCurrencies(deviceCurrency: string): string[] {
  return [...new Set([deviceCurrency, 'USD', 'EUR', 'GBP'])].filter(isCurrency);
}
