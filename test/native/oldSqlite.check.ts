// WatermelonDB uses the system's SQLite, which is 3.18 on Android 8. Node's is many years newer.
import { encodeSchema } from '@nozbe/watermelondb/adapters/sqlite/encodeSchema';
import { readFileSync } from 'node:fs';
import { schema } from '../../src/data/store/schema';
import { scratchFolder } from '../support/services';
import { describeOnX64, run } from './sources';

const ANDROID_8_MINOR_VERSION = 18;

/** Runs the tests in src/data, and returns the distinct queries and writes that they prepared. */
function recordStatements(): string[] {
  const logFile = `${scratchFolder()}/statements.jsonl`;
  run('env', [
    `SQL_LOG_FILE=${logFile}`,
    ...['npx', 'jest', 'src/data', '--setupFilesAfterEnv', './test/native/recordSql.ts'],
    // The Kotlin compiler runs at the same time, and can slow these tests past their usual timeout.
    ...['--runInBand', '--testTimeout', '600000'],
  ]);
  const lines = new Set(readFileSync(logFile, 'utf8').trim().split('\n'));
  // Only the tests themselves and the Node adapter use `explain` and pragmas.
  return [...lines].map((line) => JSON.parse(line)).filter((sql) => !/^explain |\bpragma/i.test(sql));
}

/** Creates the schema, then parses and plans each statement. Throws at the first error. */
function compileStatements(statements: string[]): void {
  const script = [encodeSchema(schema), ...statements.map((sql) => `explain query plan ${sql};`)];
  run('sqlite3', ['-bail', ':memory:'], script.join('\n'));
}

describeOnX64('an old SQLite', () => {
  test('is no newer than Android 8’s', () => {
    const [, minorVersion] = run('sqlite3', ['--version']).split('.');
    expect(Number(minorVersion)).toBeLessThanOrEqual(ANDROID_8_MINOR_VERSION);
  });

  test('compiles the schema and every statement of the data tests', () => {
    const statements = recordStatements();
    expect(statements).toContain('select * from settings where id = ?');
    compileStatements(statements);
  });

  test.each([
    ['select row_number() over (order by id) from entries', 'syntax error'],
    ['select iif(billable, 1, 0) from entries', 'no such function: iif'],
    ['select id from entries where billable = true', 'no such column: true'],
  ])('rejects %s', (sql, expectedError) => {
    expect(() => compileStatements([sql])).toThrow(expectedError);
  });
});
