import { groupBy, sumOf } from '../collections';
import type { Minor, Money } from './exact';

/** One total for each currency, in alphabetical order. Totals of zero are left out. */
export function totalsByCurrency<Item extends { currency: string }>(
  items: readonly Item[],
  amountOf: (item: Item) => Minor,
): Money[] {
  return [...groupBy(items, ({ currency }) => currency)]
    .map(([currency, group]) => ({ currency, amount: sumOf(group, amountOf) }))
    .filter(({ amount }) => amount !== 0)
    .sort((a, b) => (a.currency < b.currency ? -1 : 1));
}
