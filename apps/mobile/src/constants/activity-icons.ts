import type { ActivityType } from "@english-homework/core";
import type { IconName } from "@/types/icon";

export const activityIcons: Record<ActivityType, IconName> = {
  vocab: "albums-outline",
  fillBlank: "text-outline",
  dictation: "ear-outline",
  composition: "create-outline",
  speaking: "mic-outline",
};
