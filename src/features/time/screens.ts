import type { PlainDate } from '../../domain/time/calendar';
import { EntryFormScreen } from './EntryFormScreen';
import { WeekScreen } from './WeekScreen';

declare module '../navigation' {
  interface Routes {
    /** `stopping` opens a running timer with an end to fill in. */
    EntryForm: { entryId?: string; stopping?: boolean; projectId?: string; date?: PlainDate };
    Week: undefined;
  }
}

export const timeScreens = { EntryForm: EntryFormScreen, Week: WeekScreen };
