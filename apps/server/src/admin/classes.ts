import { randomUUID } from "node:crypto";
import { enrol, unenrol } from "../classes/roster";
import type { Context } from "../context";
import type { Database } from "../db/database";
import { recordClassChange } from "../events/changes";
import { requireAcademy } from "./academies";
import { Refusal } from "./admin-error";
import { loggedTransaction, type Admin } from "./admin-log";
import { checkedName } from "./names";
import { nameKey } from "./spreadsheets/cell-text";

export function selectClasses(db: Database, { academyId }: Admin) {
  return db.selectFrom("classes").selectAll().where("academyId", "=", academyId).orderBy("name");
}

/** Call it first in a transaction: it locks the academy, so that two moves never wait for each other. */
export async function requireClass(trx: Database, admin: Admin, id: string) {
  await requireAcademy(trx, admin);
  return selectClasses(trx, admin)
    .where("id", "=", id)
    .executeTakeFirstOrThrow(() => new Refusal("no_such_class", "There is no such class."));
}

const archived = (name: string) =>
  new Refusal("class_archived", `${name} is archived. Restore or rename it in the console.`, {
    name,
  });

export async function requireOpenClass(trx: Database, admin: Admin, id: string) {
  const found = await requireClass(trx, admin, id);
  if (found.archivedAt) throw archived(found.name);
  return found;
}

async function unusedName(trx: Database, admin: Admin, typed: string, ownId?: string) {
  const wanted = checkedName(typed);
  const other = (await selectClasses(trx, admin).execute()).find(
    ({ id, name }) => id !== ownId && nameKey(name) === nameKey(wanted),
  );
  if (!other) return wanted;
  const { name, archivedAt } = other;
  if (archivedAt) throw archived(name);
  throw new Refusal("class_exists", `There is already a class ${name}.`, { name });
}

/** Returns its id. */
export function addClass(context: Context, admin: Admin, typedName: string) {
  return loggedTransaction(context, admin, async (trx, log) => {
    const { id: academyId } = await requireAcademy(trx, admin);
    const added = { id: randomUUID(), academyId, name: await unusedName(trx, admin, typedName) };
    await trx.insertInto("classes").values(added).execute();
    await log("class_added", { className: added.name });
    return added.id;
  });
}

export function renameClass(context: Context, admin: Admin, classId: string, typedName: string) {
  return loggedTransaction(context, admin, async (trx, log) => {
    const { name: formerName } = await requireClass(trx, admin, classId);
    const name = await unusedName(trx, admin, typedName, classId);
    if (name === formerName) return;
    await trx.updateTable("classes").set({ name }).where("id", "=", classId).execute();
    await recordClassChange(trx, classId);
    await log("class_renamed", { className: name, formerName });
  });
}

/** Archiving takes a class from its teachers and students. Restoring gives it back to them. */
export function setClassArchived(context: Context, admin: Admin, classId: string, wanted: boolean) {
  return loggedTransaction(context, admin, async (trx, log) => {
    const { name, archivedAt } = await requireClass(trx, admin, classId);
    if (wanted === (archivedAt !== null)) return;
    const now = context.now();
    await trx
      .updateTable("classes")
      .set({ archivedAt: wanted ? now.toISOString() : null })
      .where("id", "=", classId)
      .execute();
    // Those who left at the moment of archiving are the ones to bring back.
    const students = await trx
      .selectFrom("enrolments")
      .select(["classId", "studentId"])
      .where((enrolment) => enrolment.and({ classId, leftAt: archivedAt }))
      .execute();
    for (const student of students) await (wanted ? unenrol : enrol)(trx, student, now);
    await recordClassChange(trx, classId);
    await log(wanted ? "class_archived" : "class_restored", { className: name });
  });
}
