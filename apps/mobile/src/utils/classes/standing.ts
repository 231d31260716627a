import {
  lastUpdated,
  needsHelpWith,
  totalsOf,
  type Progress,
  type ProgressStatus,
  type Totals,
} from "@english-homework/core";
import type { Figures, RosterStudent } from "@/types/classes";

/** Where one student stands on the assignments on show. */
export interface Standing extends Totals {
  student: RosterStudent;
  activities: Progress[];
  /** The latest activity that they need help with, if any. */
  stuckOn: Progress | undefined;
  lastActivity: Progress | undefined;
}

const NO_ACTIVITIES: Progress[] = [];

// An unchanged student keeps one Standing, by which their row knows not to redraw.
const remembered = new WeakMap<RosterStudent, WeakMap<Progress[], Standing>>();

function standingOf(student: RosterStudent, activities: Progress[]): Standing {
  const standings = remembered.get(student) ?? new WeakMap<Progress[], Standing>();
  const standing = standings.get(activities) ?? {
    ...totalsOf(activities),
    student,
    activities,
    stuckOn: lastUpdated(activities.filter(needsHelpWith)),
    lastActivity: lastUpdated(activities.filter((row) => row.status !== "notStarted")),
  };
  remembered.set(student, standings.set(activities, standing));
  return standing;
}

export function standingsOf(students: RosterStudent[], figures: Figures): Standing[] {
  return students.map((student) =>
    standingOf(student, figures.activities[student.id] ?? NO_ACTIVITIES),
  );
}

export function hasWork(standing: Standing): boolean {
  return standing.activities.length > 0;
}

export interface ClassSummary {
  completion: number | null;
  /** The students who have something to do. The counts add up to it. */
  assigned: number;
  counts: Record<ProgressStatus, number>;
  needingHelp: number;
}

export function summaryOf(standings: Standing[]): ClassSummary {
  const assigned = standings.filter(hasWork);
  const count = (status: ProgressStatus) =>
    assigned.filter((each) => each.status === status).length;
  return {
    completion: totalsOf(assigned.flatMap((each) => each.activities)).completion,
    assigned: assigned.length,
    counts: {
      notStarted: count("notStarted"),
      inProgress: count("inProgress"),
      done: count("done"),
    },
    needingHelp: assigned.filter((each) => each.stuckOn).length,
  };
}

export function unfinishedNames(standings: Standing[]): string[] {
  return standings
    .filter((each) => hasWork(each) && each.status !== "done")
    .map((each) => each.student.displayName);
}
