import type { Role } from "@english-homework/core";
import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import { FaultBoundary } from "@/components/shared/fault-boundary";
import { InLanguage } from "@/components/shared/in-language";
import { PortalHost } from "@/components/ui/portal-host";
import { PAGE_ID } from "@/constants/page";
import { useColors, useScheme } from "@/hooks/use-theme";
import { SettingsScreen } from "@/screens/settings-screen";
import { TodayScreen } from "@/screens/today-screen";
import type { ClassesParams, StackParams, TabParams } from "@/types/navigation";
import { lazyScreens } from "./lazy-screens";
import { useLinking } from "./linking";
import { createStack, createTabs } from "./navigators";
import { TabBar } from "./tab-bar";

const Stack = createStack<StackParams>();
const ClassesStack = createStack<ClassesParams>();
const Tabs = createTabs<TabParams>();

const student = lazyScreens(() => import("./student-screens"));
const teacher = lazyScreens(() => import("./teacher-screens"));

const NO_HEADER = { headerShown: false };
const DOCUMENT_TITLE = { enabled: false };
const renderTabBar = (props: BottomTabBarProps) => (
  <InLanguage>
    <TabBar {...props} />
  </InLanguage>
);
const guardTab = ({ children }: { children: ReactNode }) => (
  <InLanguage>
    <FaultBoundary>{children}</FaultBoundary>
  </InLanguage>
);
const guardStacked = ({ children }: { children: ReactNode }) => (
  <FaultBoundary canGoBack>{children}</FaultBoundary>
);

function StudentTabs() {
  useEffect(() => student.preload(), []);
  return (
    <Tabs.Navigator screenOptions={NO_HEADER} tabBar={renderTabBar} screenLayout={guardTab}>
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Recordings" component={student.screen("RecordingsScreen")} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

function ClassesTab() {
  return (
    <ClassesStack.Navigator screenOptions={NO_HEADER}>
      <ClassesStack.Screen name="ClassList" component={teacher.screen("ClassesScreen")} />
      <ClassesStack.Screen
        name="Class"
        component={teacher.screen("ClassScreen")}
        layout={guardStacked}
      />
    </ClassesStack.Navigator>
  );
}

function TeacherTabs() {
  return (
    <Tabs.Navigator screenOptions={NO_HEADER} tabBar={renderTabBar} screenLayout={guardTab}>
      <Tabs.Screen name="Classes" component={ClassesTab} />
      <Tabs.Screen name="Review" component={teacher.screen("ReviewScreen")} />
      <Tabs.Screen name="Assign" component={teacher.screen("AssignScreen")} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

export function Navigation({ role }: { role: Role }) {
  const { background, foreground, border } = useColors();
  const theme = {
    ...DefaultTheme,
    dark: useScheme() === "dark",
    colors: { ...DefaultTheme.colors, background, card: background, text: foreground, border },
  };
  return (
    <NavigationContainer theme={theme} linking={useLinking(role)} documentTitle={DOCUMENT_TITLE}>
      <PortalHost>
        <View id={PAGE_ID} className="flex-1">
          <Stack.Navigator screenOptions={NO_HEADER} screenLayout={guardStacked}>
            {role === "student" ? (
              <>
                <Stack.Screen name="Tabs" component={StudentTabs} />
                <Stack.Screen name="Assignment" component={student.screen("AssignmentScreen")} />
                <Stack.Screen name="Player" component={student.screen("PlayerScreen")} />
                <Stack.Screen name="Result" component={student.screen("ResultScreen")} />
                <Stack.Screen name="History" component={student.screen("HistoryScreen")} />
                <Stack.Screen name="Mistakes" component={student.screen("MistakesScreen")} />
              </>
            ) : (
              <>
                <Stack.Screen name="Tabs" component={TeacherTabs} />
                <Stack.Screen
                  name="StudentReport"
                  component={teacher.screen("StudentReportScreen")}
                />
                <Stack.Screen name="Flagged" component={teacher.screen("FlaggedScreen")} />
                <Stack.Screen
                  name="AcceptedAnswers"
                  component={teacher.screen("AcceptedAnswersScreen")}
                />
                <Stack.Screen name="FixTextbook" component={teacher.screen("FixTextbookScreen")} />
                <Stack.Screen name="FixItem" component={teacher.screen("FixItemScreen")} />
                <Stack.Screen
                  name="ParentReports"
                  component={teacher.screen("ParentReportsScreen")}
                />
                <Stack.Screen name="Gradebook" component={teacher.screen("GradebookScreen")} />
                <Stack.Screen name="Planned" component={teacher.screen("PlannedScreen")} />
                <Stack.Screen name="StudentWork" component={teacher.screen("StudentWorkScreen")} />
              </>
            )}
          </Stack.Navigator>
        </View>
      </PortalHost>
    </NavigationContainer>
  );
}
