import type { InputOf } from "@english-homework/core";
import { usePages } from "../../hooks/use-server";
import { call } from "../../services/api";

export type PeopleFilters = NonNullable<InputOf<"GET /admin/api/people">["query"]>;

export function usePeople(filters: PeopleFilters) {
  return usePages(
    ["people", filters],
    (before) => call("GET /admin/api/people", { query: { ...filters, before } }),
    ({ people }) => people,
  );
}
