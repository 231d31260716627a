import {
  ACTIVITY_TYPES,
  itemKindOf,
  type AssignmentChoices,
  type ItemKind,
} from "@english-homework/core";
import type { Database } from "../db/database";
import { ApiError, notFound } from "../http/errors";
import { canChooseMeanings } from "../textbooks/meaning-choices";

/** One of the academy's units, with its present items in order. */
export async function loadUnit(db: Database, academyId: string, unitId: string) {
  const titles = await db
    .selectFrom("units")
    .innerJoin("textbooks", "textbooks.id", "units.textbookId")
    .select(["units.title", "textbooks.title as textbookTitle"])
    .where("units.id", "=", unitId)
    .where("textbooks.academyId", "=", academyId)
    .executeTakeFirstOrThrow(notFound);
  const items = await db
    .selectFrom("items")
    .selectAll()
    .where("unitId", "=", unitId)
    .where("retired", "=", 0)
    .orderBy("position")
    .execute();
  return { titles, items };
}

/** What an assignment fixes when it is made: its unit's titles and present items. */
export async function loadContent(
  trx: Database,
  academyId: string,
  unitId: string,
  choices: AssignmentChoices,
) {
  const { titles, items } = await loadUnit(trx, academyId, unitId);
  const activityTypes = ACTIVITY_TYPES.filter((type) => choices.activityTypes.includes(type));
  const idsOf = (kind: ItemKind) => {
    if (!activityTypes.some((type) => itemKindOf(type) === kind)) return "[]";
    const ids = items.filter((item) => item.kind === kind).map((item) => item.id);
    if (ids.length > 0) return JSON.stringify(ids);
    throw new ApiError(422, "empty_activity", `The unit "${titles.title}" has no ${kind}s`);
  };
  const vocabMode = (activityTypes.includes("vocab") && choices.vocabMode) || "cards";
  const words = items.filter((item) => item.kind === "word");
  if (vocabMode === "choose" && !(await canChooseMeanings(trx, unitId, words))) {
    const message = `"${titles.textbookTitle}" has too few different meanings to choose from`;
    throw new ApiError(422, "too_few_meanings", message);
  }
  return {
    ...titles,
    unitId,
    vocabMode,
    activityTypes: JSON.stringify(activityTypes),
    wordIds: idsOf("word"),
    sentenceIds: idsOf("sentence"),
  };
}
