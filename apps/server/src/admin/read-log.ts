import type { LogEntry, PageQuery } from "@english-homework/core";
import type { Database } from "../db/database";
import type { Admin } from "./admin-log";
import { NAME_COLUMNS } from "./find-people";

/** Names are looked up now, so an entry follows a rename and forgets an erased person. */
export async function readLog(
  db: Database,
  { academyId }: Admin,
  { limit, before, personId }: PageQuery & { personId?: string | undefined },
): Promise<LogEntry[]> {
  let query = db
    .selectFrom("adminLog")
    .leftJoin("users as admins", "admins.id", "adminLog.adminId")
    .leftJoin("users", (join) =>
      join.onRef("users.id", "=", "adminLog.personId").on("users.erasedAt", "is", null),
    )
    .select(["seq", "at", "action", "systemUser", "particulars", "admins.displayName as admin"])
    .select(NAME_COLUMNS)
    .where("adminLog.academyId", "=", academyId)
    .orderBy("seq", "desc")
    .limit(limit);
  if (before) query = query.where("seq", "<", Number(before));
  if (personId) query = query.where("personId", "=", personId);

  const rows = await query.execute();
  return rows.map(({ seq, particulars, id, loginId, displayName, englishName, ...entry }) => ({
    ...entry,
    id: String(seq),
    person: id && loginId && displayName ? { id, loginId, displayName, englishName } : null,
    particulars: JSON.parse(particulars),
  }));
}
