import type * as v from 'valibot';
import { logo } from './business';
import { client } from './client';
import { manualRate, referenceRate } from './exchangeRate';
import { invoice } from './invoice';
import { allocation, payment } from './payment';
import { platform } from './platform';
import { closedPeriod, project } from './project';
import { settings } from './settings';
import { timeImport } from './timeImport';
import { entry, revision, task } from './work';

/** Each record is described once. Its type, validation, columns and backup form all follow from this. */
export const tables = {
  settings,
  logos: logo,
  clients: client,
  platforms: platform,
  projects: project,
  tasks: task,
  entries: entry,
  revisions: revision,
  closedPeriods: closedPeriod,
  invoices: invoice,
  payments: payment,
  allocations: allocation,
  manualRates: manualRate,
  referenceRates: referenceRate,
  imports: timeImport,
};

export type Table = keyof typeof tables;
export type RecordOf<Name extends Table> = v.InferOutput<(typeof tables)[Name]>;

export const tableNames = Object.keys(tables) as Table[];
