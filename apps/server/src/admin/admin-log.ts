import type { LogAction, Particulars } from "@english-homework/core";
import type { Context } from "../context";
import { chunksOf } from "../db/chunks";
import type { Database } from "../db/database";
import { prepared } from "../db/prepared";
import { writeTransaction } from "../db/transactions";
import { changedMeanwhile } from "./admin-error";

/** Who runs an operation. It reaches nothing outside their academy. */
export interface Admin {
  academyId: string;
  /** The console account. A command has none. */
  id: string | null;
  systemUser?: string | null | undefined;
}

/** Whoever has a terminal on the server may act for any academy. */
export function commandLineAdmin(academyId: string): Admin {
  const systemUser = process.env.SUDO_USER ?? process.env.USER ?? process.env.USERNAME;
  return { academyId, id: null, systemUser };
}

/** `personId` says whom the change concerns. Nothing else in an entry may name another person. */
type About = Particulars & { personId?: string };
/** A list makes an entry for each. */
export type Log = (action: LogAction, about?: About | About[]) => Promise<void>;

export function logOf(
  trx: Database,
  { academyId, id: adminId, systemUser }: Admin,
  now: Date,
): Log {
  const entry = { academyId, adminId, systemUser, at: now.toISOString() };
  return async (action, about = {}) => {
    const entries = [about].flat().map(({ personId, ...particulars }) => ({
      ...entry,
      action,
      personId,
      particulars: JSON.stringify(particulars),
    }));
    for (const chunk of chunksOf(entries)) await trx.insertInto("adminLog").values(chunk).execute();
  };
}

const selectAccepted = prepared()((db) =>
  db.selectFrom("imports").select("id").where("state", "=", "accepted"),
);

/** The id of the long import whose steps are being applied, if there is one. */
export async function acceptedImport(db: Database): Promise<string | undefined> {
  return (await selectAccepted(db, {})).rows[0]?.id;
}

/** Makes a change and its entries in the admin log, all or nothing. */
export function loggedTransaction<Result>(
  { db, now }: Pick<Context, "db" | "now">,
  admin: Admin,
  work: (trx: Database, log: Log) => Promise<Result>,
): Promise<Result> {
  return writeTransaction(db, async (trx) => {
    // Requests and commands wait for an import first. This is for one that began just before it.
    if (await acceptedImport(trx)) throw changedMeanwhile();
    return work(trx, logOf(trx, admin, now()));
  });
}
