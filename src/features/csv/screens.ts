import type { DateRange } from '../../domain/time/calendar';
import { ExportScreen } from './ExportScreen';

declare module '../navigation' {
  interface Routes {
    Export: { range?: DateRange };
  }
}

export const csvScreens = { Export: ExportScreen };
