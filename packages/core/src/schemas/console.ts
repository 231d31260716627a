import { z } from "zod";
import { ACCOUNT_ROLES, LOG_ACTIONS, MAX_NAME_LENGTH } from "../administration";
import { MAX_LOGIN_ID_LENGTH } from "../limits";
import { passwordChangeSchema } from "./accounts";
import { daySchema, idSchema, instantSchema, scoreSchema, textSchema } from "./common";

export const nameSchema = textSchema(MAX_NAME_LENGTH);

export const setupSchema = z.object({
  token: textSchema(200).describe("What follows # in the link that `serve` printed."),
  academyName: nameSchema,
  timeZone: textSchema(100),
  displayName: nameSchema,
  loginId: textSchema(MAX_LOGIN_ID_LENGTH),
  password: passwordChangeSchema.shape.newPassword,
});
export type Setup = z.infer<typeof setupSchema>;

export const consoleSessionSchema = z.object({ accessToken: z.string() });

const classNameSchema = z.object({ id: idSchema, name: z.string() });
const personNameSchema = z.object({
  id: idSchema,
  loginId: z.string(),
  displayName: z.string(),
  englishName: z.string().nullable(),
});
export type PersonName = z.infer<typeof personNameSchema>;

export const consoleProfileSchema = z.object({
  id: idSchema,
  loginId: z.string(),
  displayName: z.string(),
  academy: z.object({
    id: idSchema,
    name: z.string(),
    timeZone: z.string(),
    publicUrl: z.string().nullable().describe("The academy's own setting."),
    address: z.string().nullable().describe("What slips show: that setting, or else the server's."),
  }),
  deletionRequests: z.int(),
});
export type ConsoleProfile = z.infer<typeof consoleProfileSchema>;

export const personSchema = personNameSchema.extend({
  role: z.enum(ACCOUNT_ROLES),
  active: z.boolean(),
  deletionRequestedAt: instantSchema.nullable(),
  classes: z.array(classNameSchema),
});
export type Person = z.infer<typeof personSchema>;

export const namesSchema = z.object({
  displayName: nameSchema,
  englishName: nameSchema.optional(),
});

export const managedClassSchema = classNameSchema.extend({
  archived: z.boolean(),
  studentCount: z.int().describe("Without those whose accounts are disabled."),
  leadTeacher: personNameSchema.nullable(),
  coTeachers: z.array(personNameSchema),
});
export type ManagedClass = z.infer<typeof managedClassSchema>;

export const academyOverviewSchema = z.object({
  from: daySchema.describe("This week's Monday."),
  to: daySchema.describe("Today."),
  classes: z.array(
    managedClassSchema.extend({
      completion: scoreSchema.nullable().describe("Of the homework due between the two days."),
      recordingsWaiting: z.int(),
    }),
  ),
  idleStudents: z.array(
    personNameSchema.extend({
      classNames: z.array(z.string()),
      lastAnswerAt: instantSchema.nullable(),
    }),
  ),
  lastBackupAt: instantSchema.nullable(),
  hasTeacher: z.boolean(),
  hasTextbook: z.boolean(),
  hasHomework: z.boolean(),
  untrustedProxy: z
    .string()
    .nullable()
    .describe(
      "The address of a proxy that hid the caller's, because `TRUST_PROXY` doesn't name it.",
    ),
});
export type AcademyOverview = z.infer<typeof academyOverviewSchema>;

export const logEntrySchema = z.object({
  id: idSchema,
  at: instantSchema,
  action: z.enum(LOG_ACTIONS),
  admin: z.string().nullable().describe("The console account's name. Null for a command."),
  systemUser: z.string().nullable(),
  person: personNameSchema.nullable().describe("Null if it concerns nobody, or someone erased."),
  particulars: z.record(z.string(), z.union([z.string(), z.number()])),
});
export type LogEntry = z.infer<typeof logEntrySchema>;
