import { randomUUID } from "node:crypto";
import { academyDay, groupBy } from "@english-homework/core";
import type { Context } from "../../context";
import type { Database } from "../../db/database";
import { nameKey } from "../spreadsheets/cell-text";
import type { Problems } from "../spreadsheets/problems";
import type { Person } from "./plan-people";
import type { RosterRow } from "./roster-format";

export interface ClassPlan {
  id: string;
  name: string;
  isNew: boolean;
  /** The lead teacher before the import. */
  teacherId: string | null;
  newTeacherId?: string;
  joinerIds: string[];
  leaverIds: string[];
}

/** One class's name. A comma in parentheses, as in `Maple (Mon, Wed)`, is part of it. */
const CLASS_NAME = /(?:[(（][^()（）]*[)）]|[^,，、;])+/g;

/** The academy's classes and the file's new ones, and which of them each person is listed in. */
export async function findClasses(
  db: Database,
  academyId: string,
  people: Person[],
  problems: Problems,
) {
  const stored = await db
    .selectFrom("classes")
    .selectAll()
    .where("academyId", "=", academyId)
    .execute();
  const plans = stored.map((row): ClassPlan => ({
    ...row,
    isNew: false,
    joinerIds: [],
    leaverIds: [],
  }));
  const byName = new Map(plans.toReversed().map((plan) => [nameKey(plan.name), plan]));
  const archived = new Set(stored.flatMap(({ id, archivedAt }) => (archivedAt ? id : [])));

  function classNamed(name: string): ClassPlan {
    const known = byName.get(nameKey(name));
    if (known) return known;
    const plan = {
      id: randomUUID(),
      name,
      isNew: true,
      teacherId: null,
      joinerIds: [],
      leaverIds: [],
    };
    byName.set(nameKey(name), plan);
    plans.push(plan);
    return plan;
  }

  function classesIn({ class: cell }: RosterRow): ClassPlan[] {
    const names = byName.has(nameKey(cell)) ? [cell] : (cell.match(CLASS_NAME) ?? []);
    return names.flatMap((name) => (name.trim() ? classNamed(name.trim()) : []));
  }

  const seats = people
    .flatMap((person) => person.rows.map((row) => ({ person, row })))
    .sort((a, b) => a.row.line - b.row.line)
    .flatMap((seat) => classesIn(seat.row).map((plan) => ({ ...seat, plan })));

  for (const [{ id, name: className }, members] of groupBy(seats, ({ plan }) => plan)) {
    if (archived.has(id)) problems.add(members[0].row, "class_archived", { className });
    const [teacher, ...others] = members.filter(({ row }) => row.role === "teacher");
    for (const { person, row } of others) {
      if (!teacher || person === teacher.person) continue;
      problems.add(row, "two_teachers", { className, otherLine: teacher.row.line });
    }
  }
  const seatsOf = groupBy(seats, ({ person }) => person);
  const listedIn = (person: Person) => [...new Set(seatsOf.get(person)?.map(({ plan }) => plan))];
  return { plans, listedIn };
}

/** About how many assignments a joiner of each class is handed, by the class's id. */
export async function countHomeworkAhead({ db, now }: Context, academyId: string) {
  const rows = await db
    .selectFrom("classes")
    .innerJoin("assignments", "assignments.classId", "classes.id")
    .select(({ fn }) => ["classes.id", fn.countAll<number>().as("count")])
    .where("academyId", "=", academyId)
    .where("dueDate", ">=", academyDay(now(), "UTC"))
    .groupBy("classes.id")
    .execute();
  return new Map(rows.map(({ id, count }) => [id, count]));
}
