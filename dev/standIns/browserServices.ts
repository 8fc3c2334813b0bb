import { bundledRates } from '../../src/data/rates/bundledRates';
import type { Services } from '../../src/services/services';
import { files, pdf, share } from './files';
import { notifications, widget } from './homeScreen';
import { links } from './links';
import { locale } from './locale';
import { pickers } from './pickers';
import { storage } from './storage';

export const browserServices: Services = {
  storage,
  clock: { now: () => Date.now() },
  locale,
  files,
  pdf,
  share,
  pickers,
  links,
  rates: bundledRates,
  widget,
  notifications,
  monitoring: {
    breadcrumb: (event) => console.debug('Breadcrumb:', event),
    error: (error) => console.debug('Reported:', error),
  },
};
