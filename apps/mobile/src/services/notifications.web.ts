// A browser can't show a notification at a set time without a push service.

export const canRemind = false;
export const allowNotifications = async () => false;
export const replaceReminders = async () => {};
