import { groupBy } from "@english-homework/core";
import type { Insertable } from "kysely";
import { lockClass } from "../../accounts/class-access";
import { revokeSessions } from "../../accounts/sessions";
import { seat, unseat } from "../../classes/roster";
import { setTeacher } from "../../classes/teachers";
import type { Database } from "../../db/database";
import type { ClassesTable, UsersTable } from "../../db/tables";
import { recordChange, teacherIdsOf } from "../../events/changes";
import type { Log } from "../admin-log";

export type NamedClass = Pick<ClassesTable, "id" | "name">;

export interface PersonChange {
  id: string;
  isNew: boolean;
  newUser?: Omit<Insertable<UsersTable>, "id" | "createdAt">;
  account?: {
    values: Pick<UsersTable, "displayName" | "englishName" | "active">;
    /** Set if the name changes. */
    formerName: string | undefined;
    wasActive: UsersTable["active"];
  };
  joins: NamedClass[];
  leaves: NamedClass[];
}

export type RosterStep =
  | { people: PersonChange[] }
  | { newClasses: Insertable<ClassesTable>[] }
  | { leads: (NamedClass & { teacherId: string })[] }
  | { tellClassIds: string[] };

export async function applyRosterStep(trx: Database, log: Log, step: RosterStep, now: Date) {
  if ("people" in step) {
    await changeAccounts(trx, step.people, now);
    await changeSeats(trx, step.people, now);
    const known = step.people.filter(({ isNew }) => !isNew);
    await logChanges(log, known);
    const ids = known.map(({ id }) => id);
    await recordChange(trx, ids);
  } else if ("newClasses" in step) {
    await trx.insertInto("classes").values(step.newClasses).execute();
  } else if ("leads" in step) {
    for (const { id, teacherId } of step.leads) await setTeacher(trx, id, teacherId);
    const entries = step.leads.map((lead) => ({ personId: lead.teacherId, className: lead.name }));
    await log("lead_teacher_set", entries);
  } else await recordChange(trx, await teacherIdsOf(trx, step.tellClassIds));
}

async function changeAccounts(trx: Database, people: PersonChange[], now: Date): Promise<void> {
  const createdAt = now.toISOString();
  const added = people.flatMap(({ id, newUser }) => (newUser ? { ...newUser, id, createdAt } : []));
  if (added.length > 0) await trx.insertInto("users").values(added).execute();
  for (const { id, account } of people) {
    if (!account) continue;
    await trx.updateTable("users").set(account.values).where("id", "=", id).execute();
    if (account.values.active > account.wasActive) await revokeSessions(trx, id);
  }
}

async function changeSeats(trx: Database, people: PersonChange[], now: Date): Promise<void> {
  for (const way of ["leaves", "joins"] as const) {
    const seats = people.flatMap((person) => person[way].map(({ id }) => ({ id, person })));
    for (const [classId, inClass] of groupBy(seats, ({ id }) => id)) {
      const { timeZone } = await lockClass(trx, classId);
      const group = { classId, studentIds: inClass.map(({ person }) => person.id) };
      await (way === "leaves" ? unseat(trx, group, now) : seat(trx, group, { now, timeZone }));
    }
  }
}

type Entry = [action: Parameters<Log>[0], about: Record<string, string>];

function entriesOf({ account, joins, leaves }: PersonChange): Entry[] {
  const entries: Entry[] = [];
  if (account?.formerName) entries.push(["person_renamed", { formerName: account.formerName }]);
  if (account && account.values.active !== account.wasActive) {
    entries.push([account.wasActive ? "person_disabled" : "person_enabled", {}]);
  }
  const [[from, ...left], [to, ...joined]] = [leaves, joins];
  if (from && to && left.length + joined.length === 0) {
    return [...entries, ["student_moved", { formerName: from.name, className: to.name }]];
  }
  for (const { name } of leaves) entries.push(["student_removed", { className: name }]);
  for (const { name } of joins) entries.push(["student_enrolled", { className: name }]);
  return entries;
}

async function logChanges(log: Log, people: PersonChange[]): Promise<void> {
  const entries = people.flatMap((person) =>
    entriesOf(person).map(([action, about]) => ({ action, about, personId: person.id })),
  );
  for (const [action, alike] of groupBy(entries, ({ action }) => action)) {
    await log(
      action,
      alike.map(({ about, personId }) => ({ ...about, personId })),
    );
  }
}
