import {
  academyDay,
  groupBy,
  HARD_SENTENCE_FAILED_TAKES,
  HARD_SENTENCE_UNDER_SCORE,
  isFlaggedWhenWrong,
  roundedMean,
  type HardSentence,
  type TrendPoint,
  type WrongItem,
} from "@english-homework/core";
import { finishedScoreOf } from "../assignments/progress-rows";
import { isOfCountedWork } from "../assignments/select-homework";
import type { Database } from "../db/database";
import { withQuotedItems } from "../textbooks/items";
import type { ReportRange } from "./report-range";

const MAX_WRONG_ITEMS = 30;
const MAX_HARD_SENTENCES = 10;

export function attemptsWithin(
  db: Database,
  studentId: string,
  classIds: string[],
  { startsAt, endsAt }: ReportRange,
) {
  return db
    .selectFrom("attempts")
    .where("studentId", "=", studentId)
    .where("classId", "in", classIds)
    .where("createdAt", ">=", startsAt)
    .where("createdAt", "<", endsAt)
    .where(isOfCountedWork(db));
}

type RecentAttempts = ReturnType<typeof attemptsWithin>;

/** Counted answers only, latest first. */
export async function listWrongItems(db: Database, recent: RecentAttempts): Promise<WrongItem[]> {
  const rows = await recent
    .select(["id", "assignmentId", "activityType", "itemId", "answer", "score", "createdAt"])
    .where("counted", "=", 1)
    .where("correct", "=", 0)
    .orderBy("createdAt", "desc")
    .orderBy("seq", "desc")
    .limit(MAX_WRONG_ITEMS)
    .execute();
  return withQuotedItems(
    db,
    rows.map((row) => ({ ...row, flagged: isFlaggedWhenWrong(row.activityType) })),
  );
}

/** Practice counts here. */
export async function listHardSentences(
  db: Database,
  recent: RecentAttempts,
): Promise<HardSentence[]> {
  const sentences = await recent
    .select(({ fn }) => [
      "itemId",
      fn.sum<number>("score").as("scoreSum"),
      fn.countAll<number>().as("count"),
      fn.sum<number>("failedTakes").as("failedTakes"),
    ])
    .where("activityType", "in", ["speaking", "dictation"])
    .groupBy("itemId")
    .orderBy("itemId")
    .execute();
  const hardest = sentences
    .map(({ itemId, scoreSum, count, failedTakes }) => ({
      itemId,
      failedTakes,
      average: scoreSum / count,
      keptFailing: failedTakes >= HARD_SENTENCE_FAILED_TAKES,
    }))
    .filter(
      ({ keptFailing, average }) => keptFailing || Math.round(average) < HARD_SENTENCE_UNDER_SCORE,
    )
    .sort((a, b) => Number(b.keptFailing) - Number(a.keptFailing) || a.average - b.average)
    .slice(0, MAX_HARD_SENTENCES);
  return (await withQuotedItems(db, hardest)).map(({ item, average, failedTakes }) => ({
    sentenceId: item.id,
    english: item.english,
    translation: item.translation,
    averageScore: Math.round(average),
    failedTakes,
  }));
}

/** The words that were missed most often, and of those the latest first. Practice counts here. */
export async function listHardWords(db: Database, recent: RecentAttempts, limit: number) {
  const missed = await recent
    .select("itemId")
    .where("activityType", "=", "vocab")
    .where("correct", "=", 0)
    .groupBy("itemId")
    .orderBy(({ fn }) => fn.countAll(), "desc")
    .orderBy(({ fn }) => fn.max("seq"), "desc")
    .limit(limit)
    .execute();
  return (await withQuotedItems(db, missed)).map(({ item }) => item);
}

/** For each day on which activities were finished, the mean of their scores. */
export async function loadTrend(recent: RecentAttempts, timeZone: string): Promise<TrendPoint[]> {
  const finished = await recent
    .select("createdAt")
    .select(finishedScoreOf)
    .where("finishing", "=", 1)
    .$narrowType<{ finishedScore: number }>()
    .orderBy("createdAt")
    .execute();
  return [...groupBy(finished, (row) => academyDay(row.createdAt, timeZone))].map(
    ([date, rows]) => ({
      date,
      score: roundedMean(rows.map((row) => row.finishedScore)) ?? 0,
    }),
  );
}
