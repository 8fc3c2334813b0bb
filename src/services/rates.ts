import type { ReferenceRate } from '../domain/records/exchangeRate';

export interface RateSource {
  /** Every published row of those currencies. One that the source does not cover has none. */
  latest(currencies: readonly string[]): Promise<Omit<ReferenceRate, 'id'>[]>;
}
