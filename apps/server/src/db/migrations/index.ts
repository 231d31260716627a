import type { Migration } from "kysely";
import { initialSchema } from "./001-initial-schema";

/** They run in the order of their names. Each module after the first exports `up`. */
export async function loadMigrations(postgres: boolean): Promise<Record<string, Migration>> {
  return {
    "001-initial-schema": initialSchema(postgres),
    "002-corrections": await import("./002-corrections"),
    "003-speaking": await import("./003-speaking"),
    "004-voice": await import("./004-voice"),
    "005-vocabulary-tests": await import("./005-vocabulary-tests"),
    "006-console": await import("./006-console"),
    "007-term": await import("./007-term"),
    "008-safety": await import("./008-safety"),
    "009-reports": await import("./009-reports"),
  };
}
