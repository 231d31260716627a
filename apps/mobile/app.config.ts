import type { ExpoConfig } from "expo/config";

const APP_ID = process.env.APP_ID ?? "org.englishhomework.app";

const config: ExpoConfig = {
  name: "English Homework",
  slug: "english-homework",
  version: "0.1.0",
  platforms: ["ios", "android", "web"],
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: { package: APP_ID },
  web: { output: "single" },
  experiments: { reactCompiler: true },
};

export default config;
