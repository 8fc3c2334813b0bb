/** How the page calls the dev server: a list of calls goes out, and their answers come back in order. */
export const CALLS_PATH = '/calls';

export interface Call {
  name: string;
  args: unknown[];
}

export type Answer = { value?: unknown } | { error: string };
