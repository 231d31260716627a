import { fullName } from "@english-homework/core";
import { lockClass } from "../../accounts/class-access";
import { revokeSessions } from "../../accounts/sessions";
import { seat, unseat } from "../../classes/roster";
import { setTeacher } from "../../classes/teachers";
import { chunksOf } from "../../db/chunks";
import type { Database } from "../../db/database";
import { flag } from "../../db/tables";
import { recordChange, teacherIdsOf } from "../../events/changes";
import type { Log } from "../admin-log";
import type { Person } from "./plan-people";
import type { RosterPlan } from "./plan-roster";

// On SQLite every answer waits for this, so it writes by the class and the chunk, not by the person.

export async function applyRoster(
  trx: Database,
  log: Log,
  plan: RosterPlan,
  hashOf: (person: Person) => string,
  now: Date,
): Promise<void> {
  const users = plan.newcomers.map((person) => ({
    id: person.id,
    academyId: plan.academyId,
    loginId: person.rows[0].loginId,
    loginKey: person.loginKey,
    displayName: person.rows[0].name,
    englishName: person.englishName || null,
    role: person.rows[0].role,
    passwordHash: hashOf(person),
    active: flag(person.status !== "disabled"),
    createdAt: now.toISOString(),
  }));
  for (const chunk of chunksOf(users)) await trx.insertInto("users").values(chunk).execute();
  await changeAccounts(trx, log, plan);
  await addClasses(trx, plan);
  await changeClasses(trx, log, plan, now);
}

async function changeClasses(
  trx: Database,
  log: Log,
  { classes }: RosterPlan,
  now: Date,
): Promise<void> {
  const changed = classes.filter(
    (plan) => !plan.isNew && (plan.newTeacherId || plan.joinerIds.length || plan.leaverIds.length),
  );
  for (const { id: classId, name: className, newTeacherId, leaverIds, joinerIds } of changed) {
    const { timeZone } = await lockClass(trx, classId);
    if (newTeacherId) {
      await setTeacher(trx, classId, newTeacherId);
      await log("lead_teacher_set", { personId: newTeacherId, className });
    }
    await log(
      "student_removed",
      leaverIds.map((personId) => ({ personId, className })),
    );
    for (const studentIds of chunksOf(leaverIds)) await unseat(trx, { classId, studentIds }, now);
    for (const studentIds of chunksOf(joinerIds)) {
      await seat(trx, { classId, studentIds }, { now, timeZone });
    }
  }
  const classIds = changed.map(({ id }) => id);
  const studentIds = new Set(changed.flatMap((plan) => [...plan.leaverIds, ...plan.joinerIds]));
  await recordChange(trx, [...studentIds, ...(await teacherIdsOf(trx, classIds))]);
}

async function changeAccounts(trx: Database, log: Log, { accounts, classes }: RosterPlan) {
  if (accounts.length === 0) return;
  for (const chunk of chunksOf(accounts.map(({ after }) => after))) {
    await trx
      .insertInto("users")
      .values(chunk)
      .onConflict((conflict) =>
        conflict
          .column("id")
          .doUpdateSet(({ ref }) => ({
            displayName: ref("excluded.displayName"),
            englishName: ref("excluded.englishName"),
            active: ref("excluded.active"),
          }))
          .where("users.erasedAt", "is", null),
      )
      .execute();
  }
  for (const { before, after } of accounts) {
    const personId = before.id;
    if (after.displayName !== before.displayName) {
      await log("person_renamed", { personId, formerName: fullName(before) });
    }
    if (after.active === before.active) continue;
    if (after.active) await revokeSessions(trx, personId);
    await log(after.active ? "person_enabled" : "person_disabled", { personId });
  }
  const classIds = classes.map(({ id }) => id);
  const ids = accounts.map(({ before }) => before.id);
  await recordChange(trx, [...ids, ...(await teacherIdsOf(trx, classIds))]);
}

/** A new class has no homework to hand out, so all can go in together. */
async function addClasses(trx: Database, { academyId, classes }: RosterPlan): Promise<void> {
  const added = classes.filter(({ isNew }) => isNew);
  const rows = added.map(({ id, name, newTeacherId = null }) => ({
    id,
    academyId,
    name,
    teacherId: newTeacherId,
  }));
  const seats = added.flatMap(({ id, joinerIds }) =>
    joinerIds.map((studentId) => ({ classId: id, studentId })),
  );
  for (const chunk of chunksOf(rows)) await trx.insertInto("classes").values(chunk).execute();
  for (const chunk of chunksOf(seats)) await trx.insertInto("enrolments").values(chunk).execute();
  const teacherIds = rows.map(({ teacherId }) => teacherId);
  await recordChange(trx, teacherIds);
}
