import { getLocales } from "expo-localization";

export const deviceLanguages = (): string[] =>
  getLocales().map(({ languageCode }) => languageCode ?? "");
