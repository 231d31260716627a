import type { Profile, Role } from "@english-homework/core";

export const PASSWORD = "apple-river-7";

const user = (loginId: string, displayName: string, role: Role): Profile => ({
  id: `user-${loginId}`,
  loginId,
  displayName,
  role,
  academyId: "maple",
  academyName: "Maple English Academy",
  timeZone: "Asia/Seoul",
  deletionRequested: false,
});

export const student = user("mina", "Mina Kim", "student");
export const sibling = user("jun", "Jun Kim", "student");
export const teacher = user("grace", "Grace Lee", "teacher");
