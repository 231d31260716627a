import type { Role } from "@english-homework/core";
import { savedQueriesFeature } from "@/services/api/saved-queries";
import { askToKeepStorage } from "@/services/home-screen";
import type { Feature } from "@/services/session/user-session";
import { clockFeature } from "@/stores/clock-store";
import { recordingsFeature } from "@/stores/recordings-feature";
import { reminderFeature } from "@/stores/reminder-store";
import { studentFeature } from "@/stores/student-feature";
import { teacherFeature } from "@/stores/teacher-feature";
import { hideToast } from "@/stores/toast-store";

const toastFeature: Feature = { start: (session) => session.onClose(hideToast) };

/** What runs while a user is signed in. The clock comes first, since the others read it. */
export const features: Record<Role, Feature[]> = {
  student: [
    clockFeature,
    toastFeature,
    savedQueriesFeature,
    { start: askToKeepStorage },
    studentFeature,
    recordingsFeature,
    reminderFeature,
  ],
  teacher: [
    clockFeature,
    toastFeature,
    savedQueriesFeature,
    teacherFeature,
    recordingsFeature,
    reminderFeature,
  ],
};
