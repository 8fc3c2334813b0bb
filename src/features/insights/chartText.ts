import { digitsOf } from '../../domain/money/currencies';
import type { Minor } from '../../domain/money/exact';
import type { Format } from '../../i18n/format';
import { t } from '../../i18n/text';

// Labels inside a chart cannot wrap. The rows beside it carry every name and amount in full.

const sizes = [
  [1e12, 'trillion'],
  [1e9, 'billion'],
  [1e6, 'million'],
  [1e3, 'thousand'],
] as const;

/** Three digits, such as `4.82K` or `340M`. Hermes has no compact notation on iOS. */
export function compactAmount(amount: Minor, currency: string, format: Format): string {
  const rounded = Number((amount / 10 ** digitsOf(currency)).toPrecision(3));
  const [size = 1, name] = sizes.find(([least]) => Math.abs(rounded) >= least) ?? [];
  return format.decimal(String(rounded / size)) + (name ? t(`insights.sizes.${name}`) : '');
}

/** From here on come Chinese, Japanese, Korean and emoji, which are about two letters wide. */
const FIRST_WIDE_CHARACTER = '\u2e80';

export function shortened(text: string, letters: number): string {
  const characters = [...text];
  let used = 0;
  const fitting = characters.filter(
    (character) => (used += character < FIRST_WIDE_CHARACTER ? 1 : 2) <= letters,
  );
  return fitting.length === characters.length ? text : `${fitting.slice(0, -1).join('').trimEnd()}…`;
}

/** What a screen reader says for a chart. */
export function spokenChart(title: string, figures: [label: string, value: string][]): string {
  return t('insights.chart', { title, figures: figures.map((figure) => figure.join(' ')).join(', ') });
}
