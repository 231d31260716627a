import { open, rm } from "node:fs/promises";
import { dirname, resolve } from "node:path";
import { slipsPage } from "@english-homework/core/slips";
import type { Context } from "../../context";
import { packagePath } from "../../package-path";
import { requireAcademy } from "../academies";
import { AdminError } from "../admin-error";
import { plural } from "../plural";
import { publicAddressOf } from "../public-address";
import type { ImportOptions } from "../spreadsheets/read-table";
import { writeCsv } from "../spreadsheets/write-csv";
import { localClips, localTable } from "./local-files";
import { adminOf } from "./lookups";
import { printCsv, subcommand, withData } from "./support";

type Options = ImportOptions & { academy: string };

const SLIP_WORDS = {
  language: "en",
  title: "English Homework sign-ins",
  loginId: "ID",
  password: "Password",
  address: "Address",
};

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

function conclusion(amounts: string[], notes: string[], dryRun = false) {
  for (const note of notes) console.error(`Note: ${note}`);
  const summary = amounts.join(", ");
  return dryRun ? `Dry run, nothing written. It would give ${summary}.` : `Imported: ${summary}.`;
}

async function runRoster(context: Context, file: string, options: Options & { sheet?: string }) {
  const { importRoster } = await import("../roster/import-roster");
  const admin = await adminOf(context.db, options.academy);
  const academy = await requireAcademy(context.db, admin);
  const path = options.dryRun ? undefined : options.sheet;
  // Opened first: once the accounts exist, their passwords can't be shown again.
  const slipsFile = path === undefined ? undefined : await createPrivateFile(path);
  let written = false;
  try {
    const table = await localTable(file);
    const { issued, counts, notes } = await importRoster(context, admin, table, {
      ...options,
      handOver: (slips) => printCsv(writeCsv(["loginId", "name", "class", "password"], slips)),
    });
    const amounts = [
      plural(counts.newAccounts, "new account"),
      plural(counts.existingAccounts, "existing account"),
      plural(counts.newClasses, "new class", "new classes"),
      plural(counts.newEnrolments, "new enrolment"),
    ];
    const message = conclusion(amounts, notes, options.dryRun);
    if (issued.length === 0) return console.log(message);

    console.error(`${message}\nThe new passwords are shown only this once.`);
    const address = publicAddressOf(academy, context.settings);
    await slipsFile?.writeFile(slipsPage({ name: academy.name, address }, issued, SLIP_WORDS));
    written = true;
    if (slipsFile) console.error(`Open ${path} in a browser to print them.`);
  } finally {
    await slipsFile?.close();
    if (path && !written) await rm(path);
  }
}

async function runTextbook(context: Context, file: string, options: Options & { audio?: string }) {
  const { importTextbook } = await import("../textbook/import-textbook");
  const admin = await adminOf(context.db, options.academy);
  const { counts, notes } = await importTextbook(context, admin, await localTable(file), {
    ...options,
    readClip: localClips(resolve(options.audio ?? dirname(file))),
    replacesClips: Boolean(options.audio),
  });
  const amounts = [
    plural(counts.newTextbooks, "new textbook"),
    plural(counts.newUnits, "new unit"),
    plural(counts.words, "new word"),
    plural(counts.sentences, "new sentence"),
    `${plural(counts.kept, "item")} kept`,
    `${counts.retired} retired`,
  ];
  console.log(conclusion(amounts, notes, options.dryRun));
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
    "textbook, unit, type (word or sentence), english, translation, alternatives, sayAs and audio (optional)",
  )
    .option("--audio <folder>", "where the audio column's files are (default: beside the file)")
    .action(withData(runTextbook));

  return [roster, textbook];
}
