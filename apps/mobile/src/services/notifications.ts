import { t } from "@lingui/core/macro";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import type { Reminder } from "@/utils/homework/reminders";

// Local notifications only. Nothing here asks for a push token.

const CHANNEL = "homework";

export const canRemind: boolean = true;

/** Asks for permission, if the system still lets it. */
export async function allowNotifications(): Promise<boolean> {
  // Android asks only once the app has a channel.
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: t`Homework reminders`,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
  return (await Notifications.requestPermissionsAsync()).granted;
}

/** Replaces every reminder, those already in the tray included. Times are by the phone's clock. */
export async function replaceReminders(reminders: Reminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
  for (const { at, ...content } of reminders) {
    await Notifications.scheduleNotificationAsync({
      content,
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: CHANNEL,
      },
    });
  }
}
