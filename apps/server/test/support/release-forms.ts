import { packagePath } from "../../src/package-path";
import { runAdmin } from "./admin/admin-console";
import { freshData } from "./fresh-data";
import { copyOfData } from "./releases";

async function restoredBackup(release: string) {
  const data = await freshData();
  await runAdmin(data.env, "restore", packagePath("fixtures", release, "backup"));
  return data;
}

/** The two ways in which a release's data comes to a later one. */
export const FORMS_OF_DATA = [
  ["data folder", copyOfData],
  ["backup", restoredBackup],
] as const;
