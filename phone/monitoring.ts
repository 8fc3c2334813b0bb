import { addBreadcrumb, initialize, logHandledError } from '@embrace-io/react-native';
import { ScrubbedError } from '../src/domain/scrubbedError';
import type { Monitoring } from '../src/services/monitoring';

async function quietly(send: () => Promise<unknown>): Promise<void> {
  try {
    await send();
  } catch {
    // Monitoring must never disturb the app, and there is nowhere else to report that it failed.
  }
}

function scrubUncaughtErrors(): void {
  const next = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((thrown, isFatal) => next(new ScrubbedError(thrown), isFatal));
}

/** Native code has started Embrace already, if the build has an app id. This adds the script's crashes. */
export async function startMonitoring(): Promise<void> {
  // A developer needs an error's text, so a debug build keeps its crashes on the screen.
  if (__DEV__) return;
  // React Native's own handler makes a native crash of the text, and Embrace then puts its handler in front.
  scrubUncaughtErrors();
  await quietly(() => initialize({ logLevel: 'error' }));
  scrubUncaughtErrors();
}

export const monitoring: Monitoring = {
  breadcrumb: (event) => void quietly(() => addBreadcrumb(event)),
  error: (error) => void quietly(() => logHandledError(error)),
};
