import type { Slip } from "@english-homework/core/slips";
import { enrol } from "../../classes/roster";
import { setTeacher } from "../../classes/teachers";
import type { Context } from "../../context";
import { chunksOf } from "../../db/chunks";
import type { Database } from "../../db/database";
import { flag } from "../../db/tables";
import { recordChange, recordPersonChange } from "../../events/changes";
import { requireAcademy } from "../academies";
import { Refusal } from "../admin-error";
import { loggedTransaction, type Admin } from "../admin-log";
import { generatePassword } from "../generate-password";
import { inParallel } from "../in-parallel";
import {
  readTable,
  type ImportOptions,
  type Table,
  type TableFile,
} from "../spreadsheets/read-table";
import { withSlowTasks } from "../slow-tasks";
import { planClasses, type ClassPlan } from "./plan-classes";
import { checkLeadingZeros, planPeople, type Person } from "./plan-people";
import { rosterFormat, type RosterRow } from "./roster-format";

type RosterPlan = Awaited<ReturnType<typeof planRoster>>;

interface RosterOptions extends ImportOptions {
  /** Given the new passwords before the commit. If it rejects, nothing is imported. */
  handOver?: (issued: ReturnType<typeof slipFor>[]) => Promise<void>;
}

export async function importRoster(
  context: Context,
  admin: Admin,
  file: TableFile,
  options: RosterOptions = {},
) {
  const { db, now } = context;
  await requireAcademy(db, admin);
  const table = await readTable(file, rosterFormat, options);
  const draft = await planRoster(db, admin.academyId, table);
  if (options.dryRun) return { ...outcomeOf(draft), issued: [] };

  const secrets = await makeSecrets(draft.newcomers);
  const secretOf = ({ loginKey }: Person) => {
    const secret = secrets.get(loginKey);
    if (secret) return secret;
    throw new Refusal(
      "changed_meanwhile",
      "The accounts changed during the import. Nothing was imported; try again.",
    );
  };

  return loggedTransaction(context, admin, async (trx, log) => {
    // Planned again, because hashing takes long enough for someone else to change the accounts.
    await requireAcademy(trx, admin);
    const plan = await planRoster(trx, admin.academyId, table);
    await applyRoster(trx, plan, (person) => secretOf(person).hash, now());
    const issued = plan.newcomers
      .filter((person) => !person.password)
      .map((person) => slipFor(person, secretOf(person).password));
    const outcome = outcomeOf(plan);
    await log("roster_imported", outcome.counts);
    if (issued.length > 0) await options.handOver?.(issued);
    return { ...outcome, issued };
  });
}

function makeSecrets(people: Person[]) {
  return withSlowTasks(people.length, async ({ hashPassword }) => {
    const entries = await inParallel("Hashing passwords", people, async (person) => {
      const password = person.password || generatePassword(person.rows[0].role);
      return [person.loginKey, { password, hash: await hashPassword(password) }] as const;
    });
    return new Map(entries);
  });
}

async function planRoster(db: Database, academyId: string, table: Table<RosterRow>) {
  const { rows, problems } = table;
  const people = await planPeople(db, academyId, rows, problems);
  const zeroNotes = await checkLeadingZeros(db, academyId, people, problems);
  const classes = await planClasses(db, academyId, people, problems);
  problems.refuseIfAny();
  return {
    academyId,
    people,
    classes,
    newcomers: people.filter((person) => !person.account),
    renamed: people.filter(({ account, rows }) => account && account.displayName !== rows[0].name),
    notes: [...table.notes, ...zeroNotes],
  };
}

async function applyRoster(
  trx: Database,
  { academyId, newcomers, renamed, classes }: RosterPlan,
  hashOf: (person: Person) => string,
  now: Date,
): Promise<void> {
  const users = newcomers.map((person) => ({
    id: person.id,
    academyId,
    loginId: person.rows[0].loginId,
    loginKey: person.loginKey,
    displayName: person.rows[0].name,
    role: person.rows[0].role,
    passwordHash: hashOf(person),
    active: flag(person.rows[0].status !== "disabled"),
    createdAt: now.toISOString(),
  }));
  for (const chunk of chunksOf(users)) await trx.insertInto("users").values(chunk).execute();

  for (const { id, rows } of renamed) {
    await trx
      .updateTable("users")
      .set({ displayName: rows[0].name })
      .where("id", "=", id)
      .execute();
    await recordPersonChange(trx, id);
  }
  for (const plan of classes) {
    await (plan.isNew ? addClass(trx, academyId, plan) : updateClass(trx, plan, now));
  }
}

/** A new class has no homework to hand out, so its students can go in together. */
async function addClass(trx: Database, academyId: string, plan: ClassPlan): Promise<void> {
  const { id, name, joinerIds } = plan;
  const teacherId = plan.newTeacher?.id ?? null;
  await trx.insertInto("classes").values({ id, academyId, name, teacherId }).execute();
  for (const chunk of chunksOf(joinerIds.map((studentId) => ({ classId: id, studentId })))) {
    await trx.insertInto("enrolments").values(chunk).execute();
  }
  await recordChange(trx, [teacherId]);
}

async function updateClass(trx: Database, plan: ClassPlan, now: Date): Promise<void> {
  if (plan.newTeacher) await setTeacher(trx, plan.id, plan.newTeacher.id);
  for (const studentId of plan.joinerIds) await enrol(trx, { classId: plan.id, studentId }, now);
}

function slipFor({ rows }: Person, password: string): Slip {
  const classes = new Set(rows.map((row) => row.class).filter(Boolean));
  return { loginId: rows[0].loginId, name: rows[0].name, class: [...classes].join(", "), password };
}

function outcomeOf({ people, newcomers, renamed, classes, notes }: RosterPlan) {
  const keptPasswords = people.filter((person) => person.account && person.password).length;
  const counts = {
    newAccounts: newcomers.length,
    existingAccounts: people.length - newcomers.length,
    newClasses: classes.filter((plan) => plan.isNew).length,
    newEnrolments: classes.flatMap((plan) => plan.joinerIds).length,
  };
  const remarks = [
    ...renamed.map(
      ({ account, rows: [row] }) =>
        `${row.loginId} is renamed from ${account?.displayName} to ${row.name}.`,
    ),
    ...classes.map(({ name, isNew, hasTeacher, newTeacher }) => {
      if (!hasTeacher) return `${name} has no teacher. Give it one with set-teacher.`;
      return newTeacher && !isNew ? `${name}'s teacher is now ${newTeacher.rows[0].name}.` : "";
    }),
    ...newcomers.map(({ rows }) =>
      rows.some((row) => row.class) ? "" : `${rows[0].loginId} is in no class.`,
    ),
    keptPasswords ? "Existing accounts keep their passwords. Change one with reset-password." : "",
  ];
  return { counts, notes: [...notes, ...remarks.filter(Boolean)] };
}
