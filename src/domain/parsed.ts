/** What a reader made of typed text: a value, or the reason there is none. */
export type Parsed<Value, Problem extends string> =
  { ok: true; value: Value } | { ok: false; problem: Problem };
