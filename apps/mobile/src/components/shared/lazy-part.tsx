import { useId, type ReactNode } from "react";
import { useFetched } from "@/hooks/use-fetched";
import { FetchedView } from "./fetched-view";

interface LazyPartProps<Module> {
  load: () => Promise<Module>;
  children: (module: Module) => ReactNode;
}

/** Code kept out of the first load. Unlike with `React.lazy`, a failed download can be retried. */
export function LazyPart<Module>({ load, children }: LazyPartProps<Module>) {
  return <FetchedView fetched={useFetched(["code", useId()], load)}>{children}</FetchedView>;
}
