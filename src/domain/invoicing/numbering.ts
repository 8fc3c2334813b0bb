import type { PlainDate } from '../time/calendar';

export interface Numbering {
  invoicePattern: string;
  nextSeq: number;
}

export const SEQ_TOKEN = /\{seq(?::(\d))?\}/;

/** Numbers are compared without regard to case or outer spaces. */
export function numberKeyOf(number: string): string {
  return number.trim().toLowerCase();
}

function withDate(pattern: string, date: PlainDate): string {
  return pattern
    .replaceAll('{YYYY}', date.slice(0, 4))
    .replaceAll('{YY}', date.slice(2, 4))
    .replaceAll('{MM}', date.slice(5, 7));
}

function numberFor(pattern: string, seq: number | string, date: PlainDate): string {
  return withDate(pattern, date).replace(new RegExp(SEQ_TOKEN, 'g'), (_token, width = 0) =>
    String(seq).padStart(Number(width), '0'),
  );
}

/** The place in the sequence of a number that the pattern could have made on that date. */
function seqIn(number: string, pattern: string, date: PlainDate): number | null {
  const before = withDate(pattern, date).split(SEQ_TOKEN)[0] ?? '';
  const [digits = ''] = /^\d{0,11}/.exec(number.slice(before.length)) ?? [];
  // Digits of the date may follow with nothing between, so try each length.
  for (let length = digits.length; length > 0; length--) {
    const seq = Number(digits.slice(0, length));
    if (numberKeyOf(numberFor(pattern, seq, date)) === numberKeyOf(number)) return seq;
  }
  return null;
}

export function proposeNumber(
  { invoicePattern, nextSeq }: Numbering,
  date: PlainDate,
  takenKeys: ReadonlySet<string>,
): string {
  let seq = nextSeq;
  while (takenKeys.has(numberKeyOf(numberFor(invoicePattern, seq, date)))) seq++;
  return numberFor(invoicePattern, seq, date);
}

/** Digits typed alone stand for that place in the sequence, unless the pattern itself makes such digits. */
export function expandNumber(typed: string, pattern: string, date: PlainDate): string {
  const number = typed.trim();
  const isBareSeq = /^\d+$/.test(number) && seqIn(number, pattern, date) === null;
  return isBareSeq ? numberFor(pattern, number.replace(/^0+(?=\d)/, ''), date) : number;
}

/** The sequence carries on after the highest number issued, and never goes back. */
export function nextSeqAfter(
  number: string,
  { invoicePattern, nextSeq }: Numbering,
  date: PlainDate,
): number {
  return Math.max(nextSeq, (seqIn(number, invoicePattern, date) ?? 0) + 1);
}
