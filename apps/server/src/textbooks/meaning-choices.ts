import { compareText, meaningChooser } from "@english-homework/core";
import type { Database } from "../db/database";
import type { ItemsTable } from "../db/tables";
import { textOf } from "./item-text";

/** The present words of a unit's textbook, those of the nearest units first. */
async function loadTextbookWords(db: Database, unitId: string) {
  const words = await db
    .selectFrom("units as own")
    .innerJoin("units", "units.textbookId", "own.textbookId")
    .innerJoin("items", "items.unitId", "units.id")
    .select(["items.english", "items.translation", "units.position", "own.position as ownPosition"])
    .where("own.id", "=", unitId)
    .where("items.kind", "=", "word")
    .where("items.retired", "=", 0)
    .orderBy("items.id")
    .execute();
  const distance = (word: (typeof words)[number]) => Math.abs(word.position - word.ownPosition);
  return words.sort((a, b) => distance(a) - distance(b));
}

/** The meanings to choose from for each of a unit's words, by id. They are the same on every read. */
export async function loadMeaningChoices(db: Database, unitId: string, words: ItemsTable[]) {
  const textbook = await loadTextbookWords(db, unitId);
  const choose = meaningChooser(textbook);
  // Ids are random, so each word's followers in their order are a fair draw from its unit.
  const ring = words.toSorted((a, b) => compareText(a.id, b.id));
  function* candidatesAfter(index: number) {
    yield* ring.slice(index + 1);
    yield* ring.slice(0, index);
    yield* textbook;
  }
  return new Map(
    ring.map((word, index) => [word.id, choose(textOf(word), candidatesAfter(index))]),
  );
}

/** False when some word would have no wrong meaning beside its own. */
export async function canChooseMeanings(db: Database, unitId: string, words: ItemsTable[]) {
  const chooseInUnit = meaningChooser(words);
  if (words.every((word) => chooseInUnit(textOf(word), words).length > 1)) return true;
  const choices = await loadMeaningChoices(db, unitId, words);
  return [...choices.values()].every((meanings) => meanings.length > 1);
}
