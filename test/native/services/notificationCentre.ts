/** What the phone holds, and the user's answer: -1 not asked, 0 refused, 1 granted. */
export const centre = { shown: new Map(), scheduled: new Map(), channels: new Set(), status: 1 };

beforeEach(() => {
  centre.shown.clear();
  centre.scheduled.clear();
  centre.status = 1;
});

/** react-native-notify-kit's native half. */
export const notificationCentre = {
  getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
  addListener() {},
  removeListeners() {},
  getNotificationSettings: async () => ({ authorizationStatus: centre.status }),
  requestPermission: async () => ({ authorizationStatus: (centre.status = 1) }),
  openNotificationSettings: jest.fn(),
  createChannels: async (channels) => channels.forEach(({ id }) => centre.channels.add(id)),
  getDisplayedNotifications: async () => [...centre.shown.keys()].map((id) => ({ id })),
  getTriggerNotificationIds: async () => [...centre.scheduled.keys()],
  async displayNotification(notification) {
    // Android drops a notification whose channel does not exist.
    if (notification.android && !centre.channels.has(notification.android.channelId)) return;
    centre.shown.set(notification.id, notification);
  },
  async createTriggerNotification(notification, trigger) {
    centre.scheduled.set(notification.id, { ...notification, trigger });
  },
  async cancelAllNotificationsWithIds(ids) {
    for (const id of ids) await this.cancelNotification(id);
  },
  async cancelNotification(id) {
    centre.shown.delete(id);
    centre.scheduled.delete(id);
  },
};
