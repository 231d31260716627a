import { Directory, File, Paths } from "expo-file-system";
import { shareAsync, type SharingOptions } from "expo-sharing";

const folder = () => new Directory(Paths.cache, "exports");

/** Exports name students, so none outlasts the next export or the teacher's sign-out. */
export function removeSharedFiles(): void {
  if (folder().exists) folder().delete();
}

/** Opens the share sheet. The file stays, as Android's receiver reads it after the sheet has closed. */
export async function shareFile(
  fileName: string,
  write: (file: File) => void | Promise<void>,
  kind: Pick<SharingOptions, "mimeType" | "UTI">,
): Promise<void> {
  removeSharedFiles();
  folder().create({ intermediates: true });
  const file = new File(folder(), fileName);
  await write(file);
  await shareAsync(file.uri, { ...kind, dialogTitle: fileName });
}
