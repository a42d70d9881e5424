import * as Notifications from 'expo-notifications';

const CHANNEL = 'shift';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Null where the platform has no notifications to allow. */
export async function areNotificationsAllowed(): Promise<boolean | null> {
  return (await Notifications.getPermissionsAsync()).granted;
}

export async function askForNotifications() {
  // Android shows no prompt until a channel exists.
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Shift',
    importance: Notifications.AndroidImportance.HIGH,
  });
  return (await Notifications.requestPermissionsAsync()).granted;
}

/** Shows a notification after `delay` ms. It replaces any that waits under the same id. */
export async function notify(id: string, content: { title: string; body: string }, delay = 0) {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content,
    trigger:
      delay > 0
        ? {
            type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
            seconds: Math.ceil(delay / 1000),
            channelId: CHANNEL,
          }
        : { channelId: CHANNEL },
  });
}

export const cancelNotification = (id: string) =>
  Notifications.cancelScheduledNotificationAsync(id);
