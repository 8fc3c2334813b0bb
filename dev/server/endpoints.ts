import type { IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import type { Connect, Plugin } from 'vite';
import { CALLS_PATH, type Answer, type Call } from '../protocol';
import { serverCalls, type ServerCalls } from './calls';

/** Any site can aim a request at loopback, or point its own name there. Neither can forge both headers. */
function isFromOwnPage({ headers, socket }: IncomingMessage): boolean {
  const ownHosts = [`127.0.0.1:${socket.localPort}`, `localhost:${socket.localPort}`];
  return ownHosts.includes(headers.host ?? '') && headers.origin === `http://${headers.host}`;
}

async function answerCall(calls: ServerCalls, { name, args }: Call): Promise<Answer> {
  try {
    if (!Object.hasOwn(calls, name)) throw new Error('There is no such call');
    return { value: await Reflect.apply(calls[name as keyof ServerCalls], calls, args) };
  } catch (error) {
    return { error: error instanceof Error ? error.message : String(error) };
  }
}

async function answerRequest(
  calls: ServerCalls,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const answers: Answer[] = [];
  for (const call of (await json(request)) as Call[]) answers.push(await answerCall(calls, call));
  response.writeHead(200, { 'Content-Type': 'application/json' }).end(JSON.stringify(answers));
}

/** Gives the page its database, files and PDF printer, all kept under `dataDir`. */
export function endpoints(dataDir: string): Plugin {
  function attach({ middlewares }: { middlewares: Connect.Server }): void {
    const calls = serverCalls(dataDir);
    middlewares.use(CALLS_PATH, (request, response) => {
      if (request.method !== 'POST' || !isFromOwnPage(request)) response.writeHead(403).end();
      else answerRequest(calls, request, response).catch(() => response.writeHead(400).end());
    });
    // Vite would open any file in an editor, for any page that asked.
    middlewares.use('/__open-in-editor', (_request, response) => response.writeHead(403).end());
  }
  return { name: 'endpoints', configureServer: attach, configurePreviewServer: attach };
}
