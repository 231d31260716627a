import { alignWords, groupBy, type MissedWord, type SpeakingNotes } from "@english-homework/core";
import type { Actor } from "../accounts/profiles";
import type { Context } from "../context";
import { withQuotedItems } from "../textbooks/items";
import { attemptsWithin } from "./recent-work";
import { reportRange } from "./report-range";
import { ownIdsOf, requireReportedClasses } from "./reported-classes";

/** The latest so many, so that a word which has been learnt drops out. */
const ATTEMPTS_READ = 300;
const KEEPS_MISSING = { takes: 3, share: 0.5 };
const MAX_MISSED_WORDS = 12;
const MAX_UNHEARD = 10;

/** It is drawn from transcripts, so it covers only the teacher's own classes. */
export async function loadSpeakingNotes(
  { db, now }: Context,
  teacher: Actor,
  studentId: string,
): Promise<SpeakingNotes> {
  const classIds = ownIdsOf(await requireReportedClasses(db, teacher, studentId));
  const rows = await attemptsWithin(
    db,
    studentId,
    classIds,
    reportRange({}, now(), teacher.timeZone),
  )
    .select(["id", "assignmentId", "itemId", "takes", "score", "createdAt"])
    .select(["counted", "unheard", "uncorrectedScore"])
    .where("activityType", "=", "speaking")
    .orderBy("createdAt", "desc")
    .limit(ATTEMPTS_READ)
    .execute();
  const attempts = await withQuotedItems(db, rows);

  // Where the teacher passed a reading, the recogniser was at fault and not the child.
  const takes = attempts
    .filter(({ unheard, uncorrectedScore }) => !unheard && uncorrectedScore === null)
    .flatMap(({ item, takes }) =>
      (JSON.parse(takes ?? "[]") as string[]).map((text) => ({ english: item.english, text })),
    );
  const unheard = attempts.filter(({ counted, unheard }) => counted && unheard);
  return {
    missedWords: wordsKeptMissing(takes),
    unheardCount: unheard.length,
    unheard: unheard.slice(0, MAX_UNHEARD),
  };
}

/** Most often missed first. A word counts once in a take, however often its sentence has it. */
function wordsKeptMissing(takes: { english: string; text: string }[]): MissedWord[] {
  const readings = takes.flatMap(({ english, text }) => {
    const words = groupBy(alignWords(english, text, "speaking").reference, ({ key }) => key);
    return [...words.values()].map((uses) => ({
      ...uses[0],
      english,
      isMissed: uses.some(({ matched }) => !matched),
    }));
  });
  return [...groupBy(readings, ({ key }) => key).values()]
    .flatMap((all) => {
      const missed = all.filter(({ isMissed }) => isMissed);
      const [latest] = missed;
      const least = Math.max(KEEPS_MISSING.takes, KEEPS_MISSING.share * all.length);
      if (!latest || missed.length < least) return [];
      const { text: word, english } = latest;
      return { word, english, missedTakes: missed.length, takes: all.length };
    })
    .sort((a, b) => b.missedTakes - a.missedTakes || a.takes - b.takes)
    .slice(0, MAX_MISSED_WORDS);
}
