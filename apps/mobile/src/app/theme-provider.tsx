import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { vars } from "nativewind";
import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import { palettes, type Scheme } from "@/constants/theme";
import { SchemeContext } from "@/hooks/use-theme";

const variablesOf = (scheme: Scheme) =>
  vars(
    Object.fromEntries(
      Object.entries(palettes[scheme]).map(([name, value]) => [`--${name}`, value]),
    ),
  );

const VARIABLES = { light: variablesOf("light"), dark: variablesOf("dark") };

/** Gives one scheme's colours to Tailwind's variables, `useColors` and the system bars. */
export function ThemeProvider({ scheme, children }: { scheme: Scheme; children: ReactNode }) {
  useEffect(() => void setBackgroundColorAsync(palettes[scheme].background), [scheme]);
  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <View
        style={VARIABLES[scheme]}
        className={`flex-1 ${scheme === "dark" ? "web:[color-scheme:dark]" : "web:[color-scheme:light]"}`}
      >
        {children}
      </View>
    </SchemeContext>
  );
}
