import type { Books } from '../../src/data/store/books';
import { Reader } from '../../src/data/store/reader';

/** Runs `read` and returns the steps of SQLite's plan for each of its queries. */
export async function collectPlanSteps(books: Books, read: (reader: Reader) => Promise<unknown>) {
  const planSteps: string[] = [];
  const explainingReader = new Reader(async (sql, args) => {
    const plan = await books.rows<{ detail: string }>(`explain query plan ${sql}`, args);
    planSteps.push(...plan.map(({ detail }) => detail));
    return books.rows(sql, args);
  });
  await read(explainingReader);
  return planSteps;
}
