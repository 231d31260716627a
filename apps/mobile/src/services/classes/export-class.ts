import type { Figures, LiveClass } from "@/types/classes";
import { shareCsv } from "./share-csv";

export async function exportClass(
  { name, day, students }: LiveClass,
  figures: Figures,
  scopeTitle: string,
): Promise<void> {
  const { classCsv, csvFileName } = await import("@/utils/classes/class-csv");
  await shareCsv(csvFileName(day, name, scopeTitle), classCsv(students, figures));
}
