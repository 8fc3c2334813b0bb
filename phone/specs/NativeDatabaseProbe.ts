import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /**
   * The first value that a query gives on WatermelonDB's file of that name, or null if there is no file.
   * Unlike WatermelonDB's own connection, this one never creates, erases or deletes it.
   */
  firstValue(name: string, sql: string): Promise<string | null>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DatabaseProbe');
