import { open, rm } from "node:fs/promises";
import { dirname, resolve } from "node:path";
import { slipsPage } from "@english-homework/core/slips";
import { InvalidArgumentError, Option } from "commander";
import type { Context } from "../../context";
import { packagePath } from "../../package-path";
import { requireAcademy } from "../academies";
import { AdminError } from "../admin-error";
import { plural } from "../plural";
import { publicAddressOf } from "../public-address";
import type { ImportOptions } from "../spreadsheets/read-table";
import { writeCsv } from "../spreadsheets/write-csv";
import { conclusion } from "./import-report";
import { localClips, localTable } from "./local-files";
import { adminOf } from "./lookups";
import { printCsv, subcommand, withData } from "./support";

type Options = ImportOptions & { academy: string };
type RosterOptions = Options &
  Partial<Record<"sheet" | "role" | "class", string>> &
  Partial<Record<"confirm" | "keepClasses" | "matchClasses", boolean>>;
type TextbookOptions = Options & Partial<Record<"audio" | "textbook" | "unit" | "type", string>>;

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
    .option("--columns <names>", "the columns in order, with commas between; - skips one")
    .option("--from-line <n>", "with --columns: the first line to import", lineNumber)
    .addHelpText("after", `\nColumns: ${columns}\nTemplate: ${templatePath(kind)}`);
}

function lineNumber(text: string): number {
  if (/^[1-9]\d*$/.test(text)) return Number(text);
  throw new InvalidArgumentError("Give a line number, from 1.");
}

function templatePath(kind: string): string {
  return packagePath("templates", `${kind}.csv`);
}

async function runRoster(context: Context, file: string, options: RosterOptions) {
  const { importRoster } = await import("../roster/import-roster");
  const admin = await adminOf(context.db, options.academy);
  const academy = await requireAcademy(context.db, admin);
  const path = options.dryRun ? undefined : options.sheet;
  // Opened first: once the accounts exist, their passwords can't be shown again.
  const slipsFile = path === undefined ? undefined : await createPrivateFile(path);
  let [printed, written] = [false, false];
  try {
    const table = await localTable(file);
    const report = await importRoster(context, admin, table, {
      ...options,
      given: { role: options.role, class: options.class },
      classPolicy: options.matchClasses ? "match" : options.keepClasses ? "keep" : "ask",
      async handOver(slips) {
        await printCsv(writeCsv(["loginId", "name", "class", "password"], slips));
        printed = true;
      },
    });
    const { issued, counts } = report;
    const amounts = [
      plural(counts.newAccounts, "new account"),
      plural(counts.existingAccounts, "existing account"),
      plural(counts.newClasses, "new class", "new classes"),
      plural(counts.newEnrolments, "new enrolment"),
    ];
    const message = conclusion(file, amounts, report, options.dryRun);
    if (!printed) return console.log(message);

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

async function runTextbook(context: Context, file: string, options: TextbookOptions) {
  const { importTextbook } = await import("../textbook/import-textbook");
  const admin = await adminOf(context.db, options.academy);
  const report = await importTextbook(context, admin, await localTable(file), {
    ...options,
    given: { textbook: options.textbook, unit: options.unit, type: options.type },
    readClip: localClips(resolve(options.audio ?? dirname(file))),
    replacesClips: Boolean(options.audio),
  });
  const { counts } = report;
  const amounts = [
    plural(counts.newTextbooks, "new textbook"),
    plural(counts.newUnits, "new unit"),
    plural(counts.words, "new word"),
    plural(counts.sentences, "new sentence"),
    `${plural(counts.kept, "item")} kept`,
    `${counts.retired} retired`,
  ];
  console.log(conclusion(file, amounts, report, options.dryRun));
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
    "loginId, name, role (student or teacher), class; optional: englishName, password, status",
  )
    .option("--sheet <file.html>", "also write the new passwords as slips to print and cut")
    .option("--role <role>", "student or teacher, for rows that don't say")
    .option("--class <name>", "for rows that name no class")
    .option("--confirm", "also make the changes that would be held back")
    .option("--keep-classes", "add students to the file's classes, and take them out of none")
    .addOption(
      new Option("--match-classes", "make every class match the file, for a new term").conflicts(
        "keepClasses",
      ),
    )
    .action(withData(runRoster));

  const textbook = importCommand(
    "textbook",
    "Add or update textbook units from a file",
    "book.csv --academy sunrise --audio clips",
    "textbook, unit, type (word or sentence), english, translation; optional: example, exampleTranslation, alternatives, sayAs, audio",
  )
    .option("--audio <folder>", "where the audio column's files are (default: beside the file)")
    .option("--textbook <title>", "for rows that name no textbook")
    .option("--unit <title>", "for rows that name no unit")
    .option("--type <type>", "word or sentence, for rows that don't say")
    .action(withData(runTextbook));

  return [roster, textbook];
}
