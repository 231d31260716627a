import * as Haptics from "expo-haptics";
import { Platform } from "react-native";

const { Success, Error: Failure } = Haptics.NotificationFeedbackType;

const onPhones = (play: () => Promise<void>) => (): void => {
  // A phone without a motor rejects, and that is no fault.
  if (Platform.OS !== "web") play().catch(() => {});
};

export const haptics = {
  tap: onPhones(() => Haptics.selectionAsync()),
  success: onPhones(() => Haptics.notificationAsync(Success)),
  error: onPhones(() => Haptics.notificationAsync(Failure)),
};
