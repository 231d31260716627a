import { randomUUID } from "node:crypto";
import { groupBy, MIN_PASSWORD_LENGTH, type Group, type Remark } from "@english-homework/core";
import { loginKeyOf } from "../../accounts/login-key";
import type { Context } from "../../context";
import { chunksOf } from "../../db/chunks";
import type { UsersTable } from "../../db/tables";
import { erasedLoginHashOf } from "../erase";
import { nameKey } from "../spreadsheets/cell-text";
import { remarkAt, type Problems } from "../spreadsheets/problems";
import type { RosterRow } from "./roster-format";

/** One person of the file, who has a row for each of their classes. */
export interface Person extends Pick<RosterRow, "englishName" | "password" | "status"> {
  id: string;
  loginKey: string;
  rows: Group<RosterRow>;
  account: UsersTable | undefined;
  /** The ID was an erased person's, or is someone's of another name. */
  isInDoubt: boolean;
}

/** 김민아 and 김민서 are as alike as a name and its typo, so only spacing and case are let pass. */
const isSameName = (a: string, b: string) =>
  nameKey(a).replace(/[ -]/g, "") === nameKey(b).replace(/[ -]/g, "");

export async function planPeople(
  context: Context,
  academyId: string,
  rows: RosterRow[],
  problems: Problems,
) {
  const users = context.db.selectFrom("users").selectAll();
  const rowsByLogin = groupBy(rows, (row) => loginKeyOf(row.loginId));
  const own = await users.where("academyId", "=", academyId).execute();
  const accounts = new Map(own.map((account) => [account.loginKey, account]));
  for (const keys of chunksOf([...rowsByLogin.keys()].filter((key) => !accounts.has(key)))) {
    const elsewhere = await users.where("loginKey", "in", keys).execute();
    for (const account of elsewhere) accounts.set(account.loginKey, account);
  }
  const erased = new Set(own.flatMap(({ erasedLoginHash }) => erasedLoginHash ?? []));
  const wasErased = (key: string) => erased.size > 0 && erased.has(erasedLoginHashOf(context, key));

  const people = [...rowsByLogin].flatMap(([loginKey, rows]): Person[] => {
    const account = accounts.get(loginKey);
    if (account?.erasedAt || rows[0].status === "erased") return [];
    checkRowsAgree(rows, problems);
    if (account) checkHolder(account, academyId, rows[0], problems);
    else checkPassword(rows, problems);
    const person = {
      id: account?.id ?? randomUUID(),
      loginKey,
      rows,
      account,
      englishName: rows.find((row) => row.englishName)?.englishName ?? "",
      password: rows.find((row) => row.password)?.password ?? "",
      status: rows.find((row) => row.status)?.status,
      isInDoubt: account ? !isSameName(account.displayName, rows[0].name) : wasErased(loginKey),
    };
    return [person];
  });
  return { people, own, notes: checkLeadingZeros(own, people, problems) };
}

function checkRowsAgree(rows: Group<RosterRow>, problems: Problems): void {
  for (const column of ["name", "englishName", "role", "password", "status"] as const) {
    const comparable = (row: RosterRow) => (column === "name" ? nameKey(row.name) : row[column]);
    const [first, ...others] = rows.filter((row) => row[column]);
    for (const row of others) {
      if (!first || comparable(row) === comparable(first)) continue;
      problems.add(row, "rows_differ", { loginId: row.loginId, column, otherLine: first.line });
    }
  }
}

function checkHolder(account: UsersTable, academyId: string, row: RosterRow, problems: Problems) {
  const { loginId, role } = row;
  if (account.academyId !== academyId) {
    problems.add(row, "id_elsewhere", { loginId, suggestion: `${academyId}-${loginId}` });
  } else if (account.role !== role) {
    problems.add(row, "role_differs", { loginId, role, holder: account.role });
  }
}

/** Only a new account takes the file's password, so an old file's short ones do no harm. */
function checkPassword(rows: Group<RosterRow>, problems: Problems): void {
  const limit = MIN_PASSWORD_LENGTH[rows[0].role];
  for (const row of rows) {
    if (row.password && [...row.password].length < limit) {
      problems.add(row, "short_password", { limit });
    }
  }
}

/**
 * Excel turns 0042 into 42, which would give a student a second, empty account. With the same name
 * that is refused. With another name it may be meant, so it is only noted.
 */
function checkLeadingZeros(accounts: UsersTable[], people: Person[], problems: Problems) {
  const withoutZeros = (loginKey: string) => loginKey.replace(/^0+(?=\d+$)/, "");
  const inFile = new Set(people.map((person) => person.loginKey));
  const absent = groupBy(
    accounts.filter((account) => !inFile.has(account.loginKey)),
    (account) => withoutZeros(account.loginKey),
  );

  const notes: Remark[] = [];
  for (const { account, loginKey, rows } of people) {
    const [row] = rows;
    for (const twin of account ? [] : (absent.get(withoutZeros(loginKey)) ?? [])) {
      const values = { loginId: row.loginId, name: twin.displayName, otherId: twin.loginId };
      if (isSameName(twin.displayName, row.name)) problems.add(row, "dropped_zeros", values);
      else notes.push(remarkAt(row, "dropped_zeros", values));
    }
  }
  return notes;
}
