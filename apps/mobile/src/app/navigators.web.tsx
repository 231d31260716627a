// In a browser, the stock navigators only show one screen and hide the rest, but they load headers
// and animation to do it, and lay the page out early. These have the same routers and none of that.

import type { BottomTabNavigationProp } from "@react-navigation/bottom-tabs";
import {
  createNavigatorFactory,
  NavigationContext,
  StackActions,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
  type ParamListBase,
} from "@react-navigation/native";
import { use, useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { TabBarHeightContext } from "@/components/ui/tab-bar-height.web";

function Scene({ focused, children }: { focused: boolean; children: ReactNode }) {
  const [visited, setVisited] = useState(focused);
  if (focused && !visited) setVisited(true);
  return (
    <View aria-hidden={!focused} className={focused ? "flex-1" : "hidden"}>
      {visited && children}
    </View>
  );
}

interface ScenesProps {
  state: { index: number; routes: { key: string }[] };
  descriptors: Record<string, { render(): ReactNode }>;
}

function Scenes({ state, descriptors }: ScenesProps) {
  return state.routes.map(({ key }, index) => (
    <Scene key={key} focused={index === state.index}>
      {descriptors[key]?.render()}
    </Scene>
  ));
}

function Stack(props: { children: ReactNode }) {
  const { state, descriptors, navigation, render } = useNavigationBuilder(StackRouter, props);
  const around = use(NavigationContext) as BottomTabNavigationProp<ParamListBase> | undefined;
  // A press on the open tab takes the stack inside it back to its first screen.
  useEffect(
    () =>
      around?.addListener("tabPress", () => {
        if (around.isFocused() && state.index > 0) navigation.dispatch(StackActions.popToTop());
      }),
    [around, navigation, state.index],
  );
  return render(<Scenes state={state} descriptors={descriptors} />);
}

interface TabsProps {
  children: ReactNode;
  tabBar: (props: { state: object; navigation: object }) => ReactNode;
}

function Tabs({ tabBar, ...props }: TabsProps) {
  const { state, descriptors, navigation, render } = useNavigationBuilder(TabRouter, props);
  return render(
    <TabBarHeightContext value={0}>
      <Scenes state={state} descriptors={descriptors} />
      {tabBar({ state, navigation })}
    </TabBarHeightContext>,
  );
}

export const createStack = createNavigatorFactory(Stack);
export const createTabs = createNavigatorFactory(Tabs);
