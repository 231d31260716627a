import type { Gradebook } from "@english-homework/core";
import type { QueryKey } from "@tanstack/react-query";
import { throttle } from "throttle-debounce";
import type { UserSession } from "@/services/session/user-session";

/** The first answer shows at once. Those that follow it closely share one fetch this often. */
const UPDATE_MS = 1000;

/**
 * Keeps a cached gradebook current by fetching again only the rows of those who answer, since a
 * whole term's is too much to fetch every second. Returns what stops it.
 */
export function followAnswers(
  { live, queries }: Pick<UserSession, "live" | "queries">,
  queryKey: QueryKey,
  fetchRows: (studentIds: string[]) => Promise<Gradebook>,
) {
  const outdated = new Set<string>();
  const cached = () => queries.getQueryState<Gradebook>(queryKey);
  let fetching = false;

  async function replaceRows(studentIds: string[]) {
    const before = cached()?.dataUpdateCount;
    const rows = new Map((await fetchRows(studentIds)).students.map((row) => [row.id, row]));
    const { data, fetchStatus, dataUpdateCount } = cached() ?? {};
    if (fetchStatus === "fetching" || dataUpdateCount !== before) {
      // The whole gradebook was fetched too, and nothing says which reply is the newer.
      studentIds.forEach((id) => outdated.add(id));
    } else if (data) {
      const students = data.students.map((row) => rows.get(row.id) ?? row);
      queries.setQueryData(queryKey, { ...data, students });
    }
  }

  const update = throttle(UPDATE_MS, () => {
    if (fetching || outdated.size === 0) return;
    const studentIds = [...outdated];
    outdated.clear();
    fetching = true;
    // The whole query knows how to show a failure, and to try again.
    void replaceRows(studentIds)
      .catch(() => queries.invalidateQueries({ queryKey }))
      .finally(() => {
        fetching = false;
        update();
      });
  });

  const stopListening = live.on("progress:updated", ({ studentId, assignmentId }) => {
    if (cached()?.data?.assignments.every(({ id }) => id !== assignmentId)) return;
    outdated.add(studentId);
    update();
  });
  return () => {
    stopListening();
    update.cancel();
  };
}
