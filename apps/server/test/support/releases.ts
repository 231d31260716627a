import { cpSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { packagePath } from "../../src/package-path";
import type { FreshData } from "./fresh-data";

/** The day after every release's fixture was made: its access token has expired, and no more. */
export const DAY_AFTER_FIXTURES = "2027-03-11T08:00:00.000Z";

export const releases = (): string[] =>
  readdirSync(packagePath("fixtures"), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => name);

/** Opening a data folder upgrades it, so only a copy is ever opened. */
export function copyOfData(release: string): FreshData {
  const DATA_DIR = mkdtempSync(join(tmpdir(), "homework-release-"));
  cpSync(packagePath("fixtures", release, "data"), DATA_DIR, { recursive: true });
  return { env: { DATA_DIR }, remove: async () => rmSync(DATA_DIR, { recursive: true }) };
}
