type Enqueue = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** A queue for native calls that must not overlap. One that never answers is given up, so the rest go on. */
export function oneAtATime(patienceMs: number): Enqueue {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(() => {
      let timeout: ReturnType<typeof setTimeout>;
      const givenUp = new Promise<never>((_, reject) => {
        timeout = setTimeout(() => reject(new Error('The phone did not answer')), patienceMs);
      });
      return Promise.race([work(), givenUp]).finally(() => clearTimeout(timeout));
    });
    last = result.catch(() => {});
    return result;
  };
}
