import type { ScrubbedError } from '../domain/scrubbedError';

/** A closed list with no payload, so that no name or amount can leave the device. */
type Breadcrumb =
  | 'timer_started'
  | 'timer_stopped'
  | 'payment_recorded'
  | 'invoice_issued'
  | 'invoice_generated'
  | 'backup_saved'
  | 'backup_restored'
  | 'time_imported'
  | 'csv_exported'
  | 'action_failed';

/** No method throws or waits: the app works the same with monitoring off or out of reach. */
export interface Monitoring {
  breadcrumb(event: Breadcrumb): void;
  /** A fault that the app survived. */
  error(error: ScrubbedError): void;
}
