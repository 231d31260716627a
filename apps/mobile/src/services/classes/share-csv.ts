import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

const folder = () => new Directory(Paths.cache, "exports");

/** Exports name students, so none outlasts the next export or the teacher's sign-out. */
export function removeSharedFiles(): void {
  if (folder().exists) folder().delete();
}

/** Opens the share sheet. The file stays, as Android's receiver reads it after the sheet has closed. */
export async function shareCsv(fileName: string, csv: string): Promise<void> {
  removeSharedFiles();
  const file = new File(folder(), fileName);
  file.create({ intermediates: true });
  file.write(csv);
  await shareAsync(file.uri, {
    mimeType: "text/csv",
    UTI: "public.comma-separated-values-text",
    dialogTitle: fileName,
  });
}
