import { dirname, resolve } from "node:path";
import { academyDay } from "@english-homework/core";
import { countOpenAssignmentsOf } from "../../assignments/open-assignments";
import type { Context } from "../../context";
import { chunksOf } from "../../db/chunks";
import type { Database } from "../../db/database";
import { writeTransaction } from "../../db/transactions";
import { requireAcademy } from "../academies";
import { plural } from "../plural";
import { readTable, type ImportOptions } from "../sheets/read-table";
import { planTextbooks, type ClipOf, type TextbookPlan } from "./plan-textbooks";
import { withStagedClips } from "./stage-clips";
import { textbookFormat } from "./textbook-format";

export interface TextbookOptions extends ImportOptions {
  audio?: string;
}

export async function importTextbook(
  { db, files, now }: Context,
  file: string,
  options: TextbookOptions,
) {
  const { academy, audio, dryRun } = options;
  const { timeZone } = await requireAcademy(db, academy);
  const { rows, problems, notes } = await readTable(file, textbookFormat, options);

  const folder = resolve(audio ?? dirname(file));
  const plan = await withStagedClips(folder, rows, problems, async (clips) => {
    problems.refuseIfAny();
    // Without --audio the import is about text, so an empty cell leaves an item's clip alone.
    const clipOf: ClipOf = (row) => clips.keyByName.get(row.audio) ?? (audio ? null : undefined);
    if (dryRun) return planTextbooks(db, academy, rows, clipOf);

    await clips.store(files);
    return writeTransaction(db, async (trx) => {
      await requireAcademy(trx, academy);
      const plan = await planTextbooks(trx, academy, rows, clipOf);
      await applyPlan(trx, plan);
      return plan;
    });
  });

  const { newUnits, words, sentences, kept, retired } = plan.counts;
  const summary = [
    plural(plan.textbooks.length, "new textbook"),
    plural(newUnits, "new unit"),
    plural(words, "new word"),
    plural(sentences, "new sentence"),
    `${plural(kept, "item")} kept`,
    `${retired} retired`,
  ].join(", ");
  const repeats = plan.repeats.map(({ line }) =>
    problems.describe(line, "left out, because its unit already has the same row"),
  );
  const corrected = plan.corrected.map(({ line, english, translation }) =>
    problems.describe(line, `was corrected in the app, and stays so: ${english} / ${translation}`),
  );
  const replaced = plan.items.filter((item) => item.retired);
  const open = await countOpenAssignmentsOf(db, replaced, academyDay(now(), timeZone));
  const outdated = open > 0 ? [describeOldText(open)] : [];
  return { summary, notes: [...notes, ...repeats, ...corrected, ...outdated] };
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
  for (const chunk of chunksOf(plan.items)) {
    await trx
      .insertInto("items")
      .values(chunk)
      .onConflict((conflict) =>
        conflict.column("id").doUpdateSet(({ ref }) => ({
          position: ref("excluded.position"),
          audioKey: ref("excluded.audioKey"),
          retired: ref("excluded.retired"),
        })),
      )
      .execute();
  }
}
