import { z } from "zod";
import { CLASS_POLICIES } from "../imports";
import {
  idSchema,
  importReportSchema,
  instantSchema,
  managedItemChangeSchema,
  managedUnitSchema,
  nameSchema,
  textbookSchema,
  textSchema,
} from "../schemas";
import type { Endpoints } from "./endpoint";

const access = "admin";

/** A file of a form, which the server has put on disk. */
export interface SavedFile {
  name: string;
  path: string;
}
const savedFile = z
  .custom<SavedFile>(
    (part) => typeof part === "object" && part !== null && !Array.isArray(part),
    "must be a file",
  )
  .meta({ type: "string", format: "binary" });
const savedFiles = z.union([savedFile, z.array(savedFile)]);

const columns = textSchema(2000).optional();
const tableForm = z.object({
  file: savedFile,
  dryRun: z.stringbool().optional(),
  encoding: textSchema(40).optional(),
  worksheet: nameSchema.optional(),
  columns: columns.describe("Their names in order, with commas between."),
  assumedColumns: columns.describe("The same, for use only if there is no header."),
  fromLine: z.coerce.number().int().min(1).optional(),
});

export const consoleImportEndpoints = {
  "POST /admin/api/imports/roster": {
    summary: "Check or import a roster",
    access,
    form: tableForm.extend({
      role: nameSchema.optional(),
      class: nameSchema.optional(),
      classPolicy: z.enum(CLASS_POLICIES).optional(),
      confirm: textSchema(1_000_000).optional().describe("Keys of held changes, one a line."),
    }),
    reply: importReportSchema,
  },
  "POST /admin/api/imports/textbook": {
    summary: "Check or import a textbook",
    access,
    form: tableForm.extend({
      textbook: nameSchema.optional(),
      unit: nameSchema.optional(),
      type: nameSchema.optional(),
      clips: savedFiles.optional().describe("The files that the audio column names."),
    }),
    reply: importReportSchema,
  },
  "POST /admin/api/units/:id/cuts": {
    summary: "Find a unit's items in its track, and change nothing",
    access,
    form: z.object({ file: savedFile }),
    reply: z.array(z.object({ itemId: idSchema, mp3: z.base64() })),
  },
  "POST /admin/api/units/:id/clips": {
    summary: "Give a unit's items their clips",
    access,
    form: z.object({
      clips: savedFiles,
      itemIds: textSchema(100_000).describe("One for each clip, with commas between."),
    }),
    reply: z.object({ clips: z.int() }),
  },
} satisfies Endpoints;

export const consoleTextbookEndpoints = {
  "GET /admin/api/textbooks": {
    summary: "The academy's textbooks, the voice in use and the last backup",
    access,
    reply: z.object({
      textbooks: z.array(textbookSchema),
      voice: z.enum(["natural", "packaged"]),
      lastBackupAt: instantSchema.nullable(),
    }),
  },
  "GET /admin/api/units/:id": { summary: "A unit's items", access, reply: managedUnitSchema },
  "DELETE /admin/api/units/:id": {
    summary: "Take a unit out of use. Assigned homework stays",
    access,
  },
  "PATCH /admin/api/items/:id": {
    summary: "Correct a word or sentence, in assigned homework too",
    access,
    body: managedItemChangeSchema,
  },
} satisfies Endpoints;
