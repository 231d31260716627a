import { open, rm } from "node:fs/promises";
import type { Context } from "../../context";
import { packagePath } from "../../package-path";
import { requireAcademy } from "../academies";
import { AdminError } from "../admin-error";
import { passwordSheet } from "../password-sheet";
import type { ImportOptions } from "../sheets/read-table";
import { writeCsv } from "../sheets/write-csv";
import type { TextbookOptions } from "../textbook/import-textbook";
import { printCsv, subcommand, withData } from "./support";

function importCommand(kind: string, description: string, example: string, columns: string) {
  return subcommand(`import-${kind}`, description, example)
    .argument("<file>", "a CSV, TSV or XLSX file")
    .requiredOption("--academy <id>", "the academy to import into")
    .option("--dry-run", "check the file and say what would change")
    .option("--encoding <name>", "of a text file that is not Unicode; euc-kr for Korean Excel")
    .option("--worksheet <name>", "which sheet of a workbook, where several have the columns")
    .addHelpText("after", `\nColumns: ${columns}\nTemplate: ${templatePath(kind)}`);
}

function templatePath(kind: string): string {
  return packagePath("templates", `${kind}.csv`);
}

function conclusion({ summary, notes }: { summary: string; notes: string[] }, dryRun = false) {
  for (const note of notes) console.error(`Note: ${note}`);
  return dryRun ? `Dry run, nothing written. It would give ${summary}.` : `Imported: ${summary}.`;
}

async function runRoster(
  context: Context,
  file: string,
  options: ImportOptions & { sheet?: string },
) {
  const { importRoster } = await import("../roster/import-roster");
  const academy = await requireAcademy(context.db, options.academy);
  const path = options.dryRun ? undefined : options.sheet;
  // Opened first: once the accounts exist, their passwords can't be shown again.
  const sheet = path === undefined ? undefined : await createPrivateFile(path);
  let written = false;
  try {
    const { issued, ...outcome } = await importRoster(context, file, options);
    const message = conclusion(outcome, options.dryRun);
    if (issued.length === 0) return console.log(message);

    printCsv(writeCsv(["loginId", "name", "class", "password"], issued));
    console.error(`${message}\nThe new passwords are shown only this once.`);
    await sheet?.writeFile(passwordSheet(academy.name, issued));
    written = true;
    if (sheet) console.error(`Open ${path} in a browser to print them.`);
  } finally {
    await sheet?.close();
    if (path && !written) await rm(path);
  }
}

function createPrivateFile(path: string) {
  return open(path, "wx", 0o600).catch((error: NodeJS.ErrnoException) => {
    const cause = error.code === "EEXIST" ? "it already exists" : error.message;
    throw new AdminError(`Can't write ${path}: ${cause}. Nothing was imported.`);
  });
}

export function importCommands() {
  const roster = importCommand(
    "roster",
    "Add people and classes from a file, and print the new passwords once",
    "roster.xlsx --academy sunrise --sheet passwords.html",
    "loginId, name, role (student or teacher), class, password (optional)",
  )
    .option("--sheet <file.html>", "also write the new passwords as slips to print and cut")
    .action(withData(runRoster));

  const textbook = importCommand(
    "textbook",
    "Add or update textbook units from a file",
    "book.csv --academy sunrise --audio clips",
    "textbook, unit, type (word or sentence), english, translation, alternatives and audio (optional)",
  )
    .option("--audio <folder>", "where the audio column's files are (default: beside the file)")
    .action(
      withData(async (context, file: string, options: TextbookOptions) => {
        const { importTextbook } = await import("../textbook/import-textbook");
        console.log(conclusion(await importTextbook(context, file, options), options.dryRun));
      }),
    );

  return [roster, textbook];
}
