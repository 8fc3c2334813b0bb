// Builds both phones' release bundles as their native builds do. Another entry file can be given as an argument.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT = 'build/bundles';
const [entry = 'index.js'] = process.argv.slice(2);

const compilers: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const hermesc = `node_modules/hermes-compiler/hermesc/${compilers[process.platform]}`;
const canRunHermesc = process.platform !== 'linux' || process.arch === 'x64';

function run(program: string, args: string[]): void {
  execFileSync(program, args, { stdio: ['ignore', 'ignore', 'inherit'] });
}

mkdirSync(OUTPUT, { recursive: true });
for (const platform of ['android', 'ios']) {
  const bundle = `${OUTPUT}/${platform}.js`;
  run(process.execPath, [
    ...['node_modules/react-native/cli.js', 'bundle', '--platform', platform, '--entry-file', entry],
    ...['--dev', 'false', '--minify', 'false', '--assets-dest', `${OUTPUT}/${platform}`],
    ...['--bundle-output', bundle, '--sourcemap-output', `${bundle}.map`],
  ]);

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
  const strays = sources
    .map((source) => path.relative('.', source))
    .filter((source) => /^(dev|test|bench|scripts)[\\/]/.test(source));
  if (strays.length > 0) {
    console.error(`The ${platform} release holds files that are only for development:\n${strays.join('\n')}`);
    process.exit(1);
  }

  if (!canRunHermesc) {
    console.log(
      `${platform}: ${sources.length} modules. Bytecode skipped: hermesc for Linux is x86-64 only.`,
    );
    continue;
  }
  run(hermesc, ['-O', '-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle]);
  const megabytes = (statSync(`${bundle}.hbc`).size / 1e6).toFixed(1);
  console.log(`${platform}: ${sources.length} modules, ${megabytes} MB of Hermes bytecode`);
}
