import type { Database } from "../../db/database";
import { flag, type UsersTable } from "../../db/tables";
import type { Decisions } from "./decisions";
import type { Person } from "./plan-people";

export interface AccountChange {
  before: UsersTable;
  after: UsersTable;
}

/** The names and statuses of existing accounts that the file changes. */
export async function planAccounts(
  db: Database,
  academyId: string,
  people: Person[],
  decisions: Decisions,
): Promise<AccountChange[]> {
  const entries = await db
    .selectFrom("adminLog")
    .select("personId")
    .where((entry) => entry.and({ academyId, action: "person_enabled" }))
    .execute();
  const enabledByDesk = new Set(entries.map(({ personId }) => personId));

  return people.flatMap((person) => {
    const { account: before, englishName, status } = person;
    if (!before) return [];
    const { name, loginId } = person.rows[0];
    const changed: Partial<UsersTable> = {};

    const names = { loginId, name, formerName: before.displayName };
    if (name !== before.displayName && decisions.propose(person, "renamed", names)) {
      changed.displayName = name;
    }
    if (englishName && englishName !== before.englishName) {
      const replacesOne = before.englishName !== null;
      if (decisions.propose(person, "english_name", { name: englishName }, replacesOne)) {
        changed.englishName = englishName;
      }
    }
    const active = status === "active";
    if (status && flag(active) !== before.active) {
      const asks = active || enabledByDesk.has(before.id);
      if (decisions.propose(person, active ? "enabled" : "disabled", {}, asks)) {
        changed.active = flag(active);
      }
    }
    return Object.keys(changed).length > 0 ? [{ before, after: { ...before, ...changed } }] : [];
  });
}
