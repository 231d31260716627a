import type { Role } from "@english-homework/core";
import { createBottomTabNavigator, type BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { Platform, View } from "react-native";
import { Portal } from "react-native-paper";
import { enableScreens } from "react-native-screens";
import { FaultBoundary } from "@/components/shared/fault-boundary";
import { InLanguage } from "@/components/shared/in-language";
import { PAGE_ID } from "@/constants/page";
import { useColors, useScheme } from "@/hooks/use-theme";
import { AcceptedAnswersScreen } from "@/screens/accepted-answers-screen";
import { AssignScreen } from "@/screens/assign-screen";
import { AssignmentScreen } from "@/screens/assignment-screen";
import { ClassScreen } from "@/screens/class-screen";
import { ClassesScreen } from "@/screens/classes-screen";
import { FixItemScreen } from "@/screens/fix-item-screen";
import { FixTextbookScreen } from "@/screens/fix-textbook-screen";
import { FlaggedScreen } from "@/screens/flagged-screen";
import { HistoryScreen } from "@/screens/history-screen";
import { MistakesScreen } from "@/screens/mistakes-screen";
import { GradebookScreen } from "@/screens/gradebook-screen";
import { ParentReportsScreen } from "@/screens/parent-reports-screen";
import { PlannedScreen } from "@/screens/planned-screen";
import { StudentWorkScreen } from "@/screens/student-work-screen";
import { PlayerScreen } from "@/screens/player-screen";
import { RecordingsScreen } from "@/screens/recordings-screen";
import { ResultScreen } from "@/screens/result-screen";
import { ReviewScreen } from "@/screens/review-screen";
import { SettingsScreen } from "@/screens/settings-screen";
import { StudentReportScreen } from "@/screens/student-report-screen";
import { TodayScreen } from "@/screens/today-screen";
import type { ClassesParams, StackParams, TabParams } from "@/types/navigation";
import { useLinking } from "./linking";
import { TabBar } from "./tab-bar";

// Off by default on the web, where hidden tabs would stay within the keyboard's reach.
if (Platform.OS === "web") enableScreens();

const Stack = createNativeStackNavigator<StackParams>();
const ClassesStack = createNativeStackNavigator<ClassesParams>();
const Tabs = createBottomTabNavigator<TabParams>();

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
  return (
    <Tabs.Navigator screenOptions={NO_HEADER} tabBar={renderTabBar} screenLayout={guardTab}>
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Recordings" component={RecordingsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

function ClassesTab() {
  return (
    <ClassesStack.Navigator screenOptions={NO_HEADER}>
      <ClassesStack.Screen name="ClassList" component={ClassesScreen} />
      <ClassesStack.Screen name="Class" component={ClassScreen} layout={guardStacked} />
    </ClassesStack.Navigator>
  );
}

function TeacherTabs() {
  return (
    <Tabs.Navigator screenOptions={NO_HEADER} tabBar={renderTabBar} screenLayout={guardTab}>
      <Tabs.Screen name="Classes" component={ClassesTab} />
      <Tabs.Screen name="Review" component={ReviewScreen} />
      <Tabs.Screen name="Assign" component={AssignScreen} />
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
      <Portal.Host>
        <View id={PAGE_ID} className="flex-1">
          <Stack.Navigator screenOptions={NO_HEADER} screenLayout={guardStacked}>
            {role === "student" ? (
              <>
                <Stack.Screen name="Tabs" component={StudentTabs} />
                <Stack.Screen name="Assignment" component={AssignmentScreen} />
                <Stack.Screen name="Player" component={PlayerScreen} />
                <Stack.Screen name="Result" component={ResultScreen} />
                <Stack.Screen name="History" component={HistoryScreen} />
                <Stack.Screen name="Mistakes" component={MistakesScreen} />
              </>
            ) : (
              <>
                <Stack.Screen name="Tabs" component={TeacherTabs} />
                <Stack.Screen name="StudentReport" component={StudentReportScreen} />
                <Stack.Screen name="Flagged" component={FlaggedScreen} />
                <Stack.Screen name="AcceptedAnswers" component={AcceptedAnswersScreen} />
                <Stack.Screen name="FixTextbook" component={FixTextbookScreen} />
                <Stack.Screen name="FixItem" component={FixItemScreen} />
                <Stack.Screen name="ParentReports" component={ParentReportsScreen} />
                <Stack.Screen name="Gradebook" component={GradebookScreen} />
                <Stack.Screen name="Planned" component={PlannedScreen} />
                <Stack.Screen name="StudentWork" component={StudentWorkScreen} />
              </>
            )}
          </Stack.Navigator>
        </View>
      </Portal.Host>
    </NavigationContainer>
  );
}
