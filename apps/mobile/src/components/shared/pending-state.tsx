import { FailureState } from "./failure-state";
import { LoadingState } from "./loading-state";

interface PendingStateProps {
  error: unknown;
  refresh: () => void;
  refreshing: boolean;
}

/** Stands in for data that has not come: a spinner, or why the fetch failed. */
export function PendingState({ error, refresh, refreshing }: PendingStateProps) {
  if (!error) return <LoadingState />;
  return <FailureState error={error} onRetry={refresh} retrying={refreshing} />;
}
