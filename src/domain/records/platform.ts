import * as v from 'valibot';
import { id, name, percent } from './fields';

export const platform = v.object({
  id,
  name,
  defaultCommissionPct: percent,
  /** Removed while in use: no longer offered, but still named in reports. */
  removed: v.boolean(),
});
export type Platform = v.InferOutput<typeof platform>;
