import { execFileSync } from 'node:child_process';

export const BUILT_PAGE = 'build/journeys';

/** Journeys share one development build, which loads far faster than the live server's modules. */
export default function buildPage() {
  execFileSync(process.execPath, ['--import', 'tsx', 'dev/server/build.ts', BUILT_PAGE], {
    env: { ...process.env, NODE_ENV: 'development' },
    stdio: 'inherit',
  });
}
