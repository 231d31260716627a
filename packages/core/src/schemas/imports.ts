import { z } from "zod";
import { REMARK_CODES } from "../imports";
import { MAX_ITEM_LENGTH } from "../limits";
import { idSchema, textSchema } from "./common";
import { itemChangeSchema } from "./corrections";

export const remarkSchema = z.object({
  code: z.enum(REMARK_CODES),
  values: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  line: z.int().optional(),
  sheet: z.string().optional(),
});

const importChangeSchema = remarkSchema.extend({
  key: z.string().optional().describe("Set if it needs confirming: list it in `confirm`."),
  held: z.boolean().optional(),
});
export type ImportChange = z.infer<typeof importChangeSchema>;

const tableLayoutSchema = z.object({
  sheets: z.array(z.string()),
  rows: z.array(z.object({ line: z.int(), cells: z.array(z.string()) })).describe("The first few."),
  columns: z.array(z.string()).describe("What each is taken for. Empty for one that isn't used."),
  fromLine: z.int(),
});
export type TableLayout = z.infer<typeof tableLayoutSchema>;

export const importReportSchema = z.object({
  layout: tableLayoutSchema.optional(),
  counts: z.record(z.string(), z.int()),
  changes: z.array(importChangeSchema),
  notes: z.array(remarkSchema),
  issued: z
    .array(
      z.object({ loginId: z.string(), name: z.string(), class: z.string(), password: z.string() }),
    )
    .optional(),
});
export type ImportReport = z.infer<typeof importReportSchema>;

const managedItemSchema = z.object({
  id: idSchema,
  kind: z.enum(["word", "sentence"]),
  english: z.string().describe("With its blanks in brackets."),
  translation: z.string(),
  alternatives: z.array(z.string()),
  sayAs: z.string().nullable(),
  hasClip: z.boolean(),
});
export type ManagedItem = z.infer<typeof managedItemSchema>;

export const managedUnitSchema = z.object({
  id: idSchema,
  title: z.string(),
  textbook: z.string(),
  items: z.array(managedItemSchema),
});
export type ManagedUnit = z.infer<typeof managedUnitSchema>;

export const managedItemChangeSchema = itemChangeSchema.extend({
  sayAs: textSchema(MAX_ITEM_LENGTH).optional(),
  removeClip: z.boolean().optional(),
});
export type ManagedItemChange = z.infer<typeof managedItemChangeSchema>;
