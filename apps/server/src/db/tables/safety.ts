import type { Day } from "@english-homework/core";

/** What is true of this one installation, and so is never copied to another. */
interface ServerFactsTable {
  name: "databaseId" | "filesPlace" | "lastBackupAt";
  value: string;
}

/** An erased account's row stays until nothing of the person is left anywhere. */
interface UnfinishedErasuresTable {
  userId: string;
  /** `copies` are files and daily backups. `traces` lie in the database's unused space. */
  remains: "copies" | "traces";
}

/** How much a student has stored today. */
interface AllowancesTable {
  studentId: string;
  kind: "practice" | "recordings";
  day: Day;
  usedBytes: number;
}

export interface SafetyTables {
  serverFacts: ServerFactsTable;
  unfinishedErasures: UnfinishedErasuresTable;
  allowances: AllowancesTable;
}
