import type PaperPortalHost from "react-native-paper/lib/typescript/components/Portal/PortalHost";

// `Portal.Host` is the same component, but naming `Portal` loads Paper's themes at the start.
export const PortalHost: typeof PaperPortalHost =
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- this path has no types beside it
  require("react-native-paper/lib/module/components/Portal/PortalHost").default;
