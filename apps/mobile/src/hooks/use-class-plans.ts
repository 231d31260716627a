import { useIsFocused } from "@react-navigation/native";
import { useQueries } from "@tanstack/react-query";
import type { PlannedClass } from "@/utils/planning/unit-items";
import { apiQuery } from "./use-fetched";
import { useSession } from "./use-session";

/** These classes with what each has been given, as far as that is known yet. */
export function useClassPlans(classes: { id: string; name: string }[]) {
  const { api, queries } = useSession();
  const options = classes.map(({ id }) =>
    apiQuery(api, "GET /classes/:id/plans", { params: { id } }),
  );
  const results = useQueries({ queries: options, subscribed: useIsFocused() }, queries);

  async function fetchAgain(): Promise<PlannedClass[]> {
    const plans = await Promise.all(options.map((query) => queries.fetchQuery(query)));
    return classes.map(({ name }, index) => ({ name, plans: plans[index] }));
  }
  const planned = classes.map(({ name }, index) => ({ name, plans: results[index]?.data }));
  return { planned, fetchAgain };
}
