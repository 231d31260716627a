import type { ActivityType } from "@english-homework/core";
import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

/** Inside the Classes tab, so that a class keeps the tab bar. */
export type ClassesParams = {
  ClassList: undefined;
  Class: { classId: string; scope?: string };
};

export type TabParams = {
  Today: undefined;
  Recordings: undefined;
  Classes: NavigatorScreenParams<ClassesParams> | undefined;
  Review: undefined;
  Assign: { classId?: string } | undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Assignment: { assignmentId: string };
  Player: { assignmentId: string; activityType: ActivityType; practiceItemIds?: string[] };
  Result: { assignmentId: string; activityType: ActivityType };
  History: undefined;
  Mistakes: undefined;
  ParentReports: { classId: string; studentId?: string; from?: string; to?: string };
  Gradebook: { classId: string };
  Planned: { classId: string };
  StudentWork: { assignmentId: string; studentId: string };
  StudentReport: { studentId: string };
  Flagged: undefined;
  AcceptedAnswers: undefined;
  FixTextbook: { assignmentId: string };
  FixItem: { assignmentId: string; itemId: string };
};

export type StackProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how useNavigation learns the routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
