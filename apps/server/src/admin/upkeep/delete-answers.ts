import { setTimeout } from "node:timers/promises";
import type { Database } from "../../db/database";
import { writeTransaction } from "../../db/transactions";

const BATCH_ROWS = 100;
/** Lets everyone else's answers have the lock, and the event loop. */
const PAUSE_MS = 10;

/**
 * Years of a student's answers lie all over a large database, too many for one transaction. Their
 * homework must be gone already, so that no more can arrive.
 */
export async function deleteAnswersOf(db: Database, studentIds: string[]): Promise<void> {
  for (const studentId of studentIds) {
    while ((await writeTransaction(db, (trx) => deleteBatch(trx, studentId))) === BATCH_ROWS)
      await setTimeout(PAUSE_MS);
  }
}

async function deleteBatch(trx: Database, studentId: string): Promise<number> {
  const batch = await trx
    .selectFrom("attempts")
    .select(["seq", "assignmentId"])
    .where("studentId", "=", studentId)
    .limit(BATCH_ROWS)
    .execute();
  if (batch.length === 0) return 0;
  const assignmentIds = batch.map(({ assignmentId }) => assignmentId);
  const seqs = batch.map(({ seq }) => seq);
  // A correction may be marking these answers again, and holds their assignments while it does.
  await trx
    .selectFrom("assignments")
    .select("id")
    .where("id", "in", assignmentIds)
    .orderBy("id")
    .forNoKeyUpdate()
    .execute();
  await trx.deleteFrom("attempts").where("seq", "in", seqs).execute();
  return batch.length;
}
