import type { RateSource } from '../../services/rates';

export const bundledRates: RateSource = { latest: async () => [] };

export function firstReportingCurrency(deviceCurrency: string): string {
  return deviceCurrency;
}
