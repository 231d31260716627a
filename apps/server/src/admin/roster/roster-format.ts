import { MAX_LOGIN_ID_LENGTH, MAX_NAME_LENGTH, MAX_PASSWORD_LENGTH } from "@english-homework/core";
import { z } from "zod";
import { oneOf, optionalText, requiredText } from "../spreadsheets/cell-schemas";
import { keyword } from "../spreadsheets/grid";

const row = z.object({
  loginId: requiredText(MAX_LOGIN_ID_LENGTH).refine(
    (id) => !/^\d[.,]\d+E\+\d+$/.test(id),
    "is a long number that Excel has rounded. Format the column as Text and type it again",
  ),
  name: requiredText(MAX_NAME_LENGTH),
  role: oneOf(["student", "teacher"]),
  class: optionalText(MAX_NAME_LENGTH),
  password: z
    .string()
    .max(MAX_PASSWORD_LENGTH, `is longer than ${MAX_PASSWORD_LENGTH} characters`)
    .regex(/^[^\t\r\n]*$/, "has a tab or line break, which can't be typed at sign-in"),
  // As `list users` writes it, so that its output never brings a closed account back to life.
  status: z.string().transform(keyword),
});

export const rosterFormat = {
  required: ["loginId", "name", "role", "class"],
  optional: ["password", "status"],
  row,
};

export type RosterRow = z.output<typeof row> & { line: number };
