import {
  studentActivities,
  newerProgress,
  type ClassOverview,
  type ClassProgress,
  type ProgressEvent,
} from "@english-homework/core";
import type { Figures, LiveClass, RosterStudent, Scope } from "@/types/classes";

// Whatever an event leaves unchanged keeps its identity, so that only the changed rows redraw.

export function figuresOf({ assignments, progress }: ClassProgress): Figures {
  const started = new Map(progress.map((row) => [row.id, row]));
  const studentIds = new Set(assignments.flatMap((assignment) => assignment.studentIds));
  const entries = [...studentIds].map(
    (id) => [id, studentActivities(assignments, id, (rowId) => started.get(rowId))] as const,
  );
  return { assignments, activities: Object.fromEntries(entries) };
}

export function liveClassOf({ id, name, day, students, today, next }: ClassOverview): LiveClass {
  return {
    id,
    name,
    day,
    students: students.map(({ completion, ...student }) => student),
    today: figuresOf(today),
    next: next && figuresOf(next),
  };
}

/** What a class's card shows and its screen opens on: today's homework, or else the next. */
export function currentHomeworkOf({ today, next }: LiveClass): { scope: Scope; figures: Figures } {
  return next ? { scope: "next", figures: next } : { scope: "today", figures: today };
}

/** Like `map`, but gives the same array back when no item changed. */
function mapChanged<Item>(items: Item[], change: (item: Item) => Item): Item[] {
  const changed = items.map(change);
  return changed.some((item, index) => item !== items[index]) ? changed : items;
}

export function figuresAfter(figures: Figures, event: ProgressEvent): Figures {
  const { classId, answeredAt, assignmentDone, results, ...arrived } = event;
  const known = figures.activities[arrived.studentId];
  const rows =
    known &&
    mapChanged(known, (row) => (row.id === arrived.id ? newerProgress(row, arrived) : row));
  if (rows === known) return figures;
  return { ...figures, activities: { ...figures.activities, [arrived.studentId]: rows } };
}

function studentAfter(student: RosterStudent, event: ProgressEvent): RosterStudent {
  if (student.id !== event.studentId) return student;
  const isLatest = event.answeredAt > (student.lastAnswerAt ?? "");
  const overdueAssignmentIds = student.overdueAssignmentIds.filter(
    (id) => !(event.assignmentDone && id === event.assignmentId),
  );
  if (!isLatest && overdueAssignmentIds.length === student.overdueAssignmentIds.length)
    return student;
  return {
    ...student,
    overdueAssignmentIds,
    lastAnswerAt: isLatest ? event.answeredAt : student.lastAnswerAt,
  };
}

export function classesAfter(classes: LiveClass[], event: ProgressEvent): LiveClass[] {
  return mapChanged(classes, (known) => {
    if (known.id !== event.classId) return known;
    const students = mapChanged(known.students, (student) => studentAfter(student, event));
    const today = figuresAfter(known.today, event);
    const next = known.next && figuresAfter(known.next, event);
    return students === known.students && today === known.today && next === known.next
      ? known
      : { ...known, students, today, next };
  });
}
