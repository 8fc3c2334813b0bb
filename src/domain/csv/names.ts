import { fold } from '../search';

export interface Names {
  client: string;
  project: string;
}

/** The names for rows without a client or project. An empty `custom` name falls back to `defaults`. */
export interface FallbackNames {
  custom: Names;
  defaults: Names;
}

/** Two names match if their normalized forms are equal: case, accents and repeated spaces are ignored. */
export const normalizeName = (name: string): string => fold(name).replace(/\s+/g, ' ');
