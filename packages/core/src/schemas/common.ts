import { z } from "zod";
import { DEFAULT_PAGE_SIZE, MAX_ID_LENGTH, MAX_PAGE_SIZE } from "../limits";
import { ACTIVITY_TYPES } from "../teaching";

/** An id is a segment of an address, where `.` and `..` would name another route. */
export const idSchema = z
  .string()
  .max(MAX_ID_LENGTH)
  .regex(/^[\w:-][\w.:-]*$/, "Use letters, digits and . : _ -, with no dot first");

/** PostgreSQL cannot store NUL, and nobody types it. */
export function textSchema(maxLength: number) {
  return z
    .string()
    .max(maxLength)
    .refine((text) => !text.includes("\0"), "Text cannot contain NUL");
}

export const daySchema = z.iso.date();
/** For a day that others are counted from, so that those have four-digit years too. */
export const nearDaySchema = daySchema.regex(/^2/, "must be in the years 2000 to 2999");
export const instantSchema = z.iso.datetime({ offset: true });
export const scoreSchema = z.int().min(0).max(100);
export const activityTypeSchema = z.enum(ACTIVITY_TYPES);
export const idParamsSchema = z.object({ id: idSchema });

/** Pages run from newest to oldest. `before` is the id of the last entry of the previous page. */
export const pageQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
  before: idSchema.optional(),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export const apiErrorSchema = z.object({ code: z.string(), message: z.string() });
export type ApiErrorBody = z.infer<typeof apiErrorSchema>;

/** Beside a student's name, wherever a teacher sees it. */
export const englishNameSchema = z.string().nullish();
