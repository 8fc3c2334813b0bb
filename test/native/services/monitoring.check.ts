import { inspect } from 'node:util';

const SECRET = 'Harbor Labs owes 1190.00';
const everythingIn = (value: unknown) => inspect(value, { showHidden: true, depth: 9 });

/** A release build with Embrace's real JavaScript, and a record of all that reaches its native half. */
function releaseBuild(answer: (() => Promise<unknown>) | 'not linked') {
  jest.resetModules();
  jest.useFakeTimers();
  globalThis.__DEV__ = false;
  const sent: unknown[][] = [];
  const recorder = new Proxy(
    {},
    {
      get:
        (_, method) =>
        (...args) =>
          sent.push([method, ...args]) && answer(),
    },
  );
  jest.requireActual('react-native').NativeModules.EmbraceManager = answer === 'not linked' ? null : recorder;

  const nativeCrash = jest.fn();
  let handler = nativeCrash;
  globalThis.ErrorUtils = { getGlobalHandler: () => handler, setGlobalHandler: (next) => (handler = next) };
  async function throwUncaught(thrown: unknown) {
    handler(thrown, true);
    await jest.advanceTimersByTimeAsync(1000);
  }
  return { sent, nativeCrash, throwUncaught, ...jest.requireActual('../../../phone/monitoring') };
}

test.each<[string, unknown]>([
  ['an error', new TypeError(SECRET)],
  ['an error from React', Object.assign(new Error(SECRET), { componentStack: SECRET })],
  ['a string', SECRET],
])('%s that holds a name and an amount is reported with neither', async (_, thrown) => {
  const { startMonitoring, throwUncaught, sent, nativeCrash } = releaseBuild(async () => true);
  await startMonitoring();
  await throwUncaught(thrown);

  expect(sent.map(([method]) => method)).toContain('logUnhandledJSException');
  expect(nativeCrash).toHaveBeenCalledWith(expect.any(Error), true);
  expect(everythingIn([sent, nativeCrash.mock.calls])).not.toMatch(/Harbor|1190\.00/);
});

test('breadcrumbs and survived faults reach Embrace', () => {
  const { monitoring, sent } = releaseBuild(async () => true);
  const { ScrubbedError } = jest.requireActual('../../../src/domain/scrubbedError');
  monitoring.breadcrumb('timer_started');
  monitoring.error(new ScrubbedError(new Error(SECRET)));

  expect(sent).toEqual([
    ['addBreadcrumb', 'timer_started'],
    ['logHandledError', 'Text withheld', expect.not.stringContaining('Harbor'), {}],
  ]);
});

test.each([
  ['has no app id', async () => false],
  ['rejects', () => Promise.reject(new Error('Not started'))],
  ['never answers', () => new Promise(() => {})],
  ['is not linked', 'not linked' as const],
])('when Embrace %s, nothing throws, and a crash is still scrubbed', async (_, answer) => {
  const { startMonitoring, monitoring, throwUncaught, nativeCrash } = releaseBuild(answer);
  const failed = jest.fn();
  startMonitoring().catch(failed);
  monitoring.breadcrumb('timer_started');
  await throwUncaught(new Error(SECRET));

  expect(failed).not.toHaveBeenCalled();
  expect(nativeCrash.mock.calls).toMatchObject([[{ message: 'Text withheld' }, true]]);
});
