import { groupBy } from '../collections';
import type { ManualRate } from '../records/exchangeRate';

export type Pair = Pick<ManualRate, 'base' | 'quote'>;

/** The pair to ask for when a rate is missing. People quote the better-known currency first. */
export function pairToAskFor(from: string, to: string, covered: ReadonlySet<string>): Pair {
  return covered.has(from) ? { base: from, quote: to } : { base: to, quote: from };
}

/** Each pair's rates together, whichever way round they were typed. */
export function historiesOf(rates: readonly ManualRate[]): ManualRate[][] {
  return [...groupBy(rates, ({ base, quote }) => [base, quote].sort().join()).values()];
}
