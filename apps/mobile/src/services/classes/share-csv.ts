import type { File } from "expo-file-system";
import { shareFile } from "@/services/shared-files";

export { removeSharedFiles } from "@/services/shared-files";

export function shareCsv(fileName: string, csv: string): Promise<void> {
  function write(file: File) {
    file.create();
    file.write(csv);
  }
  const kind = { mimeType: "text/csv", UTI: "public.comma-separated-values-text" };
  return shareFile(fileName, write, kind);
}
