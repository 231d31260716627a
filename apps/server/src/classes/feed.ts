import {
  addDays,
  SPEAKING_PASS_SCORE,
  type FeedEntry,
  type PageQuery,
} from "@english-homework/core";
import { sql } from "kysely";
import { finishedScoreOf } from "../assignments/progress-rows";
import { isNotExcused } from "../assignments/select-homework";
import type { Database } from "../db/database";
import { badRequest } from "../http/errors";
import { isAccepted } from "../progress/corrected-marks";
import { withQuotedItems } from "../textbooks/items";
import { selectHomeworkIn, type Scope } from "./scope";

const ANSWER_ID = /^(answer|finished):(\d{1,15})$/;
const NO_SEQ = Number.MAX_SAFE_INTEGER;
/** The overdue scope can span years, so a page is sought among the latest arrivals first. */
const LOOK_BACK_DAYS = [14, 120];

/** A place in the feed. At one instant, recordings come before answers. */
interface Place {
  receivedAt: string;
  seq: number;
  recordingId: string;
}

type Entry = Omit<FeedEntry, "item"> & { itemId: string };

/** Answers, finished activities and recordings, from the latest arrival back. */
export async function listFeed(db: Database, scope: Scope, page: PageQuery): Promise<FeedEntry[]> {
  const [before, given] = await Promise.all([
    page.before ? placeOf(db, scope, page.before) : undefined,
    selectHomeworkIn(db, scope).select("homework.assignmentId").distinct().execute(),
  ]);
  if (given.length === 0) return [];
  const source = {
    db,
    scope,
    before,
    // One more, for the entry that `before` names.
    limit: page.limit + 1,
    ids: given.map((row) => row.assignmentId),
  };
  const entries = await loadEnough(source);
  // The sort is stable, so entries of one instant keep the order that they were loaded in.
  entries.sort((a, b) => Date.parse(b.receivedAt) - Date.parse(a.receivedAt));
  const unseen = entries.filter(({ id }) => id !== page.before);
  return withQuotedItems(db, unseen.slice(0, page.limit));
}

async function placeOf(db: Database, { classIds }: Scope, entryId: string): Promise<Place> {
  const unknown = () => badRequest("`before` is not an entry of this feed");
  const [, kind, digits] = ANSWER_ID.exec(entryId) ?? [];
  const seq = Number(digits);
  if (seq) {
    const { receivedAt } = await db
      .selectFrom("attempts")
      .select("receivedAt")
      .where("seq", "=", seq)
      .where("classId", "in", classIds)
      .executeTakeFirstOrThrow(unknown);
    // The answer that finished an activity is still to come after its "finished" entry.
    return { receivedAt, seq: kind === "finished" ? seq + 1 : seq, recordingId: "" };
  }
  const { createdAt } = await db
    .selectFrom("recordings")
    .select("createdAt")
    .where("id", "=", entryId)
    .where("classId", "in", classIds)
    .executeTakeFirstOrThrow(unknown);
  return { receivedAt: createdAt, seq: NO_SEQ, recordingId: entryId };
}

interface Source {
  db: Database;
  scope: Scope;
  ids: string[];
  before: Place | undefined;
  limit: number;
}

async function loadEnough(source: Source): Promise<Entry[]> {
  const load = async (since: string) =>
    (await Promise.all([loadRecordings(source, since), loadAnswers(source, since)])).flat();
  const from = source.before?.receivedAt ?? source.scope.today;
  for (const days of source.scope.name === "overdue" ? LOOK_BACK_DAYS : []) {
    const entries = await load(addDays(from, -days));
    if (entries.length >= source.limit) return entries;
  }
  return load("");
}

/** Whether a row of `table` belongs to a student in the scope, looked up row by row. */
function isInScope({ db, scope }: Source, table: "attempts" | "recordings") {
  const match = selectHomeworkIn(db, scope)
    .select("homework.studentId")
    .where("homework.assignmentId", "=", sql.ref<string>(`${table}.assignmentId`))
    .where("homework.studentId", "=", sql.ref<string>(`${table}.studentId`))
    .where(isNotExcused(table === "attempts" ? "attempts.activityType" : sql.lit("speaking")));
  return sql<boolean>`${match} is not null`;
}

async function loadAnswers(source: Source, since: string): Promise<Entry[]> {
  const { db, ids, before, limit } = source;
  const rows = await db
    .selectFrom("attempts")
    .selectAll()
    .select(finishedScoreOf)
    .where("assignmentId", "in", ids)
    .where("receivedAt", ">=", since)
    .where(isInScope(source, "attempts"))
    .where(({ eb, and, refTuple, tuple }) =>
      before
        ? eb(refTuple("receivedAt", "seq"), "<", tuple(before.receivedAt, before.seq))
        : and([]),
    )
    .orderBy("receivedAt", "desc")
    .orderBy("seq", "desc")
    .limit(limit)
    .execute();
  return rows.flatMap((row): Entry[] => {
    const answer: Entry = {
      ...row,
      id: `answer:${row.seq}`,
      kind: "answer",
      correct: row.correct === 1,
      accepted: isAccepted(row),
      practice: row.counted === 0,
      unheard: row.unheard === 1,
      doneAt: row.createdAt,
    };
    if (row.finishedScore === null) return [answer];
    const id = `finished:${row.seq}`;
    return [{ ...answer, id, kind: "finished", score: row.finishedScore, practice: false }, answer];
  });
}

async function loadRecordings(source: Source, since: string): Promise<Entry[]> {
  const { db, ids, before, limit } = source;
  const rows = await db
    .selectFrom("recordings")
    .select(["id", "studentId", "assignmentId", "sentenceId", "autoScore", "unheard", "createdAt"])
    .where("assignmentId", "in", ids)
    .where("createdAt", ">=", since)
    .where(isInScope(source, "recordings"))
    .where(({ eb, and, refTuple, tuple }) =>
      before
        ? eb(refTuple("createdAt", "id"), "<", tuple(before.receivedAt, before.recordingId))
        : and([]),
    )
    .orderBy("createdAt", "desc")
    .orderBy("id", "desc")
    .limit(limit)
    .execute();
  return rows.map((row) => ({
    ...row,
    kind: "recording",
    activityType: "speaking",
    itemId: row.sentenceId,
    answer: "",
    correct: row.autoScore >= SPEAKING_PASS_SCORE,
    score: row.autoScore,
    unheard: row.unheard === 1,
    practice: false,
    doneAt: row.createdAt,
    receivedAt: row.createdAt,
  }));
}
