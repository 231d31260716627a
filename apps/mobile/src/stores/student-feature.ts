import type { Feature } from "@/services/session/user-session";

export const studentFeature: Feature = {
  start() {},
};
