import { normalizeText } from './normalizeText';

const totalWords = new Set(
  'total totals subtotal sum summe zwischensumme gesamt gesamtsumme gesamtstunden gesamtzeit suma soma'.split(
    ' ',
  ),
);

const qualifierWords = new Set(
  `grand sub day daily week weekly wk month monthly year for the this of hours hrs h time worked due stunden horas kw
   january february march april may june july august september october november december
   jan feb mar apr jun jul aug sep sept oct nov dec`.split(/\s+/),
);

/** True for `Total`, `Week 19 total` or `Total 14/05/2026`, but not for `Total redesign`. */
export function isTotalLabel(cell: string): boolean {
  if (!/total|sum|soma|gesamt/i.test(cell)) return false;
  const words: string[] = normalizeText(cell).match(/[a-z]+/g) ?? [];
  return (
    words.some((word) => totalWords.has(word)) &&
    words.every((word) => totalWords.has(word) || qualifierWords.has(word))
  );
}
