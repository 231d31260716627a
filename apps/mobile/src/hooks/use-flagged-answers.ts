import { useApi } from "./use-fetched";

/** The commonest are judged first, and others then take their place. */
const AT_A_TIME = 30;

export function useFlaggedAnswers() {
  return useApi("GET /flagged-answers", {
    query: { limit: AT_A_TIME },
    staleOn: { activityType: "composition" },
  });
}
