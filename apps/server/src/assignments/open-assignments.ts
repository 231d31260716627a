import { groupBy, type Day } from "@english-homework/core";
import type { Database } from "../db/database";
import type { ItemsTable } from "../db/tables";
import { itemIdsOf } from "./rows";

/** How many assignments that are still on some student's Today hold any of these items. */
export async function countOpenAssignmentsOf(db: Database, items: ItemsTable[], today: Day) {
  let count = 0;
  for (const [unitId, inUnit] of groupBy(items, (item) => item.unitId)) {
    const open = await db
      .selectFrom("assignments")
      .selectAll()
      .where("unitId", "=", unitId)
      .where(({ exists, selectFrom }) =>
        exists(
          selectFrom("homework")
            .select("studentId")
            .whereRef("homework.assignmentId", "=", "assignments.id")
            .where("shownUntil", ">=", today),
        ),
      )
      .execute();
    const ids = new Set(inUnit.map(({ id }) => id));
    const holdsAny = (itemIds: string[]) => itemIds.some((id) => ids.has(id));
    count += open.filter((row) => Object.values(itemIdsOf(row)).some(holdsAny)).length;
  }
  return count;
}
