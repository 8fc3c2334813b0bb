import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Stores the snapshot where the widget can read it, and redraws the widget. */
  setSnapshot(json: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('WidgetBridge');
