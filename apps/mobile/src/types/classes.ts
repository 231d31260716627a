import type { ClassStudent, Day, Progress, ClassAssignment } from "@english-homework/core";

/** `today`, `next`, `overdue` or an assignment's id. */
export type Scope = string;

/** A set of assignments, with each student's activities on them. */
export interface Figures {
  assignments: ClassAssignment[];
  /** By student id. A student who has none of the assignments has no entry. */
  activities: Partial<Record<string, Progress[]>>;
}

/** The server's `completion` is left out: it is worked out from the figures, which move. */
export type RosterStudent = Omit<ClassStudent, "completion">;

export interface LiveClass {
  id: string;
  name: string;
  day: Day;
  students: RosterStudent[];
  today: Figures;
  /** Only while nothing is due today. */
  next?: Figures;
}

export interface ClassExport {
  liveClass: LiveClass;
  figures: Figures;
  scopeTitle: string;
  /** When the figures were last known to be right, if they are not live. */
  asOf: number | undefined;
}

/** `live` holds only while every room is joined and the figures were fetched after joining. */
export type LinkStatus = "live" | "reconnecting" | "stale";
