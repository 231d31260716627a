import type { ExpoConfig } from "expo/config";
import {
  AndroidConfig,
  withEntitlementsPlist,
  withGradleProperties,
  type ConfigPlugin,
} from "expo/config-plugins";

const APP_ID = process.env.APP_ID ?? "org.englishhomework.app";
const BLACK = "#000000";
/** Android's AsyncStorage otherwise stops at 6 MB, which siblings' queues and caches would share. */
const ANDROID_STORAGE_MB = "200";

const config: ExpoConfig = {
  name: "English Homework",
  slug: "english-homework",
  version: "0.2.0",
  platforms: ["ios", "android", "web"],
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: BLACK },
    // A child's answers and recordings stay out of cloud backups.
    allowBackup: false,
    // Expo's template and file module ask for these, and the app uses none of them.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  web: { output: "single", favicon: "./assets/favicon.png" },
  plugins: [
    "./plugins/with-languages",
    ["expo-audio", { enableBackgroundPlayback: false, enableBackgroundRecording: false }],
    // A binary built with Xcode 27 fails at launch without the scene life cycle.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      { image: "./assets/splash.png", imageWidth: 120, backgroundColor: BLACK },
    ],
  ],
  experiments: { reactCompiler: true },
};

const withLargerStorage: ConfigPlugin = (app) =>
  withGradleProperties(app, (gradle) => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      "AsyncStorage_db_size_in_MB",
      ANDROID_STORAGE_MB,
    );
    return gradle;
  });

/** Reminders are local, and expo-notifications would have every build signed for push. */
const withoutPush: ConfigPlugin = (app) =>
  withEntitlementsPlist(app, (entitlements) => {
    delete entitlements.modResults["aps-environment"];
    return entitlements;
  });

export default withoutPush(withLargerStorage(config));
