// Jest has no require.context, so this compiles the same files as Metro's transformer does.
import { formatter } from "@lingui/format-po";
import { compileMessage } from "@lingui/message-utils/compileMessage";
import { readdirSync, readFileSync } from "node:fs";
import { basename, join } from "node:path";

const FOLDER = join(__dirname, "../../locales");

export const LANGUAGES = readdirSync(FOLDER).map((name) => basename(name, ".po"));

export const readCatalogue = (language: string) =>
  formatter().parse(readFileSync(join(FOLDER, `${language}.po`), "utf8"));

export async function loadCatalogue(language: string) {
  const entries = Object.entries(readCatalogue(language));
  return {
    messages: Object.fromEntries(
      entries.map(([id, { translation }]) => [id, compileMessage(translation)]),
    ),
  };
}
