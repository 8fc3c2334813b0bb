import type { Widget } from '../src/services/widget';
import WidgetBridge from './specs/NativeWidgetBridge';

export const widget: Widget = {
  write: async (snapshot) => WidgetBridge.setSnapshot(JSON.stringify(snapshot)),
};
