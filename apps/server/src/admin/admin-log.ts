import type { LogAction, Particulars } from "@english-homework/core";
import type { Context } from "../context";
import { chunksOf } from "../db/chunks";
import type { Database } from "../db/database";
import { writeTransaction } from "../db/transactions";

/** Who runs an operation. It reaches nothing outside their academy. */
export interface Admin {
  academyId: string;
  /** The console account. A command has none. */
  id: string | null;
  systemUser?: string | undefined;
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

/** Makes a change and its entries in the admin log, all or nothing. */
export function loggedTransaction<Result>(
  { db, now }: Pick<Context, "db" | "now">,
  { academyId, id: adminId, systemUser }: Admin,
  work: (trx: Database, log: Log) => Promise<Result>,
): Promise<Result> {
  const entry = { academyId, adminId, systemUser, at: now().toISOString() };
  return writeTransaction(db, (trx) =>
    work(trx, async (action, about = {}) => {
      const entries = [about].flat().map(({ personId, ...particulars }) => ({
        ...entry,
        action,
        personId,
        particulars: JSON.stringify(particulars),
      }));
      for (const chunk of chunksOf(entries))
        await trx.insertInto("adminLog").values(chunk).execute();
    }),
  );
}
