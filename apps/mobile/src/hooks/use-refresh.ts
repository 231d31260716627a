import { useState } from "react";

/** For a pull, or a press on Refresh or Retry: `refreshing` is true until `task` is through. */
export function useRefresh(task: () => Promise<unknown>) {
  const [refreshing, setRefreshing] = useState(false);

  function refresh() {
    setRefreshing(true);
    void task().then(() => setRefreshing(false));
  }
  return { refreshing, refresh };
}
