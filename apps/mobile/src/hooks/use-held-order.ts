import { useState } from "react";
import { useClassesStore } from "@/stores/classes-store";
import type { StudentSummary } from "@/utils/classes/student-summary";
import { keepPlaces } from "@/utils/classes/student-order";

const idsOf = (summaries: StudentSummary[]) => summaries.map((summary) => summary.student.id);

/**
 * Keeps rows in their places while their figures move. `wanted` is how they would be sorted and
 * filtered now; they take that order when `arrangement` changes, and on `sortAgain`.
 */
export function useHeldOrder(
  wanted: StudentSummary[],
  everyone: StudentSummary[],
  arrangement: string,
) {
  // The cache's order is not worth keeping once the first reply is in.
  const fetched = useClassesStore((state) => state.fetched);
  const key = `${fetched} ${arrangement}`;
  const [held, setHeld] = useState({ key, ids: idsOf(wanted) });

  const rows = held.key === key ? keepPlaces(held.ids, wanted, everyone) : wanted;
  if (held.key !== key || String(idsOf(rows)) !== String(held.ids))
    setHeld({ key, ids: idsOf(rows) });

  return {
    rows,
    outOfOrder: String(idsOf(rows)) !== String(idsOf(wanted)),
    sortAgain: () => setHeld({ key, ids: idsOf(wanted) }),
  };
}
