import type { Feature } from "@/services/session/user-session";

export const voiceFeature: Feature = {
  start() {},
};
