/** The native half of Notifee, with permission granted and nothing pending. */
export function createNotifeeModule() {
  return {
    ANDROID_API_LEVEL: 34,
    addListener() {},
    removeListeners() {},
    createChannel: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async () => {}),
    cancelTriggerNotification: jest.fn(async () => {}),
    cancelAllNotificationsWithIds: jest.fn(async () => {}),
    getTriggerNotificationIds: jest.fn(async () => []),
    getInitialNotification: jest.fn(async () => null),
    getNotificationSettings: jest.fn(async () => ({ authorizationStatus: 1 })),
    requestPermission: jest.fn(async () => ({})),
    isChannelBlocked: jest.fn(async () => false),
    openNotificationSettings: jest.fn(async () => {}),
  };
}
