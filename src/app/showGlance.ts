import type { Glance } from '../data/time/glance';
import { ScrubbedError } from '../domain/scrubbedError';
import { widgetSnapshot } from '../domain/time/widget';
import { timerNotifications } from '../features/notifications/timerNotifications';
import type { Services } from '../services/services';

/** Updates the widget and the notifications. A failure of one disturbs neither the other nor the app. */
export async function showGlance(services: Services, glance: Glance): Promise<void> {
  const { widget, notifications, clock, locale, monitoring } = services;
  const report = (error: unknown): void => monitoring.error(new ScrubbedError(error));
  await Promise.all([
    widget.write(widgetSnapshot(glance.widget, clock.now(), locale.current().zone)).catch(report),
    notifications.replaceAll(timerNotifications(glance, notifications.hasStopwatch)).catch(report),
  ]);
}
