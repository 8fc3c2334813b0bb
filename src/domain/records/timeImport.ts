import * as v from 'valibot';
import { count, date, id, instant, line } from './fields';

/** One imported file, with what is needed to undo it. The records that it names may have been deleted since. */
export const timeImport = v.object({
  id,
  fileName: line,
  importedAt: instant,
  entryCount: count,
  made: v.object({ clients: v.array(id), projects: v.array(id), tasks: v.array(id) }),
  /** A project is settled through the latest day that any import gives it, so they can be undone in any order. */
  settled: v.array(v.object({ projectId: id, through: date })),
});
export type TimeImport = v.InferOutput<typeof timeImport>;
