/** Fixed when the app is built, and empty if none was given. The fallback suits a simulator. */
export const builtInServer: string =
  process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, "") ||
  (__DEV__ ? "http://localhost:4000" : "");
