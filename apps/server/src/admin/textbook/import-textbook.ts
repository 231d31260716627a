import { academyDay } from "@english-homework/core";
import { countOpenAssignmentsOf } from "../../assignments/open-assignments";
import type { Context } from "../../context";
import { chunksOf } from "../../db/chunks";
import type { Database } from "../../db/database";
import { raiseKeyVersion } from "../../textbooks/key-version";
import { requireAcademy } from "../academies";
import { loggedTransaction, type Admin } from "../admin-log";
import { plural } from "../plural";
import { readTable, type ImportOptions, type TableFile } from "../spreadsheets/read-table";
import { planTextbooks, type ClipOf, type TextbookPlan } from "./plan-textbooks";
import { withStagedClips, type ReadClip } from "./stage-clips";
import { textbookFormat } from "./textbook-format";

export interface TextbookOptions extends ImportOptions {
  readClip: ReadClip;
  /** Whether an empty `audio` cell removes an item's clip. Otherwise the clip stays. */
  replacesClips?: boolean;
}

export async function importTextbook(
  context: Context,
  admin: Admin,
  file: TableFile,
  options: TextbookOptions,
) {
  const { db, files, now } = context;
  const { id: academy, timeZone } = await requireAcademy(db, admin);
  const { rows, problems, notes } = await readTable(file, textbookFormat, options);

  const plan = await withStagedClips(options.readClip, rows, problems, async (clips) => {
    problems.refuseIfAny();
    const withoutClip = options.replacesClips ? null : undefined;
    const clipOf: ClipOf = (row) => clips.keyByName.get(row.audio) ?? withoutClip;
    if (options.dryRun) return planTextbooks(db, academy, rows, clipOf);

    await clips.store(files);
    return loggedTransaction(context, admin, async (trx, log) => {
      await requireAcademy(trx, admin);
      const plan = await planTextbooks(trx, academy, rows, clipOf);
      await applyPlan(trx, plan);
      await log("textbook_imported", plan.counts);
      return plan;
    });
  });

  const repeats = plan.repeats.map(({ line }) =>
    problems.describe(line, "left out, because its unit already has the same row"),
  );
  const corrected = plan.corrected.map(({ line, english, translation }) =>
    problems.describe(line, `was corrected in the app, and stays so: ${english} / ${translation}`),
  );
  const replaced = plan.items.filter((item) => item.retired);
  const open = await countOpenAssignmentsOf(db, replaced, academyDay(now(), timeZone));
  const outdated = open > 0 ? [describeOldText(open)] : [];
  const counts = { ...plan.counts, newTextbooks: plan.textbooks.length };
  return { counts, notes: [...notes, ...repeats, ...corrected, ...outdated] };
}

function describeOldText(count: number): string {
  return (
    `${plural(count, "open assignment")} ${count === 1 ? "keeps" : "keep"} the old text of items ` +
    'that this file changes. To correct it there, a teacher uses "Fix the textbook" in the app.'
  );
}

async function applyPlan(trx: Database, plan: TextbookPlan): Promise<void> {
  for (const chunk of chunksOf(plan.textbooks)) {
    await trx.insertInto("textbooks").values(chunk).execute();
  }
  for (const chunk of chunksOf(plan.units)) {
    await trx
      .insertInto("units")
      .values(chunk)
      .onConflict((conflict) =>
        conflict.column("id").doUpdateSet(({ ref }) => ({ position: ref("excluded.position") })),
      )
      .execute();
  }
  for (const unitId of plan.unitsWithNewSound) await raiseKeyVersion(trx, unitId);
  for (const chunk of chunksOf(plan.items)) {
    await trx
      .insertInto("items")
      .values(chunk)
      .onConflict((conflict) =>
        conflict.column("id").doUpdateSet(({ ref }) => ({
          position: ref("excluded.position"),
          sayAs: ref("excluded.sayAs"),
          audioKey: ref("excluded.audioKey"),
          retired: ref("excluded.retired"),
        })),
      )
      .execute();
  }
}
