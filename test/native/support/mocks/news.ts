// A phone's notification centre, as far as the app can tell: see `system` for what a test can do.
jest.mock('expo-notifications', () => {
  const tapListeners = new Set();
  const system = {
    reset: () =>
      Object.assign(system, {
        permission: { granted: true, canAskAgain: true },
        answer: { granted: true, canAskAgain: true },
        timesAsked: 0,
        channels: {},
        shown: [],
        scheduled: [],
        lastTap: null,
      }),
    tap(request) {
      system.lastTap = { notification: { request } };
      tapListeners.forEach((listener) => listener(system.lastTap));
    },
  };
  system.reset();

  return {
    system,
    AndroidImportance: { DEFAULT: 5, HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date', TIME_INTERVAL: 'timeInterval' },
    setNotificationHandler: () => {},
    getPermissionsAsync: async () => system.permission,
    async requestPermissionsAsync() {
      system.timesAsked += 1;
      return (system.permission = system.answer);
    },
    setNotificationChannelAsync: async (id, { name }) => (system.channels[id] = name),
    async scheduleNotificationAsync({
      identifier = require('node:crypto').randomUUID(),
      ...request
    }) {
      (request.trigger?.type ? system.scheduled : system.shown).push({ identifier, ...request });
      return identifier;
    },
    getAllScheduledNotificationsAsync: async () => system.scheduled,
    async cancelScheduledNotificationAsync(cancelled) {
      system.scheduled = system.scheduled.filter(({ identifier }) => identifier !== cancelled);
    },
    cancelAllScheduledNotificationsAsync: async () => (system.scheduled = []),
    dismissAllNotificationsAsync: async () => (system.shown = []),
    getLastNotificationResponse: () => system.lastTap,
    clearLastNotificationResponse: () => (system.lastTap = null),
    addNotificationResponseReceivedListener(listener) {
      tapListeners.add(listener);
      return { remove: () => tapListeners.delete(listener) };
    },
  };
});
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
  unregisterTaskAsync: jest.fn(async () => {}),
}));
