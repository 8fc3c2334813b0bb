import type { ReactNode } from 'react';
import { App } from '../src/app/App';
import { stopFromNotification } from '../src/app/stopFromNotification';
import { bundledRates } from '../src/data/rates/bundledRates';
import type { Services } from '../src/services/services';
import { clock } from './clock';
import { files } from './files';
import { links } from './links';
import { locale } from './locale';
import { monitoring, startMonitoring } from './monitoring';
import { answerNotifications, notifications } from './notifications';
import { pdf } from './pdf';
import { pickers } from './pickers';
import { clearSharedFiles, share } from './share';
import { storage } from './storage';
import { widget } from './widget';

const services: Services = {
  storage,
  clock,
  locale,
  files,
  pdf,
  share,
  pickers,
  links,
  rates: bundledRates,
  widget,
  notifications,
  monitoring,
};

/** Runs whenever the script loads. For a notification's button, Android loads it with no screen. */
export function startPhone(): void {
  void startMonitoring();
  answerNotifications((entryId) => stopFromNotification(services, entryId));
  void clearSharedFiles();
}

export function PhoneApp(): ReactNode {
  return <App services={services} />;
}
