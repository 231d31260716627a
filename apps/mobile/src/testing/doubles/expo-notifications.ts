type Request = {
  content: { title: string; body: string };
  trigger: { type: string; date: number; channelId?: string };
};

export const phoneNotifications = {
  allowed: true,
  scheduled: [] as Request[],
  /** Those that have been shown. */
  tray: [] as Request[],
  reset() {
    Object.assign(phoneNotifications, { allowed: true, scheduled: [], tray: [] });
  },
};

export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DATE: "date" };
export const setNotificationChannelAsync = async () => null;
export const requestPermissionsAsync = async () => ({ granted: phoneNotifications.allowed });
export const cancelAllScheduledNotificationsAsync = async () =>
  void (phoneNotifications.scheduled = []);
export const dismissAllNotificationsAsync = async () => void (phoneNotifications.tray = []);

export async function scheduleNotificationAsync(request: Request) {
  if (request.trigger.type !== "date")
    throw new TypeError("The `trigger` object you provided is invalid");
  return String(phoneNotifications.scheduled.push(request));
}
