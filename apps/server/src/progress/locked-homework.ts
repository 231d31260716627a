import { isDeepStrictEqual } from "node:util";
import {
  applyAnswer,
  finishedOn,
  isCounted,
  untouchedProgress,
  type ActivityType,
  type AttemptOutcome,
  type StudentProgress,
} from "@english-homework/core";
import type { Selectable } from "kysely";
import { spendAllowance } from "../accounts/daily-allowance";
import type { Actor } from "../accounts/profiles";
import type { AssignmentKey } from "../assignments/answer-keys";
import { owedOf } from "../assignments/rows";
import { lastDayShown } from "../assignments/shown-until";
import type { Database } from "../db/database";
import { flag, type AttemptsTable, type Flag } from "../db/tables";
import type { ProgressUpdate } from "./announce";
import { correctedMark, toScoredAnswer } from "./corrected-marks";
import type { MarkedAttempt } from "./marking";
import { insertAttempt, saveFinishedOn, saveFinishing, saveProgress } from "./queries";
import {
  lockAndReadHomework,
  type HomeworkState,
  type KnownHomework,
  type Reading,
} from "./read-homework";
import { rejected } from "./rejections";
import { withUntouched } from "../assignments/progress-rows";

/** What an attempt takes on disk, with its indexes, beside its text. */
const ATTEMPT_ROW_BYTES = 450;

export type StoredAttempt = Selectable<AttemptsTable>;
type Student = Pick<Actor, "id" | "timeZone">;

interface Batch extends Reading {
  /** Attempts known to be stored. The whole batch shares this, since an id can come twice. */
  stored: Set<string>;
}

/** One student's work on one assignment, locked for the length of a transaction. */
export class LockedHomework {
  private readonly changed = new Set<StudentProgress["id"]>();
  private readonly answeredAt = new Map<ActivityType, string>();

  private constructor(
    private readonly trx: Database,
    private readonly student: Student,
    private readonly key: AssignmentKey,
    private readonly state: HomeworkState,
    private activities: StudentProgress[],
    private readonly storedIds: Set<string>,
  ) {}

  /** Undefined when the student was never given the assignment. */
  static async lock(
    trx: Database,
    student: Student,
    key: AssignmentKey,
    batch: Batch = { sent: [], stored: new Set() },
  ) {
    const wanted = { assignmentId: key.id, studentId: student.id, keyVersion: key.version };
    const found = await lockAndReadHomework(trx, wanted, batch);
    if (!found) return undefined;
    for (const id of found.state.storedIds?.split(",") ?? []) batch.stored.add(id);
    const activities = withUntouched(key, student.id, found.activities);
    return new LockedHomework(trx, student, key, found.state, activities, batch.stored);
  }

  /** The answer key, if a correction has outdated it. Then nothing may be recorded by it. */
  get outdatedKey(): AssignmentKey | undefined {
    return this.key.version === this.state.keyVersion ? undefined : this.key;
  }

  get isSenderSignedIn(): boolean {
    return this.state.openSessionId !== null;
  }

  /** How the next batch should find it, once this one is saved. */
  get afterwards(): KnownHomework {
    const state = { ...this.state, finishedOn: this.finishedOn, storedIds: null };
    return { assignmentId: this.key.id, state, activities: this.activities };
  }

