import { groupBy, sumOf, type ClassPolicy, type Remark } from "@english-homework/core";
import type { Context } from "../../context";
import type { Database } from "../../db/database";
import type { Table } from "../spreadsheets/read-table";
import { Decisions, whoIs, type Confirmed } from "./decisions";
import { countHomeworkAhead, findClasses, type ClassPlan } from "./find-classes";
import { planAccounts } from "./plan-accounts";
import { planPeople, type Person } from "./plan-people";
import type { RosterRow } from "./roster-format";

export interface RosterChoices {
  classPolicy?: ClassPolicy | undefined;
  confirm?: Confirmed | undefined;
}

export type RosterPlan = Awaited<ReturnType<typeof planRoster>>;

const namesOf = (classes: ClassPlan[]) => classes.map(({ name }) => name).join(", ");

async function loadEnrolments(db: Database, academyId: string, plans: ClassPlan[]) {
  const rows = await db
    .selectFrom("enrolments")
    .innerJoin("classes", "classes.id", "enrolments.classId")
    .select(["classId", "studentId", "leftAt"])
    .where("academyId", "=", academyId)
    .execute();
  const byStudent = groupBy(rows, ({ studentId }) => studentId);
  const byId = new Map(plans.map((plan) => [plan.id, plan]));
  return (studentId: string, when: "current" | "former") =>
    (byStudent.get(studentId) ?? [])
      .filter(({ leftAt }) => (leftAt === null) === (when === "current"))
      .flatMap(({ classId }) => byId.get(classId) ?? []);
}

export async function planRoster(
  context: Context,
  academyId: string,
  table: Table<RosterRow>,
  { classPolicy = "ask", confirm = false }: RosterChoices,
) {
  const { db } = context;
  const { problems } = table;
  const { people, own, notes: zeros } = await planPeople(context, academyId, table.rows, problems);
  const { plans, listedIn } = await findClasses(db, academyId, people, problems);
  problems.refuseIfAny();

  const decisions = new Decisions(confirm);
  const accounts = await planAccounts(db, academyId, people, decisions);
  const classesOf = await loadEnrolments(db, academyId, plans);
  // Choosing to match the file is the confirmation of its classes.
  const asks = classPolicy !== "match";
  const nameById = new Map(own.map(({ id, displayName }) => [id, displayName]));

  const newcomers = people
    .filter(({ account }) => !account)
    .map((person) => ({ ...person, classes: listedIn(person) }))
    .filter((person) => {
      const values = { role: person.rows[0].role, classes: namesOf(person.classes) };
      const code = person.isInDoubt ? "person_returns" : "person_added";
      if (!decisions.propose(person, code, values)) return false;
      if (values.role === "student")
        for (const plan of person.classes) plan.joinerIds.push(person.id);
      return person.status !== "disabled" || decisions.propose(person, "disabled");
    });

  function seatStudent(person: Person): void {
    const [listed, current] = [listedIn(person), classesOf(person.id, "current")];
    const joined = listed.filter((plan) => !current.includes(plan));
    const follows = classPolicy === "match" || (classPolicy === "ask" && joined.length > 0);
    const left = follows ? current.filter((plan) => !listed.includes(plan)) : [];
    if (left.length > 0) {
      const values = { classes: namesOf(joined), formerClasses: namesOf(left) };
      if (!decisions.propose(person, joined.length > 0 ? "moves" : "leaves", values, asks)) return;
      for (const plan of left) plan.leaverIds.push(person.id);
      for (const plan of joined) plan.joinerIds.push(person.id);
      return;
    }
    const former = classesOf(person.id, "former");
    for (const plan of joined) {
      const isBack = former.includes(plan);
      // A class that is new by its name may be the one that they left, renamed since.
      const mayBeBack = isBack || (plan.isNew && current.length === 0 && former.length > 0);
      const values = { classes: plan.name };
      if (decisions.propose(person, isBack ? "rejoins" : "joins", values, mayBeBack && asks)) {
        plan.joinerIds.push(person.id);
      }
    }
  }

  const students = people.filter(({ rows }) => rows[0].role === "student");
  for (const person of students) if (person.account) seatStudent(person);
  // A class that the desk has renamed must not come back, empty, while its students are held.
  const wanted = new Set(students.flatMap(listedIn));
  const isHeld = (plan: ClassPlan) => plan.isNew && wanted.has(plan) && !plan.joinerIds.length;

  for (const person of people.filter(({ rows }) => rows[0].role === "teacher")) {
    for (const plan of listedIn(person)) {
      if (plan.teacherId === person.id || isHeld(plan)) continue;
      const formerName = nameById.get(plan.teacherId ?? "") ?? "";
      const code = plan.teacherId ? "lead_replaced" : "lead_set";
      const values = { className: plan.name, formerName };
      if (decisions.propose(person, code, values, asks && plan.teacherId !== null)) {
        plan.newTeacherId = person.id;
      }
    }
  }

  const inFile = new Set(people.map(({ id }) => id));
  for (const { id, displayName, loginId } of classPolicy === "match" ? own : []) {
    const left = inFile.has(id) ? [] : classesOf(id, "current");
    if (left.length === 0) continue;
    for (const plan of left) plan.leaverIds.push(id);
    const values = { who: whoIs(displayName, loginId), formerClasses: namesOf(left) };
    decisions.changes.push({ code: "leaves", values });
  }

  const classes = plans.filter((plan) => !plan.isNew || plan.joinerIds.length || plan.newTeacherId);
  const added = classes.filter(({ isNew }) => isNew);
  const listed = new Set(people.flatMap(listedIn));
  const report = {
    counts: {
      newAccounts: newcomers.length,
      existingAccounts: people.filter(({ account }) => account).length,
      newClasses: added.length,
      newEnrolments: sumOf(classes, ({ joinerIds }) => joinerIds.length),
    },
    changes: [
      ...added.map(({ name }) => ({ code: "class_added" as const, values: { className: name } })),
      ...decisions.changes,
    ] as typeof decisions.changes,
    notes: [
      ...table.notes,
      ...zeros,
      ...notesOn(
        people,
        newcomers,
        classes.filter((plan) => listed.has(plan)),
      ),
    ],
  };
  const homeworkAhead = await countHomeworkAhead(context, academyId);
  return { academyId, newcomers, accounts, classes, homeworkAhead, report };
}

function notesOn(
  people: Person[],
  newcomers: (Person & { classes: ClassPlan[] })[],
  classes: ClassPlan[],
): Remark[] {
  const untaught = classes.filter((plan) => !plan.teacherId && !plan.newTeacherId);
  const unseated = newcomers.filter((person) => person.classes.length === 0);
  const keepsPasswords = people.some(({ account, password }) => account && password);
  return [
    ...untaught.map(({ name }): Remark => ({ code: "no_teacher", values: { className: name } })),
    ...unseated.map(({ rows: [row] }): Remark => ({
      code: "no_class",
      values: { who: whoIs(row.name, row.loginId) },
    })),
    ...(keepsPasswords ? [{ code: "kept_passwords" as const }] : []),
  ];
}
