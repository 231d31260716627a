import type { LogAction } from "@english-homework/core";
import type { Generated } from "kysely";
import type { Json, Time } from "./columns";

export interface AdminLogTable {
  seq: Generated<number>;
  academyId: string;
  at: Time;
  /** The console account. A command has none, and gives the operating system's user instead. */
  adminId: string | null;
  systemUser: string | null;
  action: LogAction;
  /** Whom it concerns. Erasing them deletes the row, so no other row may name them. */
  personId: string | null;
  particulars: Json;
}

/** A long import, until its last step is applied. */
export interface ImportsTable extends Pick<
  AdminLogTable,
  "academyId" | "at" | "adminId" | "systemUser"
> {
  id: string;
  state: "storing" | "accepted" | "dropped";
}

export interface AdminLogTables {
  adminLog: AdminLogTable;
  imports: ImportsTable;
  importSteps: { seq: Generated<number>; importId: string; step: Json };
}
