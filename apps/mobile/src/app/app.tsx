import * as SplashScreen from "expo-splash-screen";
import { useEffect, useLayoutEffect } from "react";
import { useColorScheme } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ToastHost } from "@/components/shared/toast-host";
import { KeyboardProvider } from "@/components/ui/keyboard";
import { SessionContext } from "@/hooks/use-session";
import { SignInScreen } from "@/screens/sign-in-screen";
import { watchConnectivity } from "@/services/connectivity";
import { holdForFirstScreen, noteFirstScreen } from "@/services/first-screen";
import { keepShellOffline } from "@/services/offline-shell";
import { hidePreview } from "@/services/preview/preview";
import { startLanguage, useLanguageStore } from "@/stores/language-store";
import { startSessions, useSessionStore } from "@/stores/session-store";
import { useThemeStore } from "@/stores/theme-store";
import { features } from "./features";
import { GestureRoot } from "./gesture-root";
import { Navigation } from "./navigation";
import { ThemeProvider } from "./theme-provider";

void SplashScreen.preventAutoHideAsync();

export function App() {
  const restored = useSessionStore((state) => state.ready);
  const worded = useLanguageStore((state) => state.language !== null);
  const ready = restored && worded;
  const session = useSessionStore((state) => state.session);
  const choice = useThemeStore((state) => state.choice);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const chosenScheme = choice === "system" ? systemScheme : choice;

  useEffect(() => holdForFirstScreen(), []);
  useEffect(() => void startLanguage(), []);
  useEffect(() => keepShellOffline(), []);
  useEffect(() => watchConnectivity(), []);
  useEffect(() => startSessions(features), []);
  useLayoutEffect(() => {
    if (ready) hidePreview();
  }, [ready]);
  useEffect(() => {
    if (!ready) return;
    SplashScreen.hide();
    noteFirstScreen();
  }, [ready]);

  return (
    // These measure the screen while the sign-in and the language are being read.
    <GestureRoot>
      <SafeAreaProvider>
        <KeyboardProvider>
          {ready && (
            <ThemeProvider scheme={session ? chosenScheme : "dark"}>
              {session ? (
                <SessionContext key={session.user.id} value={session}>
                  <Navigation role={session.user.role} />
                </SessionContext>
              ) : (
                <SignInScreen />
              )}
              <ToastHost />
            </ThemeProvider>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
