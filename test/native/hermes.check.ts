// Shows that the guards against code that runs in Chromium but not on Hermes can fail.
import { run } from './sources';

const lintSource = (code: string) =>
  run('npx', ['eslint', '--stdin', '--stdin-filename', 'src/example.ts'], code);

test.each([
  ['structuredClone({});', 'no-restricted-globals'],
  ["new Intl.ListFormat('en');", 'no-restricted-properties'],
])('ESLint rejects %s in src', (code, expectedRule) => {
  expect(() => lintSource(code)).toThrow(expectedRule);
});

test('ESLint accepts the globals that Hermes has', () => {
  expect(lintSource("new TextEncoder().encode(atob(new Intl.NumberFormat('en').format(1)));")).toBe('');
});

test('the bundle check rejects a bundle that contains a file from dev', () => {
  expect(() => run('npm', ['run', 'check:bundles', '--', 'dev/protocol.ts'])).toThrow(
    'only for development:\ndev/protocol.ts',
  );
});
