import { onClockChange, serverNow, toPhoneTime } from "@/services/clock";
import { onForeground } from "@/services/foreground";
import { withLock } from "@/services/locks";
import { allowNotifications, canRemind, replaceReminders } from "@/services/notifications";
import type { Feature } from "@/services/session/user-session";
import { planReminders, type Reminder } from "@/utils/homework/reminders";
import { isFinished } from "@/utils/homework/today-plan";
import { useHomeworkStore } from "./homework-store";
import { useLanguageStore } from "./language-store";
import { createUserStore } from "./user-store";

/** The reminder's time of day, in minutes. Null is off. */
export const useReminderStore = createUserStore<{ minutes: number | null }>({
  name: "reminder",
  version: 1,
  initial: { minutes: null },
});

/** False if the phone does not allow notifications. */
export async function chooseReminderTime(minutes: number | null): Promise<boolean> {
  if (minutes !== null && !(await allowNotifications())) return false;
  useReminderStore.setState({ minutes });
  await useReminderStore.save();
  return true;
}

const schedule = (reminders: Reminder[]) =>
  withLock("reminders", () => replaceReminders(reminders));

/** Keeps the phone's reminders true to the homework. At any sign-in it replaces the last user's. */
export const reminderFeature: Feature = {
  start({ user, closed, onClose }) {
    if (!canRemind) return;
    let scheduled: string | undefined;

    function update() {
      const { minutes } = useReminderStore.getState();
      const { homework } = useHomeworkStore.getState();
      if (closed.aborted || (minutes !== null && !homework)) return;
      const planned =
        minutes === null ? [] : planReminders(homework ?? [], minutes, serverNow(), user.timeZone);
      const reminders = planned.map((reminder) => ({ ...reminder, at: toPhoneTime(reminder.at) }));
      // With the finished ones in it, so that finishing also clears a reminder from the tray.
      const summary = JSON.stringify([reminders, minutes !== null && homework?.map(isFinished)]);
      if (summary === scheduled) return;
      scheduled = summary;
      schedule(reminders).catch(() => (scheduled = undefined));
    }

    const sources = [
      useReminderStore.subscribe,
      useHomeworkStore.subscribe,
      useLanguageStore.subscribe,
      onClockChange,
      onForeground,
    ];
    for (const subscribe of sources) onClose(subscribe(update));
    update();
  },

  wipe: () => schedule([]),
};
