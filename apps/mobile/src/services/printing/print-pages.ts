import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareFile } from "@/services/shared-files";
import type { Printable } from "@/types/printing";
import { fileNameOf } from "@/utils/file-name";

const A4_IN_POINTS = { width: 595, height: 842 };

/** Makes a PDF, and opens the share sheet, which also offers printing. */
export async function printPages({ title, style, body }: Printable): Promise<void> {
  const html = `<!doctype html><meta charset="utf-8">
    <style>@page { size: A4; margin: 0 } body { margin: 0 } ${style}</style>${body}`;
  const { uri } = await printToFileAsync({ html, ...A4_IN_POINTS });
  await shareFile(fileNameOf(title, "pdf"), (file) => new File(uri).move(file), {
    mimeType: "application/pdf",
    UTI: "com.adobe.pdf",
  });
}

/** A phone's PDF goes with the other shared files. */
export function removePrintedPages(): void {}
