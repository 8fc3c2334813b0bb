import type { Instant } from '../domain/time/calendar';

/** Plain text about one running timer. */
export interface TimerMessage {
  entryId: string;
  title: string;
  body: string;
}

/** A `stopwatch` stays on show and counts up from `at`. A `reminder` sounds once, at `at`. */
export interface TimerNotification extends TimerMessage {
  kind: 'stopwatch' | 'reminder';
  at: Instant;
}

export type Permission = 'notAsked' | 'granted' | 'refused';

export interface Notifications {
  /** False on iOS, where a notification cannot tick. */
  readonly hasStopwatch: boolean;
  permission(): Promise<Permission>;
  /** Resolves once the user has answered the system's prompt. */
  askPermission(): Promise<void>;
  /** Opens the system's settings, where a refusal can be taken back. */
  openSettings(): Promise<void>;
  /** Shows or schedules these, and takes all others away. */
  replaceAll(notifications: readonly TimerNotification[]): Promise<void>;
  /** Sounds at once. It stays until it is tapped, or its timer has no other notification. */
  alert(message: TimerMessage): Promise<void>;
}