  async record(attempt: MarkedAttempt): Promise<AttemptOutcome> {
    const { id, activityType, itemId, createdAt } = attempt;
    const { withdrawnAt, leftAt } = this.state;
    const before = this.activities.find((row) => row.activityType === activityType);
    if (!before) return rejected(id, "unknown_item");
    if (withdrawnAt !== null && createdAt > withdrawnAt) return rejected(id, "homework_withdrawn");
    if (leftAt !== null && createdAt > leftAt) return rejected(id, "left_class");

    // A duplicate is announced too: the server that stored it may have died before it could.
    this.answeredAt.set(activityType, createdAt);
    if (this.storedIds.has(id)) return { id, status: "duplicate" };

    const { student, key } = this;
    const isOpen = this.wasOpenAt(createdAt);
    const counted = flag(isOpen && isCounted(before, itemId));
    const given = { studentId: student.id, activityType, answer: attempt.answer, counted };
    const corrections = key.items.get(itemId)?.corrections ?? [];
    const row = {
      studentId: student.id,
      counted,
      ...attempt,
      ...correctedMark(attempt, given, corrections),
    };
    const after = isOpen ? applyAnswer(before, toScoredAnswer(row), this.deadline) : before;
    const isPractice = !counted && after === before;
    if (isPractice && !(await this.hasRoomFor(attempt))) return rejected(id, "too_much_practice");
    this.storedIds.add(id);
    await insertAttempt(this.trx, {
      classId: key.classId,
      assignmentId: key.id,
      whileClosed: flag(!isOpen),
      finishing: finishes(before, after),
      ...row,
      toldRight: activityType === "vocab" ? row.correct : 0,
    });
    if (after !== before) this.replace(after);
    return { id, status: "accepted" };
  }

  /** Derives an activity's row anew from the student's attempts, given in order of arrival. */
  async replay(activityType: ActivityType, attempts: StoredAttempt[]): Promise<void> {
    const stored = this.activities.find((row) => row.activityType === activityType);
    if (!stored) return;
    let row = untouchedProgress(this.key, this.student.id, stored);
    for (const attempt of attempts) {
      if (attempt.activityType !== activityType) continue;
      // A word that was not known is done by a later attempt, which is not counted.
      const isRetry = !isCounted(row, attempt.itemId) && !attempt.whileClosed;
      if (!attempt.counted && !isRetry) continue;
      const after = applyAnswer(
        row,
        { ...toScoredAnswer(attempt), toldRight: attempt.toldRight === 1 },
        this.deadline,
      );
      const finishing = finishes(row, after);
      if (finishing !== attempt.finishing) await saveFinishing(this.trx, attempt.seq, finishing);
      row = after;
    }
    // The row is announced even if only a practice attempt changed, since the feed shows those.
    this.answeredAt.set(activityType, row.updatedAt);
    if (isDeepStrictEqual({ ...row, revision: stored.revision }, stored)) return;
    this.replace({ ...row, revision: stored.revision + 1 });
  }

  /** Writes what changed, and returns one update for each activity that was answered or replayed. */
  async save(): Promise<ProgressUpdate[]> {
    const { trx, student, key, state, activities } = this;
    for (const row of activities) if (this.changed.has(row.id)) await saveProgress(trx, row);
    const day = this.finishedOn;
    if (day !== state.finishedOn) {
      const ids = { assignmentId: key.id, studentId: student.id };
      const shownUntil = lastDayShown({ ...state, finishedOn: day });
      await saveFinishedOn(trx, { finishedOn: day, shownUntil, ...ids });
    }
    const toClass = state.leftAt === null && state.withdrawnAt === null;
    return activities.flatMap((row) => {
      const answeredAt = this.answeredAt.get(row.activityType);
      if (!answeredAt) return [];
      const event = { classId: key.classId, answeredAt, assignmentDone: day !== null, ...row };
      return { event, toClass };
    });
  }

  private hasRoomFor({ answer, takes, receivedAt: at }: MarkedAttempt): Promise<boolean> {
    const bytes = ATTEMPT_ROW_BYTES + Buffer.byteLength(answer + (takes ?? ""));
    return spendAllowance(this.trx, { studentId: this.student.id, kind: "practice", bytes, at });
  }

  private get finishedOn() {
    return finishedOn(owedOf(this.activities, this.state), this.student.timeZone);
  }

  private get deadline() {
    return { dueDate: this.state.dueDate, timeZone: this.student.timeZone };
  }

  /** Closing fixes the scores, so what is answered afterwards is practice. */
  private wasOpenAt(time: string): boolean {
    return this.state.closedAt === null || time <= this.state.closedAt;
  }

  private replace(changed: StudentProgress): void {
    this.changed.add(changed.id);
    this.activities = this.activities.map((row) => (row.id === changed.id ? changed : row));
  }
}

function finishes(before: StudentProgress, after: StudentProgress): Flag {
  return flag(before.status !== "done" && after.status === "done");
}
