import { ACTIVITY_TYPES, type Role } from "@english-homework/core";
import {
  getStateFromPath,
  type LinkingOptions,
  type PathConfigMap,
} from "@react-navigation/native";
import type { StackParams } from "@/types/navigation";

// API routes sit at the root, so every screen's address starts with /app.
const SCREENS: Record<Role, PathConfigMap<StackParams>> = {
  student: {
    Tabs: {
      screens: { Today: "app/today", Recordings: "app/recordings", Settings: "app/settings" },
    },
    History: "app/history",
    Mistakes: "app/history/mistakes",
    Assignment: "app/assignments/:assignmentId",
    Player: {
      path: "app/assignments/:assignmentId/:activityType",
      parse: { practiceItemIds: (ids: string) => ids.split(",") },
      stringify: { practiceItemIds: (ids?: string[]) => ids?.join(",") ?? "undefined" },
    },
    Result: "app/assignments/:assignmentId/:activityType/result",
  },
  teacher: {
    Tabs: {
      screens: {
        Classes: {
          initialRouteName: "ClassList",
          screens: { ClassList: "app/classes", Class: "app/classes/:classId" },
        },
        Review: "app/review",
        Assign: "app/assign",
        Settings: "app/settings",
      },
    },
    ParentReports: "app/classes/:classId/parent-reports",
    Gradebook: "app/classes/:classId/gradebook",
    Planned: "app/classes/:classId/planned",
    StudentWork: "app/students/:studentId/assignments/:assignmentId",
    StudentReport: "app/students/:studentId",
    Flagged: "app/review/compositions",
    AcceptedAnswers: "app/review/accepted",
    FixTextbook: "app/textbook/:assignmentId",
    FixItem: "app/textbook/:assignmentId/:itemId",
  },
};

/** An address that is unknown, or another role's, opens the first tab. */
export function addressesFor(role: Role): LinkingOptions<StackParams> {
  return {
    prefixes: [],
    config: { initialRouteName: "Tabs", screens: SCREENS[role] },
    getStateFromPath(path, config) {
      const state = getStateFromPath(path, config);
      const top = state?.routes.at(-1);
      if (top?.name === "Mistakes") return { routes: [{ name: "Tabs" }, { name: "History" }, top] };
      if (top?.name !== "Player" && top?.name !== "Result") return state;
      // An activity lies on top of its assignment, so that Back leads there.
      const { assignmentId, activityType } = top.params as StackParams["Result"];
      const beneath = [{ name: "Tabs" }, { name: "Assignment", params: { assignmentId } }];
      return { routes: ACTIVITY_TYPES.includes(activityType) ? [...beneath, top] : beneath };
    },
  };
}
