import type { ItemKind } from "@english-homework/core";
import type { Flag, Json } from "./columns";

export interface TextbooksTable {
  id: string;
  academyId: string;
  title: string;
}

export interface UnitsTable {
  id: string;
  textbookId: string;
  position: number;
  title: string;
  /** Rises with each correction to its items, so that copies of their answer keys can be checked. */
  keyVersion: number;
}

/** Words and sentences. An import retires a row and adds another; only a correction changes one. */
export interface ItemsTable {
  id: string;
  unitId: string;
  kind: ItemKind;
  position: number;
  english: string;
  translation: string;
  blankWordIndexes: Json;
  signedBlanks: Json;
  alternatives: Json;
  /** The first of the rows whose place this one has taken. */
  originId: string | null;
  /** How the voice says it, where the textbook gives a way. */
  sayAs: string | null;
  /** The academy's own clip in the file store. */
  audioKey: string | null;
  retired: Flag;
}

export interface TextbookTables {
  textbooks: TextbooksTable;
  units: UnitsTable;
  items: ItemsTable;
  /** One row: the voice of the server that started last. */
  voices: { id: string };
}
