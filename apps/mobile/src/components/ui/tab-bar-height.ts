import {
  BottomTabBarHeightCallbackContext,
  BottomTabBarHeightContext,
} from "@react-navigation/bottom-tabs";
import { use } from "react";

/** Undefined outside the tabs. */
export const useTabBarHeight = () => use(BottomTabBarHeightContext);
export const useReportTabBarHeight = () => use(BottomTabBarHeightCallbackContext);
