import { randomUUID } from "node:crypto";
import type { Context } from "../../src/context";
import type { ItemsTable } from "../../src/db/tables";
import { writeTransaction } from "../../src/db/transactions";
import { toSentence, toVocabWord } from "../../src/textbooks/items";

export interface UnitContent {
  textbook?: string;
  title?: string;
  /** Term and meaning. */
  words?: [string, string][];
  /** English, with blanks as in `I [like] tea.`, and translation. With none, the first word is. */
  sentences?: [string, string][];
}

const SAMPLE: Required<UnitContent> = {
  textbook: "Everyday English",
  title: "Rainy Days",
  words: [
    ["rain", "비"],
    ["umbrella", "우산"],
  ],
  sentences: [
    ["It's [raining].", "비가 와요."],
    ["I [like] green [tea].", "나는 녹차를 좋아해요."],
    ["We walk to [school] every day.", "우리는 매일 학교에 걸어가요."],
  ],
};

export function addUnit({ db, voice }: Context, academyId: string, content: UnitContent = {}) {
  const { textbook, title, words, sentences } = { ...SAMPLE, ...content };
  const id = randomUUID();
  const wordRows = words.map(itemOf(id, "word"));
  const sentenceRows = sentences.map(itemOf(id, "sentence"));

  return writeTransaction(db, async (trx) => {
    const { id: textbookId } = await trx
      .insertInto("textbooks")
      .values({ id: randomUUID(), academyId, title: textbook })
      .onConflict((same) => same.columns(["academyId", "title"]).doUpdateSet({ title: textbook }))
      .returning("id")
      .executeTakeFirstOrThrow();
    const earlier = await trx
      .selectFrom("units")
      .select("id")
      .where("textbookId", "=", textbookId)
      .execute();
    await trx
      .insertInto("units")
      .values({ id, textbookId, title, position: earlier.length + 1, keyVersion: 0 })
      .execute();
    await trx
      .insertInto("items")
      .values([...wordRows, ...sentenceRows])
      .execute();
    return {
      id,
      textbookId,
      title,
      words: wordRows.map((row) => toVocabWord(row, voice)),
      sentences: sentenceRows.map((row) => toSentence(row, voice)),
    };
  });
}

function itemOf(unitId: string, kind: ItemsTable["kind"]) {
  return ([marked, translation]: [string, string], position: number): ItemsTable => {
    const blanks = marked.split(" ").flatMap((word, index) => (word.includes("[") ? index : []));
    return {
      id: randomUUID(),
      unitId,
      kind,
      position,
      english: marked.replace(/[[\]]/g, ""),
      translation,
      blankWordIndexes: JSON.stringify(kind === "sentence" && blanks.length === 0 ? [0] : blanks),
      signedBlanks: "[]",
      alternatives: "[]",
      originId: null,
      sayAs: null,
      audioKey: null,
      retired: 0,
    };
  };
}
