import { createStore } from "zustand/vanilla";
import { hostOf } from "@/utils/academy-address";
import { builtInServer } from "./built-in-server";
import { deviceStorage } from "./storage/device-storage";

const KEY = "server-address";

/** A build with no address takes one on Sign-in. Nothing else sets it, and so no link can. */
export const serverAddress = createStore(() => ({
  url: builtInServer,
  isTyped: !builtInServer,
}));

export const serverUrl = (): string => serverAddress.getState().url;

export async function restoreServerAddress(): Promise<void> {
  if (!serverAddress.getState().isTyped) return;
  const url = await deviceStorage.get<string>(KEY).catch(() => undefined);
  serverAddress.setState({ url: url ?? "" });
}

export async function saveServerAddress(url: string): Promise<void> {
  await deviceStorage.set(KEY, url);
  serverAddress.setState({ url });
}

/** Names what belongs to a user. Another server can't claim their work by giving the same id. */
export function deviceNameOf(userId: string): string {
  const { url, isTyped } = serverAddress.getState();
  return isTyped ? `${userId}@${hostOf(url).replace(":", "_")}` : userId;
}
