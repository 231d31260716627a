import { academyDay, type Remark } from "@english-homework/core";
import { countOpenAssignmentsOf } from "../../assignments/open-assignments";
import type { Context } from "../../context";
import { chunksOf } from "../../db/chunks";
import type { Database } from "../../db/database";
import { requireAcademy } from "../academies";
import type { Admin } from "../admin-log";
import { readTable, type ImportOptions, type TableFile } from "../spreadsheets/read-table";
import { STEP_ROWS } from "../steps/pack";
import { writeImport } from "../steps/write-import";
import { textbookSteps } from "./apply-textbooks";
import { planTextbooks, type ClipOf } from "./plan-textbooks";
import { withStagedClips, type ClipOptions } from "./stage-clips";
import { textbookFormat } from "./textbook-format";

export type TextbookOptions = ImportOptions & ClipOptions;

export async function importTextbook(
  context: Context,
  admin: Admin,
  file: TableFile,
  options: TextbookOptions,
) {
  const { db, files, now } = context;
  const { timeZone } = await requireAcademy(db, admin);
  const table = await readTable(file, textbookFormat, options);

  const plan = await withStagedClips(table, options, async (clips) => {
    table.problems.refuseIfAny();
    const withoutClip = options.replacesClips ? null : undefined;
    const clipOf: ClipOf = (row) => clips.keyByName.get(row.audio) ?? withoutClip;
    const plan = () => planTextbooks(db, admin.academyId, table.rows, clipOf);
    if (options.dryRun) return plan();
    await clips.store(files);
    return writeImport(context, admin, {
      versionOf: (db) => textbooksVersion(db, admin),
      plan,
      stepsOf: (plan) => [
        ...textbookSteps(plan).map((textbook) => ({ textbook })),
        ...chunksOf(plan.shares, STEP_ROWS).map((counts) => ({
          action: "textbook_imported" as const,
          counts,
        })),
      ],
      onProgress: clips.keyByName.size > 0 ? undefined : options.onProgress,
    });
  });

  const replaced = plan.changedItems.filter((item) => item.retired);
  const count = await countOpenAssignmentsOf(db, replaced, academyDay(now(), timeZone));
  const outdated: Remark[] = count > 0 ? [{ code: "old_text", values: { count } }] : [];
  const { counts, changes } = plan;
  return { counts, changes, notes: [...table.notes, ...plan.notes, ...outdated] };
}

/** Changes with an import, a correction, a new sound or a removal. */
async function textbooksVersion(db: Database, { academyId }: Admin): Promise<string> {
  const imports = await db
    .selectFrom("adminLog")
    .select(({ fn }) => fn.max("seq").as("last"))
    .where((entry) => entry.and({ academyId, action: "textbook_imported" }))
    .execute();
  const units = await db
    .selectFrom("units")
    .innerJoin("textbooks", "textbooks.id", "units.textbookId")
    .select(({ fn }) => fn.sum("keyVersion").as("corrections"))
    .where("academyId", "=", academyId)
    .execute();
  return JSON.stringify([imports, units]);
}
