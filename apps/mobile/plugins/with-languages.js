const { formatter } = require("@lingui/format-po");
const { withPlugins } = require("expo/config-plugins");
const { readFileSync } = require("node:fs");
const { locales } = require("../lingui.config");

/** The messages of src/constants/system-wording.ts, in one language. */
function systemWording(language) {
  const text = readFileSync(require.resolve(`../src/locales/${language}.po`), "utf8");
  const catalogue = formatter().parse(text);
  const name = catalogue["system.name"].translation;
  return {
    ios: {
      CFBundleDisplayName: name,
      NSMicrophoneUsageDescription: catalogue["system.microphone"].translation,
    },
    android: { app_name: name },
  };
}

/** Tells each platform which languages the app has, and words what the system shows for it. */
module.exports = (config) => {
  config.locales = Object.fromEntries(
    locales.map((language) => [language, systemWording(language)]),
  );
  const { NSMicrophoneUsageDescription } = config.locales.en.ios;
  config.ios.infoPlist = { ...config.ios.infoPlist, NSMicrophoneUsageDescription };
  return withPlugins(config, [["expo-localization", { supportedLocales: locales }]]);
};
