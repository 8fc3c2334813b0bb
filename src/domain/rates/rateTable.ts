import { fractionOf, type Decimal } from '../money/exact';
import type { ManualRate } from '../records/exchangeRate';
import type { PlainDate } from '../time/calendar';
import { chained, EURO, inverse, newer, type Rate } from './rate';

/** One currency's reference rates, oldest first. The nth rate belongs to the nth date. */
export interface ReferenceHistory {
  dates: readonly PlainDate[];
  perEur: readonly Decimal[];
}

interface ManualHistory {
  dates: PlainDate[];
  rates: Rate[];
}

/** The place of the last date on or before `date`, or -1. */
function latestIndex(dates: readonly PlainDate[], date: PlainDate): number {
  let low = 0;
  let high = dates.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((dates[middle] as PlainDate) <= date) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}

/** Answers what one currency was worth in another on a date, never from a later rate. */
export class RateTable {
  private readonly references: ReadonlyMap<string, ReferenceHistory>;
  private readonly covered: ReadonlySet<string>;
  /** By the currency converted from, and then to. Each manual rate is here in both directions. */
  private readonly manuals = new Map<string, Map<string, ManualHistory>>();

  /** `manualRates` come oldest first. `covered` are the currencies that have reference rates. */
  constructor(
    references: ReadonlyMap<string, ReferenceHistory>,
    manualRates: readonly Omit<ManualRate, 'id'>[],
    covered: ReadonlySet<string>,
  ) {
    this.references = references;
    this.covered = covered;
    for (const { base, quote, rate, date } of manualRates) {
      const typed = { ...fractionOf(rate), date };
      this.addManual(base, quote, typed);
      this.addManual(quote, base, inverse(typed));
    }
  }

  /** Of all routes between two different currencies, the one whose oldest rate is newest. Direct wins a tie. */
  between(from: string, to: string, date: PlainDate): Rate | null {
    let best = this.manual(from, to, date);
    if (!this.covered.has(from)) {
      for (const via of this.manuals.get(from)?.keys() ?? []) {
        if (via === to || !this.covered.has(via)) continue;
        best = newer(best, chained(this.manual(from, via, date), this.between(via, to, date)));
      }
      return best;
    }
    if (!this.covered.has(to)) {
      const back = this.between(to, from, date);
      return back && inverse(back);
    }
    return newer(best, this.throughEuro(from, to, date));
  }

  private throughEuro(from: string, to: string, date: PlainDate): Rate | null {
    if (from === EURO) return this.perEuro(to, date);
    const fromEuro = this.perEuro(from, date);
    const toEuro = fromEuro && inverse(fromEuro);
    return to === EURO ? toEuro : chained(toEuro, this.perEuro(to, date));
  }

  private perEuro(currency: string, date: PlainDate): Rate | null {
    return newer(this.manual(EURO, currency, date), this.reference(currency, date));
  }

  private reference(currency: string, date: PlainDate): Rate | null {
    const history = this.references.get(currency);
    if (!history) return null;
    const index = latestIndex(history.dates, date);
    const published = history.dates[index];
    const perEur = history.perEur[index];
    return published && perEur ? { ...fractionOf(perEur), date: published } : null;
  }

  private manual(from: string, to: string, date: PlainDate): Rate | null {
    const history = this.manuals.get(from)?.get(to);
    return history?.rates[latestIndex(history.dates, date)] ?? null;
  }

  private addManual(from: string, to: string, rate: Rate): void {
    const histories = this.manuals.get(from) ?? new Map<string, ManualHistory>();
    const history = histories.get(to) ?? { dates: [], rates: [] };
    history.dates.push(rate.date);
    history.rates.push(rate);
    this.manuals.set(from, histories.set(to, history));
  }
}
