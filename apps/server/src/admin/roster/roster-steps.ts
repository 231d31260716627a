import { compareText, fullName, groupBy, sumOf } from "@english-homework/core";
import { chunksOf } from "../../db/chunks";
import { flag } from "../../db/tables";
import { pack, STEP_ROWS } from "../steps/pack";
import type { NamedClass, PersonChange, RosterStep } from "./apply-roster";
import type { Person } from "./plan-people";
import type { RosterPlan } from "./plan-roster";

/** What each costs, in rows written. A class is locked and read before anyone joins or leaves it. */
const ROWS = { account: 3, ownStatements: 10, seat: 2, class: 20 };
/** Far more classes than any child has. */
const MOST_SEATS = 8;

const idsOf = (classes: NamedClass[]) => classes.map(({ id }) => id).join();

/** Teachers come before their classes, and classes before their students. */
export function rosterSteps(plan: RosterPlan, hashOf: (person: Person) => string): RosterStep[] {
  const { academyId, classes } = plan;
  const changes = personChanges(plan, hashOf);
  const isSeated = ({ joins, leaves }: PersonChange) => joins.length + leaves.length > 0;
  // Those who make the same move go together, since a step writes class by class.
  const byMove = groupBy(changes.filter(isSeated), (one) => idsOf(one.joins) + idsOf(one.leaves));
  const seated = [...byMove].sort(([a], [b]) => compareText(a, b)).flatMap(([, alike]) => alike);

  function rowsOf({ newUser, account, joins, leaves }: PersonChange, previous?: PersonChange) {
    const opened = (now: NamedClass[], before: NamedClass[] = []) =>
      idsOf(now) === idsOf(before) ? 0 : now.length;
    return (
      (newUser ? ROWS.account : 0) +
      (account ? ROWS.ownStatements : 0) +
      (joins.length + leaves.length) * ROWS.seat +
      sumOf(joins, ({ id }) => plan.homeworkAhead.get(id) ?? 0) +
      (opened(joins, previous?.joins) + opened(leaves, previous?.leaves)) * ROWS.class
    );
  }
  const peopleSteps = (people: PersonChange[]) =>
    pack(people, rowsOf).map((people) => ({ people }));

  const added = classes
    .filter(({ isNew }) => isNew)
    .map(({ id, name, newTeacherId = null }) => ({ id, academyId, name, teacherId: newTeacherId }));
  const leads = classes.flatMap(({ id, name, isNew, newTeacherId: teacherId }) =>
    teacherId && !isNew ? { id, name, teacherId } : [],
  );
  const touched = classes.filter(
    (one) => plan.accounts.length > 0 || one.isNew || one.joinerIds.length || one.leaverIds.length,
  );
  return [
    ...peopleSteps(changes.filter((change) => !isSeated(change))),
    ...chunksOf(added, STEP_ROWS).map((newClasses) => ({ newClasses })),
    ...pack(leads, () => ROWS.class).map((leads) => ({ leads })),
    ...peopleSteps(seated),
    ...chunksOf(touched, STEP_ROWS).map((chunk) => ({ tellClassIds: chunk.map(({ id }) => id) })),
  ];
}

/** All that the plan changes for each person, so that they never see a part of it. */
function personChanges(plan: RosterPlan, hashOf: (person: Person) => string): PersonChange[] {
  const changes = new Map<string, PersonChange>();
  function changeOf(id: string): PersonChange {
    const change = changes.get(id) ?? { id, isNew: false, joins: [], leaves: [] };
    changes.set(id, change);
    return change;
  }
  for (const person of plan.newcomers) {
    const { loginId, name, role } = person.rows[0];
    const newUser = {
      academyId: plan.academyId,
      loginId,
      loginKey: person.loginKey,
      displayName: name,
      englishName: person.englishName || null,
      role,
      passwordHash: hashOf(person),
      active: flag(person.status !== "disabled"),
    };
    Object.assign(changeOf(person.id), { isNew: true, newUser });
  }
  for (const { before, after } of plan.accounts) {
    const { displayName, englishName, active } = after;
    changeOf(before.id).account = {
      values: { displayName, englishName, active },
      formerName: displayName === before.displayName ? undefined : fullName(before),
      wasActive: before.active,
    };
  }
  for (const { id, name, joinerIds, leaverIds } of plan.classes) {
    for (const studentId of leaverIds) changeOf(studentId).leaves.push({ id, name });
    for (const studentId of joinerIds) changeOf(studentId).joins.push({ id, name });
  }
  return [...changes.values()].flatMap(inParts);
}

function inParts(change: PersonChange): PersonChange[] {
  const { id, isNew, joins, leaves } = change;
  if (joins.length + leaves.length <= MOST_SEATS) return [change];
  return [
    { ...change, joins: [], leaves: [] },
    ...chunksOf(leaves, MOST_SEATS).map((leaves) => ({ id, isNew, joins: [], leaves })),
    ...chunksOf(joins, MOST_SEATS).map((joins) => ({ id, isNew, joins, leaves: [] })),
  ];
}
