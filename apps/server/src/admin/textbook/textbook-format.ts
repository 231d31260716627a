import type { TextbookColumn } from "@english-homework/core";
import type { Cells } from "../spreadsheets/cells";
import { keyword, synonyms } from "../spreadsheets/grid";
import type { Placed } from "../spreadsheets/read-table";
import type { TableFormat } from "../spreadsheets/table-format";
import { evidentKind } from "./notation";
import { KINDS, readTextbookRow, type ItemRow, type TypeHint } from "./textbook-row";

const HEADINGS = synonyms<TextbookColumn>({
  textbook: "book 교재 교재명 교재이름 교과서 책 책이름 단어장",
  unit: "lesson chapter day 단원 단원명 과 유닛 레슨 챕터 일차",
  type: "kind 유형 종류 구분 타입",
  english: "word words term vocabulary front 영어 영문 단어 어휘 영단어 영어단어 철자 표제어",
  translation:
    "meaning definition korean back 뜻 의미 단어뜻 우리말뜻 한글뜻 해석 번역 한국어 한글 우리말",
  example: "sentence exampleSentence 예문 문장 영어문장 영어예문",
  exampleTranslation: `exampleMeaning sentenceTranslation sentenceMeaning
    예문해석 예문뜻 예문번역 문장해석 문장뜻`,
  alternatives: "다른정답 추가정답 복수정답 대체답안",
  sayAs: "읽는법",
  audio: "음원 음성 오디오 음원파일 음성파일",
});

const OF_A_WORD = /meaning|definition|뜻|의미/i;
const WITHOUT_WORDS: Record<string, string> = {
  example: "english",
  exampleTranslation: "translation",
};

/** 해석 is the example's translation beside 뜻, and the only one without it. */
function arrange(columns: string[], headings: string[]): string[] {
  if (!columns.includes("english")) return columns.map((name) => WITHOUT_WORDS[name] ?? name);
  const exampleAt = columns.indexOf("example");
  if (exampleAt !== -1 && columns.includes("exampleTranslation")) return columns;

  const translations = [...columns.keys()].filter((at) => columns[at] === "translation");
  const notOfWord = translations.filter((at) => !OF_A_WORD.test(headings[at] ?? ""));
  const ofExample =
    notOfWord.length === 1 ? notOfWord[0] : translations.find((at) => at > exampleAt);
  if (exampleAt !== -1 && translations.length === 2 && ofExample !== undefined) {
    return columns.with(ofExample, "exampleTranslation");
  }
  // In 단어, 예문, 해석 the word's meaning is missing, and 해석 must not pass for it.
  const [only = -1] = notOfWord;
  const followsExample = columns.indexOf("english") < exampleAt && exampleAt < only;
  if (
    translations.length === 1 &&
    followsExample &&
    keyword(headings[only] ?? "") !== "translation"
  ) {
    return columns.with(only, "exampleTranslation");
  }
  // An example can't be practised without its translation.
  return columns.map((name) => (name in WITHOUT_WORDS ? "" : name));
}

/** Blanks make it a sentence even in a column of words, where a child would have to type them. */
const isMarkedSentence = (text: string) => /\[.+\]/.test(text) && evidentKind(text) === "sentence";

/** Where the headings don't give the type, each row's text may. */
function typeHint(cells: Cells): TypeHint {
  const headed = KINDS.find(cells.raw("headedType"));
  const infer = (text: string) => (headed && !isMarkedSentence(text) ? headed : evidentKind(text));
  return { headed, infer };
}

export const textbookFormat: TableFormat<ItemRow> = {
  headings: HEADINGS,
  required: ["textbook", "unit", "type", "english", "translation"],
  prose: ["english", "translation", "example", "exampleTranslation"],
  arrange,
  evident(headingsOf, columns): Record<string, string> {
    if (columns.includes("type")) return {};
    const headed = columns.includes("example") ? "word" : headingsOf("english").find(KINDS.find);
    return { type: "", headedType: headed ?? "" };
  },
  parts: { sheet: "unit", file: "textbook" },
  read: (cells) => readTextbookRow(cells, typeHint(cells)),
};

export type TextbookRow = ItemRow & Placed;
