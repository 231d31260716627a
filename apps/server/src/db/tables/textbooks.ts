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
}

/** Words and sentences. Their text never changes: an import retires a row and adds another. */
export interface ItemsTable {
  id: string;
  unitId: string;
  kind: ItemKind;
  position: number;
  english: string;
  translation: string;
  blankWordIndexes: Json;
  /** The academy's own clip in the file store. */
  audioKey: string | null;
  retired: Flag;
}

export interface TextbookTables {
  textbooks: TextbooksTable;
  units: UnitsTable;
  items: ItemsTable;
}
