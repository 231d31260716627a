import "./plural-rules";
import { setupI18n, type I18n } from "@lingui/core";
import ISO6391 from "iso-639-1";
import { LANGUAGES, loadCatalogue } from "./catalogues";
import { deviceLanguages } from "./device-languages";

const SOURCE_LANGUAGE = "en";

/** The app's English is British: `Wed 6 Jan, 16:42`. */
const formatsOf = (language: string) => [language === SOURCE_LANGUAGE ? "en-GB" : language];

/** The first of the device's languages that the app has. */
export const deviceLanguage = (): string =>
  deviceLanguages().find((language) => LANGUAGES.includes(language)) ?? SOURCE_LANGUAGE;

/** What `loadAndActivate` takes. */
export async function loadLanguage(language: string) {
  const { messages } = await loadCatalogue(language);
  return { locale: language, locales: formatsOf(language), messages };
}

/** For a page in another language than the interface's, such as a report for parents. */
export async function translatorFor(language: string): Promise<I18n> {
  const translator = setupI18n();
  translator.loadAndActivate(await loadLanguage(language));
  return translator;
}

/** A language's name in that language. Hermes has no `Intl.DisplayNames`. */
export const languageName = (language: string) => ISO6391.getNativeName(language) || language;
