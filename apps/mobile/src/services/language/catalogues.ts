import type { Messages } from "@lingui/core";

// Metro compiles each file of the folder into a chunk of its own, fetched when it is asked for.
const files = require.context("../../locales", false, /\.po$/, "lazy");

export const LANGUAGES = files.keys().map((name) => name.slice("./".length, -".po".length));

export const loadCatalogue = (language: string) =>
  files<Promise<{ messages: Messages }>>(`./${language}.po`);
