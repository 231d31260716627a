import { useEffect, type ComponentType } from "react";
import { create } from "zustand";
import { PendingState } from "@/components/shared/pending-state";
import { Screen } from "@/components/ui/screen";
import { onReconnect } from "@/services/connectivity";
import { stopAll } from "@/utils/stop-all";

/** Lets the first screen paint first. */
const PRELOAD_MS = 300;

/** Screens that the web build keeps out of its first script. A failed download can be retried. */
export function lazyScreens<Screens extends Record<string, ComponentType<never>>>(
  download: () => Promise<Screens>,
) {
  const useDownload = create<{ screens?: Screens; error?: unknown }>(() => ({}));
  const standIns: Partial<Record<keyof Screens, unknown>> = {};

  function load() {
    if (useDownload.getState().screens) return;
    useDownload.setState({ error: undefined });
    download().then(
      (screens) => useDownload.setState({ screens }),
      (error: unknown) => useDownload.setState({ error }),
    );
  }

  function standInFor(name: keyof Screens) {
    return function LazyScreen(props: object) {
      const { screens, error } = useDownload();
      useEffect(() => load(), []);
      const Loaded = screens?.[name] as ComponentType<object> | undefined;
      if (Loaded) return <Loaded {...props} />;
      return (
        <Screen>
          <PendingState error={error} refresh={load} refreshing={false} />
        </Screen>
      );
    };
  }

  return {
    screen: <Name extends keyof Screens>(name: Name) =>
      (standIns[name] ??= standInFor(name)) as Screens[Name],
    /** Fetches them before they are needed, so that they open at once and offline. */
    preload() {
      const timer = setTimeout(load, PRELOAD_MS);
      return stopAll(onReconnect(load), () => clearTimeout(timer));
    },
  };
}
