// On SQLite every answer waits for any other write, so a long import can't be one transaction.
// Its steps are first stored, where nobody sees them. One small write accepts them all, and from
// then on the import will finish, whatever becomes of this process. They are then applied in short
// turns, while staff wait (`untilImported`). A student sees only what one step changes for them.
import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";
import type { Context } from "../../context";
import { isPostgres, type Database } from "../../db/database";
import { requireAcademy } from "../academies";
import { AdminError, changedMeanwhile, Refusal } from "../admin-error";
import { loggedTransaction, type Admin } from "../admin-log";
import { applyImport, dropImport, untilImported } from "./finish-imports";
import { inTurns } from "./in-turns";
import { applyStep, type Step } from "./steps";

/** So few fit in one transaction. */
const SHORT_STEPS = 6;
/** For the requests that began before an import was accepted, and so did not wait for it. */
const UNDER_WAY_MS = 100;
/** A plan is made outside any transaction, so someone else's change can outdate it. */
const TRIES = 4;

export interface Import<Plan> {
  /** Changes with anything that a plan rests on. */
  versionOf(db: Database): Promise<string>;
  plan(): Promise<Plan>;
  stepsOf(plan: Plan): Step[];
  /** The last thing before the import is accepted. If it rejects, nothing is imported. */
  beforeAccepting?(plan: Plan): Promise<void>;
  onProgress?: ((share: number) => void) | undefined;
}

/** Plans an import and writes it, all or nothing. Returns the plan that was written. */
export async function writeImport<Plan>(context: Context, admin: Admin, work: Import<Plan>) {
  for (let tries = 1; ; tries++) {
    await untilImported(context);
    const version = await work.versionOf(context.db);
    const plan = await work.plan();
    const accept = async (write: Parameters<typeof loggedTransaction<void>>[2]) => {
      const requireUnchanged = async (db: Database) => {
        await requireAcademy(db, admin);
        if ((await work.versionOf(db)) !== version) throw changedMeanwhile();
      };
      await requireUnchanged(context.db);
      await work.beforeAccepting?.(plan);
      await loggedTransaction(context, admin, async (trx, log) => {
        await requireUnchanged(trx);
        await write(trx, log);
      });
    };

    const steps = work.stepsOf(plan);
    try {
      if (isPostgres(context.db) || steps.length <= SHORT_STEPS) {
        await accept(async (trx, log) => {
          for (const [index, step] of steps.entries()) {
            await applyStep(trx, log, step, context.now());
            work.onProgress?.((index + 1) / steps.length);
          }
        });
      } else await writeInTurns(context, admin, steps, accept, work.onProgress);
      return plan;
    } catch (error) {
      const isOutdated = error instanceof Refusal && error.code === "changed_meanwhile";
      if (!isOutdated || tries === TRIES) throw error;
    }
  }
}

async function writeInTurns(
  context: Context,
  admin: Admin,
  steps: Step[],
  accept: (write: (trx: Database) => Promise<void>) => Promise<void>,
  onProgress?: (share: number) => void,
): Promise<void> {
  const { db } = context;
  const { academyId, id: adminId, systemUser } = admin;
  const importId = randomUUID();
  let done = 0;
  const count = () => onProgress?.(++done / (2 * steps.length));
  async function setState(trx: Database, state: "storing" | "accepted") {
    await trx
      .updateTable("imports")
      .set({ state })
      .where((row) => row.and({ id: importId, state: "storing" }))
      .returning("id")
      .executeTakeFirstOrThrow(changedMeanwhile);
  }

  const at = context.now().toISOString();
  const row = { id: importId, academyId, adminId, systemUser, at, state: "storing" as const };
  await db.insertInto("imports").values(row).execute();
  try {
    const waiting = steps.toReversed();
    await inTurns(db, async (trx) => {
      await setState(trx, "storing");
      const step = JSON.stringify(waiting.pop());
      await trx.insertInto("importSteps").values({ importId, step }).execute();
      count();
      return waiting.length > 0;
    });
    await accept((trx) => setState(trx, "accepted"));
  } catch (error) {
    // What can't be removed now, as on a full disk, is removed by the server later.
    await dropImport(context, importId).catch(() => undefined);
    throw error;
  }
  await setTimeout(UNDER_WAY_MS);
  await applyImport(context, importId, count).catch((cause: Error) => {
    const message = `${cause.message}. The import is stored, and finishes as soon as it can.`;
    throw new AdminError(message, { cause });
  });
}
