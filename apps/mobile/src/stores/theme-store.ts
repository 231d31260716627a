import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import type { Scheme } from "@/constants/theme";

export type ThemeChoice = Scheme | "system";

/** Belongs to the device, so it outlasts a sign-out. */
export const useThemeStore = create(
  persist<{ choice: ThemeChoice }>(() => ({ choice: "system" }), {
    name: "theme",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function chooseTheme(choice: ThemeChoice): void {
  void useThemeStore.setState({ choice });
}
