import * as v from 'valibot';
import { currency, date, id, positiveDecimal } from './fields';

/** A published rate, in units per euro. */
export const referenceRate = v.object({ id, currency, date, perEur: positiveDecimal });
export type ReferenceRate = v.InferOutput<typeof referenceRate>;

/** Kept as typed: 1 `base` = `rate` `quote`. */
export const manualRate = v.object({ id, base: currency, quote: currency, rate: positiveDecimal, date });
export type ManualRate = v.InferOutput<typeof manualRate>;
