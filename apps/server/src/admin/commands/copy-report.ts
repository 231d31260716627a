import { plural } from "../plural";

export interface Copied {
  rows: number;
  files: number;
  missingFiles: string[];
}

export function amountOf({ rows, files }: Copied): string {
  return `${plural(rows, "row")} and ${plural(files, "audio file")}`;
}

export function noteMissing({ missingFiles }: Pick<Copied, "missingFiles">): void {
  for (const key of missingFiles) console.error(`The audio file ${key} is missing.`);
}

/** A backup that lacks a file is kept, but a script must not take it for a whole one. */
export function reportBackup(copied: Copied, folder: string): void {
  console.log(`Backed up ${amountOf(copied)} to ${folder}.`);
  noteMissing(copied);
  if (copied.missingFiles.length > 0) process.exitCode = 1;
}
