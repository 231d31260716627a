import {
  lastUpdated,
  meanScoreOf,
  needsHelpWith,
  totalsOf,
  type Progress,
  type ProgressStatus,
  type Totals,
} from "@english-homework/core";
import type { Figures, RosterStudent } from "@/types/classes";

/** One student's totals on the assignments on show. */
export interface StudentSummary extends Totals {
  student: RosterStudent;
  activities: Progress[];
  /** They have no activities because the teacher excused them. */
  excused: boolean;
  /** The mean of their finished activities. */
  score: number | null;
  /** The latest activity that they need help with, if any. */
  stuckOn: Progress | undefined;
  lastActivity: Progress | undefined;
}

const NO_ACTIVITIES: Progress[] = [];
/** Also none, but a list of its own, so that its summary is remembered apart. */
const EXCUSED: Progress[] = [];

// An unchanged student keeps one StudentSummary, by which their row knows not to redraw.
const remembered = new WeakMap<RosterStudent, WeakMap<Progress[], StudentSummary>>();

function summariseStudent(student: RosterStudent, activities: Progress[]): StudentSummary {
  const summaries = remembered.get(student) ?? new WeakMap<Progress[], StudentSummary>();
  const summary = summaries.get(activities) ?? {
    ...totalsOf(activities),
    student,
    excused: activities === EXCUSED,
    score: meanScoreOf(activities),
    activities,
    stuckOn: lastUpdated(activities.filter(needsHelpWith)),
    lastActivity: lastUpdated(activities.filter((row) => row.status !== "notStarted")),
  };
  remembered.set(student, summaries.set(activities, summary));
  return summary;
}

export function summariseStudents(students: RosterStudent[], figures: Figures): StudentSummary[] {
  const adjustments = figures.assignments.flatMap((assignment) => assignment.adjustments ?? []);
  const isExcused = (id: string) => adjustments.some((own) => own.studentId === id && own.excused);
  return students.map((student) =>
    summariseStudent(
      student,
      figures.activities[student.id] ?? (isExcused(student.id) ? EXCUSED : NO_ACTIVITIES),
    ),
  );
}

export function hasWork(summary: StudentSummary): boolean {
  return summary.activities.length > 0;
}

export interface ClassSummary {
  completion: number | null;
  /** The students who have something to do. The counts add up to it. */
  assigned: number;
  counts: Record<ProgressStatus, number>;
  needingHelp: number;
}

export function summariseClass(summaries: StudentSummary[]): ClassSummary {
  const assigned = summaries.filter(hasWork);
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

export function unfinishedNames(summaries: StudentSummary[]): string[] {
  return summaries
    .filter((each) => hasWork(each) && each.status !== "done")
    .map((each) => each.student.displayName);
}
