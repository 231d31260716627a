import { useApi } from "./use-fetched";

export const useMistakes = () =>
  useApi("GET /me/mistakes", { staleOn: { event: "progress:updated" } });
