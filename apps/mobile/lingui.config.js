/* global __dirname */
const { formatter } = require("@lingui/format-po");
const { readdirSync } = require("node:fs");
const { basename, join } = require("node:path");

/** @type {import("@lingui/conf").LinguiConfig} */
module.exports = {
  sourceLocale: "en",
  locales: readdirSync(join(__dirname, "src/locales")).map((name) => basename(name, ".po")),
  catalogs: [
    {
      path: "<rootDir>/src/locales/{locale}",
      include: ["<rootDir>/src"],
      exclude: ["**/*.test.*", "**/testing/**"],
    },
  ],
  // Sorted, and with no file names or line numbers, so that a catalogue changes only with its words.
  format: formatter({ origins: false, printPlaceholdersInComments: false }),
  orderBy: "message",
};
