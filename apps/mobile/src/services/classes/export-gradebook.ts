import type { Gradebook } from "@english-homework/core";
import type { DayRange } from "@/utils/day-ranges";
import { shareCsv } from "./share-csv";

export async function exportGradebook(
  gradebook: Gradebook,
  className: string,
  { from, to }: DayRange,
) {
  const [{ gradebookCsv }, { csvFileName }] = await Promise.all([
    import("@/utils/gradebook/gradebook-csv"),
    import("@/utils/csv"),
  ]);
  await shareCsv(csvFileName(from, to, className), gradebookCsv(gradebook));
}
