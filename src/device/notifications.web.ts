import type * as Phone from './notifications';

// A page cannot schedule anything for when it is closed. While it is open, Home says the same.
export const areNotificationsAllowed: typeof Phone.areNotificationsAllowed = async () => null;
export const askForNotifications: typeof Phone.askForNotifications = async () => false;
export const notify: typeof Phone.notify = async () => {};
export const cancelNotification: typeof Phone.cancelNotification = async () => {};
