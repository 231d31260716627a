import type { Feature } from "@/services/session/user-session";

export const teacherFeature: Feature = {
  start() {},
};
