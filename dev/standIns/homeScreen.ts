import type { WidgetSnapshot } from '../../src/domain/time/widget';
import type { Notifications, TimerMessage, TimerNotification } from '../../src/services/notifications';
import type { Widget } from '../../src/services/widget';

interface Shown {
  snapshot: WidgetSnapshot | null;
  notifications: readonly TimerNotification[];
  alerts: readonly TimerMessage[];
}

let shown: Shown = { snapshot: null, notifications: [], alerts: [] };
const listeners = new Set<() => void>();

async function show(change: Partial<Shown>): Promise<void> {
  shown = { ...shown, ...change };
  listeners.forEach((listener) => listener());
}

/** What a phone would show outside the app. The side panel draws it. */
export const homeScreen = {
  current: (): Shown => shown,
  subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

export const widget: Widget = { write: (snapshot) => show({ snapshot }) };

export const notifications: Notifications = {
  hasStopwatch: true,
  permission: async () => 'granted',
  askPermission: async () => {},
  openSettings: async () => {},
  replaceAll: (all) =>
    show({
      notifications: all,
      alerts: shown.alerts.filter((alert) => all.some(({ entryId }) => entryId === alert.entryId)),
    }),
  alert: (message) =>
    show({ alerts: [message, ...shown.alerts.filter(({ entryId }) => entryId !== message.entryId)] }),
};
