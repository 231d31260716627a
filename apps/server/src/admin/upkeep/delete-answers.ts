import { setTimeout } from "node:timers/promises";
import type { Database } from "../../db/database";

const BATCH_ROWS = 100;
/** Lets everyone else's answers have the lock, and the event loop. */
const PAUSE_MS = 10;

/**
 * Years of a student's answers lie all over a large database, too many for one transaction. Their
 * homework must be gone already, so that no more can arrive.
 */
export async function deleteAnswersOf(db: Database, studentIds: string[]): Promise<void> {
  for (const studentId of studentIds) {
    const some = db.selectFrom("attempts").select("seq").where("studentId", "=", studentId);
    const batch = db.deleteFrom("attempts").where("seq", "in", some.limit(BATCH_ROWS));
    while ((await batch.executeTakeFirst()).numDeletedRows >= BATCH_ROWS)
      await setTimeout(PAUSE_MS);
  }
}
