import { createContext, use } from "react";

/** Only a phone lifts a footer over the bar, so a browser needn't measure it. */
export const TabBarHeightContext = createContext<number | undefined>(undefined);

export const useTabBarHeight = () => use(TabBarHeightContext);
export const useReportTabBarHeight = () => undefined;
