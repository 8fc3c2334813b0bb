import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

export const ANDROID = 'android/app/src/main';
export const KOTLIN = `${ANDROID}/java/com/freelancertracker`;
export const MANIFEST = `${ANDROID}/AndroidManifest.xml`;
export const XCODE_PROJECT = 'ios/FreelancerTracker.xcodeproj/project.pbxproj';

/** A program's output. If it fails, the error holds all that it said. */
export function run(program: string, args: string[], input = '') {
  try {
    return execFileSync(program, args, { input, encoding: 'utf8', stdio: 'pipe' });
  } catch (error) {
    if (error.code === 'ENOENT') throw new Error(`${program} is not on PATH. docs/phone.md lists the tools.`);
    throw new Error(`${program} failed:\n${error.stdout}${error.stderr}`);
  }
}

/** For checks whose tool .ci/run installs only on x86-64. Jest reports them as skipped elsewhere. */
export const describeOnX64 = process.arch === 'x64' ? describe : describe.skip;

const builtFolders = ['build', 'Pods', '.gradle', '.kotlin', '.cxx', 'xcuserdata'];

function filesIn(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !builtFolders.includes(name))
    .flatMap((item) => (item.isDirectory() ? filesIn(`${folder}/${item.name}`) : `${folder}/${item.name}`));
}

const projectFiles = ['android', 'ios', 'phone', '.github'].flatMap(filesIn);

/** Replaces text in a file. With no text named, the file is deleted. */
export type Breakage = [file: string, text?: string | RegExp, replacement?: string];

/** The project's files, as they are or with one thing broken in memory. */
export class Sources {
  constructor(private readonly breakage: Breakage = ['']) {}

  paths(pattern: RegExp) {
    const [broken, text] = this.breakage;
    return projectFiles.filter((file) => pattern.test(file) && (file !== broken || text));
  }

  read(file: string) {
    const [broken, text, replacement = ''] = this.breakage;
    const content = readFileSync(file, 'utf8');
    return file === broken ? content.replace(text ?? /[^]*/, replacement) : content;
  }

  /** The first group of every match, in one file or in all whose path matches. Finding none is a failure. */
  find(where: string | RegExp, pattern: RegExp) {
    const files = typeof where === 'string' ? [where] : this.paths(where);
    const found = files.flatMap((file) => [...this.read(file).matchAll(pattern)].map((match) => match[1]));
    expect({ where, pattern, found }).not.toMatchObject({ found: [] });
    return found;
  }

  json(file: string) {
    return JSON.parse(this.read(file));
  }

  plist(file: string) {
    const toJson = 'import json, plistlib, sys; print(json.dumps(plistlib.loads(sys.stdin.buffer.read())))';
    return JSON.parse(run('python3', ['-c', toJson], this.read(file)));
  }
}

/** Tests that a rule holds, and that it stops holding under each breakage. */
export function rule(name: string, check: (sources: Sources) => void, breakages: Breakage[]) {
  describe(name, () => {
    test('holds', () => check(new Sources()));
    for (const breakage of breakages) {
      const [file, text = 'the file'] = breakage;
      test(`fails without ${text} in ${file}`, () => expect(() => check(new Sources(breakage))).toThrow());
    }
  });
}

export function expectAllAmong(wanted: string[], present: string[]) {
  expect(wanted.filter((name) => !present.includes(name))).toEqual([]);
}
