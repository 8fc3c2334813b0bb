import { groupBy } from '../collections';
import type { ManualRate } from '../records/exchangeRate';
import { chained, EURO, inverse, newer } from './rate';
import { rateHistory, type RateHistory } from './rateHistory';

/** A way from one currency to another, or null where there is none on any date. */
type Route = RateHistory | null;

const reversed = (route: Route): Route => route && ((date) => inverse(route(date)));

const joined = (first: Route, second: Route): Route =>
  first && second && ((date) => chained(first(date), second(date)));

/** On each date, the route whose oldest rate is newest. `preferred` wins a tie. */
const either = (preferred: Route, other: Route): Route =>
  preferred && other ? (date) => newer(preferred(date), other(date)) : (preferred ?? other);

/** Answers what one currency was worth in another. Each pair's route is worked out once. */
export class RateTable {
  private readonly references: ReadonlyMap<string, RateHistory>;
  private readonly covered: ReadonlySet<string>;
  private readonly typed = new Map<string, RateHistory>();
  private readonly routes = new Map<string, RateHistory>();

  /** `references` are per euro, and `manualRates` come oldest first. `covered` need no manual rate. */
  constructor(
    references: ReadonlyMap<string, RateHistory>,
    manualRates: readonly ManualRate[],
    covered: ReadonlySet<string>,
  ) {
    this.references = references;
    this.covered = covered;
    for (const [pair, rates] of groupBy(manualRates, ({ base, quote }) => base + quote)) {
      const dates = rates.map(({ date }) => date);
      const values = rates.map(({ rate }) => rate);
      this.typed.set(pair, rateHistory(dates, values));
    }
  }

  /** For two different currencies. */
  between(from: string, to: string): RateHistory {
    let history = this.routes.get(from + to);
    if (!history) {
      history = this.route(from, to) ?? (() => null);
      this.routes.set(from + to, history);
    }
    return history;
  }

  private route(from: string, to: string): Route {
    if (!this.covered.has(from)) return this.throughManualRates(from, to);
    if (!this.covered.has(to)) return reversed(this.throughManualRates(to, from));
    return either(this.manual(from, to), this.throughEuro(from, to));
  }

  private throughManualRates(from: string, to: string): Route {
    return [...this.covered].reduce(
      (best, via) => {
        const first = via === to ? null : this.manual(from, via);
        return first ? either(best, joined(first, this.route(via, to))) : best;
      },
      this.manual(from, to),
    );
  }

  private throughEuro(from: string, to: string): Route {
    if (from === EURO) return this.perEuro(to);
    const toEuro = reversed(this.perEuro(from));
    return to === EURO ? toEuro : joined(toEuro, this.perEuro(to));
  }

  private perEuro(currency: string): Route {
    return either(this.manual(EURO, currency), this.references.get(currency) ?? null);
  }

  private manual(from: string, to: string): Route {
    return either(this.typed.get(from + to) ?? null, reversed(this.typed.get(to + from) ?? null));
  }
}
