import { academyDay, academyTime } from "@english-homework/core";
import type { ClassExport } from "@/types/classes";
import { shareCsv } from "./share-csv";

export async function exportClass(
  { liveClass: { name, day, students }, figures, scopeTitle, asOf }: ClassExport,
  timeZone: string,
): Promise<void> {
  const [{ classCsv }, { csvFileName }] = await Promise.all([
    import("@/utils/classes/class-csv"),
    import("@/utils/csv"),
  ]);
  const moment =
    asOf === undefined ? undefined : `${academyDay(asOf, timeZone)} ${academyTime(asOf, timeZone)}`;
  await shareCsv(csvFileName(day, name, scopeTitle), classCsv(students, figures, moment));
}
