// Stand-ins for the native halves only: each library's own JavaScript runs for real above them.
// They were written from the libraries' native sources, so they are only as right as that reading.
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { NativeModules } from 'react-native';
import { fileSystem } from './fileSystem';
import { notificationCentre } from './notificationCentre';

// Node's own loader, because the preset would pick WatermelonDB's phone half.
const load = process.getBuiltinModule('module').createRequire(__filename);
export const Sqlite = load('better-sqlite3');
const nodeBridge = load('@nozbe/watermelondb/adapters/sqlite/sqlite-node/DatabaseBridge').default;
// It outlives a test file, while connections are numbered from 1 in each.
nodeBridge.connections = {};

const sandbox = fs.mkdtempSync(path.join(tmpdir(), 'tracker phone-'));
export const folders = { cache: `${sandbox}/Caches`, documents: `${sandbox}/Documents` };
export const databaseFile = (name = 'books') => `${folders.documents}/${name}.db`;

const onNode = (method, ...args) =>
  new Promise((resolve, reject) =>
    nodeBridge[method](...args, resolve, (_, text) => reject(new Error(text))),
  );

export const native = {
  ReactNativeFs: fileSystem(folders),
  NotifeeApiModule: notificationCentre,
  HtmlToPdf: { convert: jest.fn() },
  RNShare: { getConstants: () => ({}), isBase64File: async () => false, open: jest.fn() },
  RNDocumentPicker: {
    pick: jest.fn(),
    keepLocalCopy: jest.fn(),
    saveDocument: jest.fn(),
    writeDocuments: jest.fn(),
  },
  ImagePicker: { launchImageLibrary: jest.fn() },
  RNLocalize: {
    getLocales: jest.fn(() => [{ languageTag: 'de-DE' }]),
    getCountry: () => 'DE',
    getCurrencies: jest.fn(() => ['EUR']),
    getTimeZone: () => 'Europe/Berlin',
    uses24HourClock: () => true,
    getNumberFormatSettings: jest.fn(() => ({ decimalSeparator: ',' })),
  },
  WidgetBridge: { setSnapshot: jest.fn(async () => {}) },
  DatabaseProbe: {
    async firstValue(name, sql) {
      if (!fs.existsSync(databaseFile(name))) return null;
      const connection = new Sqlite(databaseFile(name), { readonly: true });
      try {
        return String(connection.prepare(sql).pluck().get());
      } finally {
        connection.close();
      }
    },
  },
  WMDatabaseBridge: {
    initialize: (tag, name, version) => onNode('initialize', tag, databaseFile(name), version),
    setUpWithSchema: (tag, name, sql, version) =>
      onNode('setUpWithSchema', tag, databaseFile(name), sql, version),
    unsafeQueryRaw: (...args) => onNode('unsafeQueryRaw', ...args),
    batch: (...args) => onNode('batch', ...args),
    getLocal: (...args) => onNode('getLocal', ...args),
  },
};

Object.assign(NativeModules, native);

beforeEach(() => {
  jest.clearAllMocks();
  jest.useRealTimers();
  for (const folder of Object.values(folders)) {
    fs.rmSync(folder, { recursive: true, force: true });
    fs.mkdirSync(folder);
  }
});

afterAll(() => fs.rmSync(sandbox, { recursive: true }));
