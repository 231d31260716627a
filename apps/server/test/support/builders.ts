import { randomUUID } from "node:crypto";
import {
  academyDay,
  type AccountRole,
  type ActivityType,
  type Attempt,
  type NewAssignment,
  type Role,
} from "@english-homework/core";
import { loginKeyOf } from "../../src/accounts/login-key";
import { hashPassword } from "../../src/accounts/passwords";
import { loadProfile, type Actor } from "../../src/accounts/profiles";
import { startSession } from "../../src/accounts/sessions";
import { createAssignment } from "../../src/assignments/create-assignment";
import { enrol } from "../../src/classes/roster";
import { startConsoleSession } from "../../src/console/sign-in";
import type { Context } from "../../src/context";
import { writeTransaction } from "../../src/db/transactions";
import { addUnit, type UnitContent } from "./unit-builder";

export const TEST_PASSWORD = "correct horse";
let sharedHash: Promise<string> | undefined;

const uniqueName = (prefix: string) => `${prefix}-${randomUUID().slice(0, 8)}`;

type HasId = { id: string };
type Names = { loginId?: string; displayName?: string; englishName?: string };
type Builders = ReturnType<typeof builders>;
export type TestUser = Awaited<ReturnType<Builders["student"]>>;
export type School = Awaited<ReturnType<Builders["school"]>>;

/** Quick ways to fill a database, for tests, browser fixtures and benchmarks. */
export function builders(context: Context) {
  const { db, now } = context;

  async function academy({ name = "Maple English", timeZone = "Asia/Seoul" } = {}) {
    const row = { id: uniqueName("academy"), name, timeZone };
    await db
      .insertInto("academies")
      .values({ ...row, active: 1 })
      .execute();
    return row;
  }

  async function account(role: AccountRole, at: HasId, names: Names) {
    const { loginId = uniqueName(role), displayName = loginId, englishName } = names;
    return db
      .insertInto("users")
      .values({
        id: randomUUID(),
        academyId: at.id,
        loginId,
        loginKey: loginKeyOf(loginId),
        displayName,
        englishName,
        role,
        passwordHash: await (sharedHash ??= hashPassword(TEST_PASSWORD)),
        active: 1,
        createdAt: now().toISOString(),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  /** A console account with its password and the token of one open session. */
  async function admin(at: HasId, names: Names = {}) {
    const { id, academyId, loginId, displayName, passwordHash } = await account("admin", at, names);
    const { accessToken } = await startConsoleSession(context, { id, passwordHash });
    return { id, academyId, loginId, displayName, password: TEST_PASSWORD, accessToken };
  }

  /** A profile with its password and the tokens of one open session. */
  async function user(role: Role, at: HasId, names: Names) {
    const profile = await loadProfile(db, (await account(role, at, names)).id);
    const { accessToken, refreshToken } = await startSession(context, profile);
    return { ...profile, password: TEST_PASSWORD, accessToken, refreshToken };
  }
  const student = (at: HasId, names: Names = {}) => user("student", at, names);
  const teacher = (at: HasId, names: Names = {}) => user("teacher", at, names);

  function schoolClass(
    owner: HasId & { academyId: string },
    students: HasId[] = [],
    name = uniqueName("Class"),
  ) {
    const row = { id: randomUUID(), academyId: owner.academyId, name, teacherId: owner.id };
    return writeTransaction(db, async (trx) => {
      await trx.insertInto("classes").values(row).execute();
      for (const { id } of students) await enrol(trx, { classId: row.id, studentId: id }, now());
      return row;
    });
  }

  const unit = (at: HasId, content?: UnitContent) => addUnit(context, at.id, content);

  /** Dictation, due today, unless told otherwise. */
  function assignment(by: Actor, to: HasId, of: HasId, changes: Partial<NewAssignment> = {}) {
    return createAssignment(context, by, {
      classId: to.id,
      unitId: of.id,
      activityTypes: ["dictation"],
      dueDate: academyDay(now(), by.timeZone),
      ...changes,
    });
  }

  /** An attempt made now, ready to send. */
  function attempt(on: HasId, activityType: ActivityType, item: HasId, answer: string): Attempt {
    const createdAt = now().toISOString();
    return {
      id: randomUUID(),
      assignmentId: on.id,
      activityType,
      itemId: item.id,
      answer,
      createdAt,
    };
  }

  /** A new academy with one teacher, one class and one unit. */
  async function school(
    options: { students?: number; timeZone?: string; unit?: UnitContent } = {},
  ) {
    const at = await academy({ timeZone: options.timeZone });
    const owner = await teacher(at);
    const first = await student(at);
    const students = [first];
    while (students.length < (options.students ?? 2)) students.push(await student(at));
    const group = await schoolClass(owner, students);
    const content = await unit(at, options.unit);
    return {
      academy: at,
      teacher: owner,
      student: first,
      students,
      class: group,
      unit: content,
      assign: (changes?: Partial<NewAssignment>) => assignment(owner, group, content, changes),
    };
  }

  return {
    academy,
    admin,
    student,
    teacher,
    class: schoolClass,
    unit,
    assignment,
    attempt,
    school,
  };
}
