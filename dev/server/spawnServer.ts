import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export interface RunningServer {
  url: string;
  /** Ends it with no warning, as a phone ends an app. */
  kill(): Promise<void>;
}

/** Runs the dev server in a process of its own, on a free port. */
export async function spawnServer(dataDir: string, builtPage?: string): Promise<RunningServer> {
  const args = [
    '--import',
    'tsx',
    path.join(__dirname, 'start.ts'),
    ...(builtPage ? ['--built', builtPage] : []),
  ];
  const server = spawn(process.execPath, args, {
    env: { ...process.env, DATA_DIR: dataDir, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');
  async function kill(): Promise<void> {
    server.kill('SIGKILL');
    await exited;
  }
  for await (const line of createInterface(server.stdout)) {
    const [url] = /http:\S+/.exec(line) ?? [];
    if (url) return { url, kill };
  }
  throw new Error('The dev server did not start');
}
