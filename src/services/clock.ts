import type { Instant } from '../domain/time/calendar';

export interface Clock {
  now(): Instant;
}
