import type { ReactNode } from "react";
import type { Fetched } from "@/hooks/use-fetched";
import { FailureBanner } from "./failure-state";
import { PendingState } from "./pending-state";

interface FetchedViewProps<T> {
  fetched: Pick<Fetched<T>, "data" | "error" | "refresh" | "refreshing">;
  children: (data: T) => ReactNode;
}

/** Shows fetched data, or the spinner, failure or No access that stands in for it. */
export function FetchedView<T>({ fetched, children }: FetchedViewProps<T>) {
  const { data, error, refresh } = fetched;
  if (data === undefined) return <PendingState {...fetched} />;
  return (
    <>
      {error && <FailureBanner error={error} onRetry={refresh} />}
      {children(data)}
    </>
  );
}
