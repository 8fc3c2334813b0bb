import * as v from 'valibot';
import { count, id, instant, line } from './fields';

/** One imported file, with what is needed to undo it. */
export const timeImport = v.object({
  id,
  fileName: line,
  importedAt: instant,
  entryCount: count,
  made: v.object({ clients: v.array(id), projects: v.array(id), tasks: v.array(id) }),
});
export type TimeImport = v.InferOutput<typeof timeImport>;
