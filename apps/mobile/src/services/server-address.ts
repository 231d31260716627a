/** Fixed when the app is built. The default suits a simulator on the server's own computer. */
export const serverUrl = (process.env.EXPO_PUBLIC_SERVER_URL ?? "http://localhost:4000").replace(
  /\/+$/,
  "",
);
