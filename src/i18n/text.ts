import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { backup } from './en/backup';
import { business } from './en/business';
import { clients } from './en/clients';
import { common } from './en/common';
import { csv } from './en/csv';
import { document } from './en/document';
import { insights } from './en/insights';
import { invoices } from './en/invoices';
import { payments } from './en/payments';
import { phone } from './en/phone';
import { projects } from './en/projects';
import { settings } from './en/settings';
import { time } from './en/time';
import { today } from './en/today';

const en = {
  backup,
  business,
  clients,
  common,
  csv,
  document,
  insights,
  invoices,
  payments,
  phone,
  projects,
  settings,
  time,
  today,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const catalogue = createInstance();

// Screens show text as text. Whatever writes HTML escapes it there.
void catalogue.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

export const t = catalogue.t;
