import type { Generated } from "kysely";
import type { Json } from "./columns";

export interface SecretsTable {
  name: string;
  value: string;
}

/** Users whose access or lists changed in the last minute. Every server polls it. */
export interface ChangesTable {
  seq: Generated<number>;
  userIds: Json;
}

export interface HousekeepingTables {
  secrets: SecretsTable;
  changes: ChangesTable;
}
