import NetInfo from "@react-native-community/netinfo";
import type { AxiosResponse } from "axios";
import { createStore } from "zustand/vanilla";
import { backOffMs } from "@/utils/back-off";
import type { Unsubscribe } from "@/types/unsubscribe";
import { stopAll } from "@/utils/stop-all";
import { askHealth } from "./ask-health";
import { onForeground } from "./foreground";
import { serverUrl } from "./server-address";

const FIRST_PROBE_MS = 2000;
const SLOWEST_PROBE_MS = 15_000;

// Left alone, NetInfo pings Google.
NetInfo.configure({
  reachabilityUrl: `${serverUrl()}/health`,
  reachabilityShouldRun: () => false,
  useNativeReachability: false,
});

/** Online means that our server answers. NetInfo only says when to ask it again. */
export const connectivity = createStore(() => ({ online: true }));

export const isOnline = (): boolean => connectivity.getState().online;

/** Fires when the server answers again after it could not be reached. */
export function onReconnect(listener: () => void): Unsubscribe {
  return connectivity.subscribe((now, before) => {
    if (now.online && !before.online) listener();
  });
}

let answers = 0;

export function noteServerAnswered(): void {
  answers += 1;
  if (!isOnline()) connectivity.setState({ online: true });
}

export function noteServerUnreachable(): void {
  if (isOnline()) connectivity.setState({ online: false });
}

/** Our API never answers with a page: that is a Wi-Fi login page or a proxy standing in for it. */
export const isPage = (reply: AxiosResponse): boolean =>
  reply.status !== 413 && String(reply.headers["content-type"]).startsWith("text/html");

export const isOurServer = async (url: string): Promise<boolean> =>
  (await askHealth(url))?.data?.status === "ok";

/** Asks the server whether it is there. Its answer to another request in the meantime counts too. */
export async function probeServer(): Promise<boolean> {
  const answersBefore = answers;
  const reply = serverUrl() && (await askHealth(serverUrl()));
  if (reply && !isPage(reply)) noteServerAnswered();
  else if (answers === answersBefore) noteServerUnreachable();
  return answers > answersBefore;
}

/** Keeps `connectivity` true to the facts until stopped. */
export function watchConnectivity(): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const probeWhileOffline = (failures = 0) => {
    clearTimeout(timer);
    if (isOnline()) return;
    timer = setTimeout(
      () => {
        void probeServer();
        probeWhileOffline(failures + 1);
      },
      backOffMs(failures, FIRST_PROBE_MS, SLOWEST_PROBE_MS),
    );
  };
  const probeUnlessSurelyOnline = (connected: boolean | null) => {
    if (connected === false || !isOnline()) void probeServer();
  };
  const stop = stopAll(
    connectivity.subscribe(() => probeWhileOffline()),
    NetInfo.addEventListener(({ isConnected }) => probeUnlessSurelyOnline(isConnected)),
    onForeground(() => probeUnlessSurelyOnline(null)),
    () => clearTimeout(timer),
  );
  probeWhileOffline();
  return stop;
}
