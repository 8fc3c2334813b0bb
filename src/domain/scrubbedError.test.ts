import fc from 'fast-check';
import { inspect } from 'node:util';
import { ScrubbedError } from './scrubbedError';

const everythingIn = (error: Error) => inspect(error, { showHidden: true, depth: 9 });
const hermesFrames = [
  '    at saveClient (address at index.android.bundle:1:48211)',
  '    at anonymous (address at /var/containers/Bundle/FreelancerTracker.app/main.jsbundle:1:977)',
];

function thrownOnHermes(message: string, Kind: ErrorConstructor = Error) {
  const error = new Kind(message);
  error.stack = [`${error.name}: ${message}`, ...hermesFrames].join('\n');
  return error;
}

test('the kind and the frames are kept, also when scrubbed twice', () => {
  const scrubbed = new ScrubbedError(
    new ScrubbedError(thrownOnHermes('Harbor Labs owes 1,190.00', TypeError)),
  );
  expect(scrubbed.stack).toBe(['TypeError: Text withheld', ...hermesFrames].join('\n'));
});

test.each<[string, unknown]>([
  ['a message', new Error('Harbor owes 1190.00')],
  ['a line that looks like a frame', thrownOnHermes('Bad note:\n    at Harbor (1190.00.js:1:2)')],
  ['a message changed after the stack was taken', Object.assign(thrownOnHermes('Harbor'), { message: '' })],
  ['a name', Object.assign(new Error(), { name: 'Harbor' })],
  ['a cause', new Error('Failed', { cause: new Error('Harbor') })],
  ['a property', Object.assign(new Error(), { componentStack: 'Harbor', sql: 'values (1190.00)' })],
  ['a thrown string', 'Harbor owes 1190.00'],
  ['a thrown object', { message: 'Harbor', stack: '    at Harbor (a.js:1:2)' }],
  ['an error with no stack', Object.assign(new Error('Harbor'), { stack: null })],
])('nothing is left of %s', (_, thrown) => {
  expect(everythingIn(new ScrubbedError(thrown))).not.toMatch(/Harbor|1190\.00/);
});

test('the result does not depend on the message', () => {
  const withoutText = new ScrubbedError(thrownOnHermes('')).stack;
  fc.assert(
    fc.property(fc.array(fc.string()), (lines) => {
      expect(new ScrubbedError(thrownOnHermes(lines.join('\n'))).stack).toBe(withoutText);
    }),
  );
});
