import { randomUUID } from "node:crypto";
import { groupBy, type Group } from "@english-homework/core";
import { loginKeyOf } from "../../accounts/login-key";
import { chunksOf } from "../../db/chunks";
import type { Database } from "../../db/database";
import type { UsersTable } from "../../db/tables";
import { nameKey } from "../spreadsheets/cell-text";
import type { Problems } from "../spreadsheets/problems";
import type { RosterRow } from "./roster-format";

/** One person of the file, who has a row for each of their classes. */
export interface Person {
  id: string;
  loginKey: string;
  rows: Group<RosterRow>;
  /** Empty when the file gives none. */
  password: string;
  account: UsersTable | undefined;
}

export async function planPeople(
  db: Database,
  academyId: string,
  rows: RosterRow[],
  problems: Problems,
): Promise<Person[]> {
  const rowsByLogin = groupBy(rows, (row) => loginKeyOf(row.loginId));
  const accounts = new Map<string, UsersTable>();
  for (const keys of chunksOf([...rowsByLogin.keys()])) {
    const found = await db.selectFrom("users").selectAll().where("loginKey", "in", keys).execute();
    for (const account of found) accounts.set(account.loginKey, account);
  }

  return [...rowsByLogin].flatMap(([loginKey, rows]) => {
    const account = accounts.get(loginKey);
    if (account?.erasedAt || rows[0].status === "erased") return [];
    checkRowsAgree(rows, problems);
    const clash = account && clashWith(account, academyId, rows[0]);
    if (clash) problems.add(rows[0].line, clash);
    const password = rows.find((row) => row.password)?.password ?? "";
    return { id: account?.id ?? randomUUID(), loginKey, rows, password, account };
  });
}

function checkRowsAgree(rows: Group<RosterRow>, problems: Problems): void {
  for (const column of ["name", "role", "password"] as const) {
    const comparable = column === "name" ? nameKey : String;
    const [first, ...others] = rows.filter((row) => row[column]);
    for (const row of others) {
      if (!first || comparable(row[column]) === comparable(first[column])) continue;
      problems.add(row.line, `the ID ${row.loginId} has another ${column} on line ${first.line}`);
    }
  }
}

function clashWith(account: UsersTable, academyId: string, { loginId, role }: RosterRow) {
  if (account.academyId !== academyId) {
    return `the ID ${loginId} belongs to another academy. Add a prefix, as in ${academyId}-${loginId}`;
  }
  if (account.role === role) return undefined;
  return `${loginId} is a ${account.role}'s ID, and a role can't change. Give the ${role} a new ID`;
}

/**
 * Excel turns 0042 into 42, which would give a student a second, empty account. With the same name
 * that is refused. With another name it may be meant, so it is only noted.
 */
export async function checkLeadingZeros(
  db: Database,
  academyId: string,
  people: Person[],
  problems: Problems,
): Promise<string[]> {
  const withoutZeros = (loginKey: string) => loginKey.replace(/^0+(?=\d+$)/, "");
  const inFile = new Set(people.map((person) => person.loginKey));
  const accounts = await db
    .selectFrom("users")
    .select(["loginId", "loginKey", "displayName"])
    .where("academyId", "=", academyId)
    .execute();
  const absent = groupBy(
    accounts.filter((account) => !inFile.has(account.loginKey)),
    (account) => withoutZeros(account.loginKey),
  );

  const notes: string[] = [];
  for (const { account, loginKey, rows } of people) {
    const { line, loginId, name } = rows[0];
    for (const twin of account ? [] : (absent.get(withoutZeros(loginKey)) ?? [])) {
      const cause =
        `the ID ${loginId} is new, but ${twin.displayName} has the ID ${twin.loginId}. ` +
        "Excel drops leading zeros unless the column is formatted as Text";
      if (nameKey(twin.displayName) === nameKey(name)) problems.add(line, cause);
      else notes.push(problems.describe(line, cause));
    }
  }
  return notes;
}
