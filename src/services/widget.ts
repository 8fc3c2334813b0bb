import type { WidgetSnapshot } from '../domain/time/widget';

/** The home screen widget. It draws itself from the last snapshot, also while the app is closed. */
export interface Widget {
  write(snapshot: WidgetSnapshot): Promise<void>;
}
