import { i18n } from "@lingui/core";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { LANGUAGES } from "@/services/language/catalogues";
import { LANGUAGE_KEY } from "@/services/language/language-key";
import { deviceLanguage, loadLanguage } from "@/services/language/languages";
import { labelPage } from "@/services/language/page-language";

export const FOLLOW_DEVICE = "device";

interface LanguageState {
  /** A language's code, or FOLLOW_DEVICE. */
  choice: string;
  /** The language on screen. Null until its catalogue has loaded. */
  language: string | null;
}

export const useLanguageStore = create<LanguageState>(() => ({
  choice: FOLLOW_DEVICE,
  language: null,
}));

let latestChoice: string | undefined;

async function show(choice: string): Promise<void> {
  latestChoice = choice;
  const loaded = await loadLanguage(LANGUAGES.includes(choice) ? choice : deviceLanguage());
  if (choice !== latestChoice) return;
  i18n.loadAndActivate(loaded);
  labelPage(loaded.locale);
  useLanguageStore.setState({ choice, language: loaded.locale });
}

const RETRY_MS = 2000;

/** Nothing can be shown without a catalogue, so a first visit on a weak network keeps trying. */
export async function startLanguage(): Promise<void> {
  const saved = await AsyncStorage.getItem(LANGUAGE_KEY).catch(() => null);
  await show(saved ?? FOLLOW_DEVICE).catch(() => setTimeout(startLanguage, RETRY_MS));
}

/** Rejects, and changes nothing, if the language's catalogue can't be fetched. */
export async function chooseLanguage(choice: string): Promise<void> {
  await show(choice);
  if (choice === latestChoice) await AsyncStorage.setItem(LANGUAGE_KEY, choice);
}
