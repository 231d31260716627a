import {
  studentActivities,
  applyAnswer,
  totalsOf,
  type ActivityType,
  type ClassOverview,
  type ProgressEvent,
  type ClassAssignment,
  type StudentProgress,
} from "@english-homework/core";

const ITEMS_PER_ACTIVITY = 5;
const SCHOOL_ACTIVITIES: ActivityType[] = ["vocab", "dictation"];
const NAMES = { mina: "Mina Kim", jun: "Jun Park", sora: "Sora Han" };

/**
 * Two classes that share a student, each with one assignment due today and one overdue. Answers go
 * through the real rules, and come out as the server's events and replies.
 */
export function sampleSchool(day = "2027-03-10") {
  const classes = [
    { id: "maple", name: "Maple", studentIds: ["mina", "jun"] },
    { id: "pine", name: "Pine", studentIds: ["mina", "sora"] },
  ];
  const rows = new Map<string, StudentProgress>();
  const lastAnswers = new Map<string, string>();
  let clock = Date.now() - 60_000;

  const assignmentOf = (classId: string, due: "today" | "overdue"): ClassAssignment => ({
    id: `${classId}-${due}`,
    classId,
    unitId: "unit",
    title: due === "today" ? "At the market" : "My family",
    textbookTitle: "Everyday English",
    dueDate: due === "today" ? day : "2020-01-01",
    createdBy: "teacher",
    planId: null,
    closed: false,
    createdAt: "2020-01-01T00:00:00.000Z",
    activityTypes: SCHOOL_ACTIVITIES,
    activities: SCHOOL_ACTIVITIES.map((activityType) => ({
      activityType,
      itemsTotal: ITEMS_PER_ACTIVITY,
    })),
    studentIds: [...classes.find((each) => each.id === classId).studentIds],
  });
  const activitiesOf = (assignment: ClassAssignment, studentId: string) =>
    studentActivities([assignment], studentId, (id) => rows.get(id)) as StudentProgress[];

  function answer(
    classId: string,
    studentId: string,
    { due = "today", activity = 0, correct = true } = {},
  ): ProgressEvent {
    const assignment = assignmentOf(classId, due as "today" | "overdue");
    const before = activitiesOf(assignment, studentId)[activity];
    const createdAt = new Date(++clock).toISOString();
    const row = applyAnswer(
      before,
      { itemId: `item${before.itemsDone}`, correct, score: correct ? 100 : 0, createdAt },
      { dueDate: assignment.dueDate, timeZone: "UTC" },
    );
    rows.set(row.id, row);
    lastAnswers.set(`${classId} ${studentId}`, createdAt);
    const assignmentDone = totalsOf(activitiesOf(assignment, studentId)).status === "done";
    return { ...row, classId, answeredAt: createdAt, assignmentDone };
  }

  function overview(classId: string): ClassOverview {
    const { name, studentIds } = classes.find((each) => each.id === classId);
    const today = assignmentOf(classId, "today");
    const overdue = assignmentOf(classId, "overdue");
    const activities = studentIds.flatMap((id) => activitiesOf(today, id));
    return {
      id: classId,
      name,
      day,
      completion: totalsOf(activities).completion,
      students: studentIds.map((id) => ({
        id,
        displayName: NAMES[id],
        completion: totalsOf(activitiesOf(today, id)).completion,
        overdueAssignmentIds:
          totalsOf(activitiesOf(overdue, id)).status === "done" ? [] : [overdue.id],
        lastAnswerAt: lastAnswers.get(`${classId} ${id}`) ?? null,
      })),
      today: {
        assignments: [today],
        progress: activities.filter((row) => row.revision > 0).map(({ results, ...row }) => row),
      },
    };
  }

  return { classes, answer, overview, overviews: () => classes.map((each) => overview(each.id)) };
}
