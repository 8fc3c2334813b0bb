import type { Glance } from '../../data/time/glance';
import { t } from '../../i18n/text';
import type { TimerNotification } from '../../services/notifications';

/** The notifications that the running timers should have, under the user's settings. */
export function timerNotifications({ timers, settings }: Glance, hasStopwatch: boolean): TimerNotification[] {
  const hours = settings.reminderHours;
  return timers.flatMap(({ id, projectName, taskTitle, startedAt }) => {
    const about = { entryId: id, title: projectName };
    const wanted: TimerNotification[] = [];
    if (hasStopwatch && settings.timerNotifications) {
      const body = taskTitle ?? t('phone.notification.running');
      wanted.push({ ...about, kind: 'stopwatch', body, at: startedAt });
    }
    if (hours !== null) {
      const body = t('phone.notification.reminder', { count: hours });
      wanted.push({ ...about, kind: 'reminder', body, at: startedAt + hours * 3_600_000 });
    }
    return wanted;
  });
}
