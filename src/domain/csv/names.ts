import { fold } from '../search';

/** The client and project that a row is imported into. */
export interface TargetNames {
  client: string;
  project: string;
}

/** The names for rows without a client or project. An empty `custom` name falls back to `defaults`. */
export interface FallbackNames {
  custom: TargetNames;
  defaults: TargetNames;
}

/** Two names match if their normalized forms are equal: case, accents and repeated spaces are ignored. */
export const normalizeName = (name: string): string => fold(name).replace(/\s+/g, ' ');
