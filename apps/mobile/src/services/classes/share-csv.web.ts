/** Safari starts reading the file a while after the click. */
const KEEP_FILE_MS = 60_000;

/** A download is the user's own file. */
export function removeSharedFiles(): void {}

export async function shareCsv(fileName: string, csv: string): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([csv], { type: "text/csv;charset=utf-8" }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_FILE_MS);
}
