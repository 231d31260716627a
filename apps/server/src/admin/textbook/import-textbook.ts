import { academyDay, type Remark } from "@english-homework/core";
import { countOpenAssignmentsOf } from "../../assignments/open-assignments";
import type { Context } from "../../context";
import { requireAcademy } from "../academies";
import { Refusal } from "../admin-error";
import type { Admin } from "../admin-log";
import { readTable, type ImportOptions, type TableFile } from "../spreadsheets/read-table";
import { applyTextbooks, textbooksVersion } from "./apply-textbooks";
import { planTextbooks, type ClipOf } from "./plan-textbooks";
import { withStagedClips, type ClipOptions } from "./stage-clips";
import { textbookFormat } from "./textbook-format";

/** A plan is made outside its transaction, so another import or a correction can outdate it. */
const TRIES = 4;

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
    if (!options.dryRun) await clips.store(files);
    const onProgress = clips.keyByName.size > 0 ? undefined : options.onProgress;

    for (let tries = 1; ; tries++) {
      const version = await textbooksVersion(db, admin);
      const plan = await planTextbooks(db, admin.academyId, table.rows, clipOf);
      try {
        if (!options.dryRun) await applyTextbooks(context, admin, plan, version, onProgress);
        return plan;
      } catch (error) {
        const isOutdated = error instanceof Refusal && error.code === "changed_meanwhile";
        if (!isOutdated || tries === TRIES) throw error;
      }
    }
  });

  const replaced = plan.changedItems.filter((item) => item.retired);
  const count = await countOpenAssignmentsOf(db, replaced, academyDay(now(), timeZone));
  const outdated: Remark[] = count > 0 ? [{ code: "old_text", values: { count } }] : [];
  const { counts, changes } = plan;
  return { counts, changes, notes: [...table.notes, ...plan.notes, ...outdated] };
}
