import type { Clock } from './clock';
import type { Files } from './files';
import type { Links } from './links';
import type { LocaleSource } from './locale';
import type { Monitoring } from './monitoring';
import type { Notifications } from './notifications';
import type { PdfPrinter } from './pdf';
import type { Pickers } from './pickers';
import type { RateSource } from './rates';
import type { Share } from './share';
import type { Storage } from './storage';
import type { Widget } from './widget';

/** Everything that the app needs from the device. Each entry point builds one and hands it to `<App>`. */
export interface Services {
  storage: Storage;
  clock: Clock;
  locale: LocaleSource;
  files: Files;
  pdf: PdfPrinter;
  share: Share;
  pickers: Pickers;
  links: Links;
  rates: RateSource;
  widget: Widget;
  notifications: Notifications;
  monitoring: Monitoring;
}
