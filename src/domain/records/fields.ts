import * as v from 'valibot';
import { isCurrency } from '../money/currencies';
import { isPlainDate } from '../time/calendar';

export const MAX_LINE_LENGTH = 200;
export const MAX_TEXT_LENGTH = 10_000;

export const id = v.pipe(v.string(), v.regex(/^[\w-]{1,40}$/));

/** The id of a record in another table. A restore checks that the record exists. */
export function idIn(table: string): v.GenericSchema<string> {
  return v.pipe(id, v.metadata({ references: table }));
}

/** Text is never null: what was left out is empty. */
export const line = v.pipe(v.string(), v.maxLength(MAX_LINE_LENGTH));
export const text = v.pipe(v.string(), v.maxLength(MAX_TEXT_LENGTH));
export const name = v.pipe(line, v.nonEmpty());

export const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
export const positive = v.pipe(count, v.minValue(1));

/** Minor units of the record's currency, or else of its project's. */
export const amount = v.pipe(count, v.description('Minor units'));
export const currency = v.pipe(v.string(), v.check(isCurrency));
export const decimal = v.pipe(v.string(), v.regex(/^\d{1,12}(\.\d{1,12})?$/));
export const positiveDecimal = v.pipe(decimal, v.regex(/[1-9]/));
export const percent = v.pipe(
  decimal,
  v.check((value) => Number(value) <= 100),
);

export const instant = v.pipe(count, v.maxValue(Date.UTC(9999, 0)));
export const date = v.pipe(v.string(), v.check(isPlainDate));
export const hexColor = v.pipe(v.string(), v.regex(/^#[0-9A-Fa-f]{6}$/));
