import { i18n, type Messages } from "@lingui/core";
import { create } from "zustand";
import { persist } from "zustand/middleware";

export type Theme = "system" | "light" | "dark";

interface Preferences {
  /** Empty for the browser's own. */
  language: string;
  theme: Theme;
}

export const usePreferences = create<Preferences>()(
  persist(() => ({ language: "", theme: "system" }) as Preferences, {
    name: "console-preferences",
  }),
);

/** Applies the preferences with any changes, and keeps them once their language has loaded. */
export async function applyPreferences(changes: Partial<Preferences> = {}): Promise<void> {
  const { language, theme } = { ...usePreferences.getState(), ...changes };
  const locale =
    [language, ...navigator.languages.map((tag) => tag.replace(/-.*/, ""))].find((code) =>
      LANGUAGES.includes(code),
    ) ?? "en";
  const { messages }: { messages: Messages } = await import(`../locales/${locale}.po`);
  i18n.loadAndActivate({ locale, locales: [locale === "en" ? "en-GB" : locale], messages });
  document.documentElement.lang = locale;
  document.documentElement.dataset.theme = theme;
  usePreferences.setState({ language, theme });
}
