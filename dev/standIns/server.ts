import { CALLS_PATH, type Answer, type Call } from '../protocol';
import type { ServerCalls } from '../server/calls';

type CallServer = <Name extends keyof ServerCalls>(
  name: Name,
  ...args: Parameters<ServerCalls[Name]>
) => Promise<Awaited<ReturnType<ServerCalls[Name]>>>;

async function post(calls: Call[]): Promise<Answer[]> {
  const response = await fetch(CALLS_PATH, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(calls),
  });
  return response.json();
}

/** Calls on one line are answered in the order they were made. Those made while it is busy travel together. */
export function lineToServer(): CallServer {
  let waiting: { call: Call; settle: (answer: Answer) => void }[] = [];
  let lastTrip = Promise.resolve();

  async function send(): Promise<void> {
    const sent = waiting;
    waiting = [];
    const answers = await post(sent.map(({ call }) => call)).catch(() => []);
    sent.forEach(({ settle }, index) => settle(answers[index] ?? { error: 'The dev server did not answer' }));
  }

  return (name, ...args) =>
    new Promise((resolve, reject) => {
      const settle = (answer: Answer): void =>
        'error' in answer ? reject(new Error(answer.error)) : resolve(answer.value as never);
      if (waiting.push({ call: { name, args }, settle }) === 1) lastTrip = lastTrip.then(send);
    });
}
