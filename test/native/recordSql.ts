// A Jest setup file: appends each distinct statement that a test file prepares to SQL_LOG_FILE, as JSON lines.
import { appendFileSync } from 'node:fs';

// Node's own loader, to get the same module instance as WatermelonDB's Node adapter.
const Sqlite = process.getBuiltinModule('module').createRequire(__filename)('better-sqlite3');

const { prepare } = Sqlite.prototype;
const statements = new Set<string>();

Sqlite.prototype.prepare = function (sql: string) {
  const statement = prepare.call(this, sql);
  statements.add(sql);
  return statement;
};

afterAll(() => {
  Sqlite.prototype.prepare = prepare;
  appendFileSync(process.env.SQL_LOG_FILE, [...statements].map((sql) => `${JSON.stringify(sql)}\n`).join(''));
});
