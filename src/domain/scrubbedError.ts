const builtInKinds = ['TypeError', 'RangeError', 'ReferenceError', 'SyntaxError', 'URIError'];

/** A function and a place in a script, as Hermes and V8 write them. */
const stackFrame = /^ {4}at [\w$.<>?]+ \((address at )?\S+\.(bundle|jsbundle|[jt]sx?):\d+:\d+\)$/;

/** Where something went wrong, without the text, which can quote a name or an amount. */
export class ScrubbedError extends Error {
  constructor(thrown: unknown) {
    super('Text withheld');
    const { name = '', message, stack } = thrown instanceof Error ? thrown : {};
    this.name = builtInKinds.includes(name) ? name : 'Error';
    // A stack begins with the message, whose own lines could look like frames.
    const frames = String(stack)
      .split('\n')
      .filter((line) => stackFrame.test(line) && !String(message).includes(line));
    this.stack = [`${this.name}: ${this.message}`, ...frames].join('\n');
  }
}
