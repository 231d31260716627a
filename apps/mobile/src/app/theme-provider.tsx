import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { vars } from "nativewind";
import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import {
  MD3DarkTheme,
  MD3LightTheme,
  ThemeProvider as PaperThemeProvider,
} from "react-native-paper";
import { palettes, type Scheme } from "@/constants/theme";
import { SchemeContext } from "@/hooks/use-theme";

function prepare(scheme: Scheme, paper: typeof MD3LightTheme) {
  const palette = palettes[scheme];
  return {
    variables: vars(
      Object.fromEntries(Object.entries(palette).map(([name, value]) => [`--${name}`, value])),
    ),
    paper: { ...paper, colors: { ...paper.colors, backdrop: palette.scrim } },
  };
}

const THEMES = { light: prepare("light", MD3LightTheme), dark: prepare("dark", MD3DarkTheme) };

/** Gives one scheme's colours to Tailwind's variables, `useColors`, Paper and the system bars. */
export function ThemeProvider({ scheme, children }: { scheme: Scheme; children: ReactNode }) {
  useEffect(() => void setBackgroundColorAsync(palettes[scheme].background), [scheme]);
  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <View
        style={THEMES[scheme].variables}
        className={`flex-1 ${scheme === "dark" ? "web:[color-scheme:dark]" : "web:[color-scheme:light]"}`}
      >
        <PaperThemeProvider theme={THEMES[scheme].paper}>{children}</PaperThemeProvider>
      </View>
    </SchemeContext>
  );
}
