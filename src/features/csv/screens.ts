import type { DateRange } from '../../domain/time/calendar';
import { ExportScreen } from './ExportScreen';
import { ImportScreen } from './ImportScreen';

declare module '../navigation' {
  interface Routes {
    Import: undefined;
    Export: { range?: DateRange };
  }
}

export const csvScreens = { Import: ImportScreen, Export: ExportScreen };
