import {
  applyAnswer,
  finishedOn,
  isCounted,
  type ActivityType,
  type AttemptOutcome,
  type Day,
  type ProgressEvent,
  type StudentProgress,
} from "@english-homework/core";
import type { Actor } from "../accounts/profiles";
import type { AnswerKey } from "../assignments/answer-keys";
import { owedOf } from "../assignments/rows";
import { lastDayShown } from "../assignments/shown-until";
import type { Database } from "../db/database";
import { flag, type Flag } from "../db/tables";
import type { MarkedAttempt } from "./marking";
import { insertAttempt, lockAndReadHomework, markFinished, saveProgress } from "./queries";
import { rejected } from "./rejections";
import { withUntouched } from "../assignments/progress-rows";

interface Standing {
  dueDate: Day;
  finishedOn: Day | null;
  excused: Flag;
  excusedActivities: string;
  closedAt: string | null;
  withdrawnAt: string | null;
  leftAt: string | null;
}

interface BatchIds {
  /** Of the attempts that this worksheet will be given. */
  sent: string[];
  /** Of those known to be stored. A batch's worksheets share it, since an id can come twice. */
  stored: Set<string>;
}

/** One student's work on one assignment, locked for the length of a transaction. */
export class Worksheet {
  private readonly changed = new Set<StudentProgress["id"]>();
  private readonly answeredAt = new Map<ActivityType, string>();

  private constructor(
    private readonly trx: Database,
    private readonly student: Actor,
    private readonly key: AnswerKey,
    private readonly standing: Standing,
    private activities: StudentProgress[],
    private readonly storedIds: Set<string>,
  ) {}

  /** Undefined when the student was never given the assignment. */
  static async open(trx: Database, student: Actor, key: AnswerKey, { sent, stored }: BatchIds) {
    const ids = { assignmentId: key.id, studentId: student.id };
    const found = await lockAndReadHomework(trx, ids, sent);
    if (!found) return undefined;
    for (const id of found.storedIds) stored.add(id);
    const activities = withUntouched(key, student.id, found.started);
    return new Worksheet(trx, student, key, found.standing, activities, stored);
  }

  /** Whether the class's teacher still sees this work. */
  get isInClassFigures(): boolean {
    return this.standing.leftAt === null && this.standing.withdrawnAt === null;
  }

  async record(attempt: MarkedAttempt): Promise<AttemptOutcome> {
    const { id, activityType, itemId, createdAt } = attempt;
    const { dueDate, closedAt, withdrawnAt, leftAt } = this.standing;
    const before = this.activities.find((row) => row.activityType === activityType);
    if (!before) return rejected(id, "unknownItem");
    if (withdrawnAt !== null && createdAt > withdrawnAt) return rejected(id, "withdrawn");
    if (leftAt !== null && createdAt > leftAt) return rejected(id, "left");

    // A duplicate is announced too: the server that stored it may have died before it could.
    this.answeredAt.set(activityType, createdAt);
    if (this.storedIds.has(id)) return { id, status: "duplicate" };
    this.storedIds.add(id);

    // Closing fixes the scores, so what is answered afterwards is practice.
    const isOpen = closedAt === null || createdAt <= closedAt;
    const deadline = { dueDate, timeZone: this.student.timeZone };
    const after = isOpen ? applyAnswer(before, attempt, deadline) : before;
    await insertAttempt(this.trx, {
      ...attempt,
      studentId: this.student.id,
      classId: this.key.classId,
      assignmentId: this.key.id,
      correct: flag(attempt.correct),
      counted: flag(isOpen && isCounted(before, itemId)),
      finishedScore: after === before ? null : after.score,
    });
    if (after !== before) this.changed.add(after.id);
    this.activities = this.activities.map((row) => (row === before ? after : row));
    return { id, status: "accepted" };
  }

  /** Writes what changed, and returns one event for each activity that was answered. */
  async save(): Promise<ProgressEvent[]> {
    const { trx, student, key, standing, activities } = this;
    for (const row of activities) if (this.changed.has(row.id)) await saveProgress(trx, row);
    const day = finishedOn(owedOf(activities, standing), student.timeZone);
    if (day !== null && standing.finishedOn === null) {
      const ids = { assignmentId: key.id, studentId: student.id };
      const shownUntil = lastDayShown({ ...standing, finishedOn: day });
      await markFinished(trx, ids, { finishedOn: day, shownUntil });
    }
    return activities.flatMap((row) => {
      const answeredAt = this.answeredAt.get(row.activityType);
      if (!answeredAt) return [];
      return { ...row, classId: key.classId, answeredAt, assignmentDone: day !== null };
    });
  }
}
