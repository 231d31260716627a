import { setTimeout } from "node:timers/promises";
import type { Context } from "../../context";
import type { Database } from "../../db/database";
import { acceptedImport, logOf } from "../admin-log";
import { inTurns } from "./in-turns";
import { applyStep } from "./steps";

const LOOK_EVERY_MS = 50;
/** An import that takes no step for this long has lost its process. */
const STALLED_MS = 1000;
/** Storing the longest takes seconds. */
const ABANDONED_MS = 10 * 60_000;

type Data = Pick<Context, "db" | "now">;

function nextStep(db: Database, importId: string) {
  return db.selectFrom("importSteps").where("importId", "=", importId).orderBy("seq").limit(1);
}

/** Applies an accepted import's steps, or removes a dropped one's. Any process may join in. */
export function applyImport({ db, now }: Data, importId: string, onStep?: () => void) {
  return inTurns(db, async (trx) => {
    const found = await trx
      .selectFrom("imports")
      .selectAll()
      .where("id", "=", importId)
      .forUpdate()
      .executeTakeFirst();
    if (!found) return false;
    const next = await nextStep(trx, importId).selectAll().executeTakeFirst();
    if (!next) {
      await trx.deleteFrom("imports").where("id", "=", importId).execute();
      return false;
    }
    if (found.state === "accepted") {
      const log = logOf(trx, { ...found, id: found.adminId }, now());
      await applyStep(trx, log, JSON.parse(next.step), now());
    }
    await trx.deleteFrom("importSteps").where("seq", "=", next.seq).execute();
    onStep?.();
    return true;
  });
}

/** Removes an import, unless it was accepted. */
export async function dropImport(data: Data, importId: string): Promise<void> {
  const dropped = await data.db
    .updateTable("imports")
    .set({ state: "dropped" })
    .where("id", "=", importId)
    .where("state", "!=", "accepted")
    .returning("id")
    .executeTakeFirst();
  if (dropped) await applyImport(data, importId);
}

/** Resolves once no import is half applied, and finishes one whose process has gone. */
export async function untilImported(data: Data): Promise<void> {
  let seen = { seq: -1, at: 0 };
  for (let importId; (importId = await acceptedImport(data.db));) {
    const { seq = 0 } = (await nextStep(data.db, importId).select("seq").executeTakeFirst()) ?? {};
    if (seq !== seen.seq) seen = { seq, at: performance.now() };
    if (performance.now() - seen.at > STALLED_MS) await applyImport(data, importId);
    else await setTimeout(LOOK_EVERY_MS);
  }
}

/** Removes what was stored by imports that ended before they were accepted. */
export async function dropAbandonedImports(data: Data): Promise<void> {
  const before = new Date(data.now().getTime() - ABANDONED_MS).toISOString();
  const old = await data.db.selectFrom("imports").select("id").where("at", "<", before).execute();
  for (const { id } of old) await dropImport(data, id);
}
