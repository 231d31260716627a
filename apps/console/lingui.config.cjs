/* global __dirname */
const { readdirSync } = require("node:fs");
const { basename, join } = require("node:path");
const app = require("../mobile/lingui.config.js");

module.exports = {
  ...app,
  locales: readdirSync(join(__dirname, "src/locales")).map((name) => basename(name, ".po")),
};
