import { z } from "zod";
import { ACCOUNT_ROLES } from "../administration";
import { MAX_LOGIN_ID_LENGTH } from "../limits";
import {
  academyOverviewSchema,
  consoleProfileSchema,
  consoleSessionSchema,
  credentialsSchema,
  idSchema,
  logEntrySchema,
  managedClassSchema,
  nameSchema,
  namesSchema,
  pageQuerySchema,
  passwordChangeSchema,
  personSchema,
  setupSchema,
  textSchema,
} from "../schemas";
import type { Endpoints } from "./endpoint";

const access = "admin";
const skipToday = z.boolean().optional().describe("Leaves out the homework that is due today.");
const students = z.object({ studentIds: z.array(idSchema).min(1).max(1000) });
const teacher = z.object({ teacherId: idSchema });

export const consoleAcademyEndpoints = {
  "POST /admin/api/setup": {
    summary: "Create the first academy and its console account",
    access: "public",
    body: setupSchema,
    reply: consoleSessionSchema,
  },
  "POST /admin/api/login": {
    summary: "Sign in to the console",
    access: "public",
    body: credentialsSchema,
    reply: consoleSessionSchema,
  },
  "POST /admin/api/logout": { summary: "Sign out of the console", access },
  "GET /admin/api/me": { summary: "The console account", access, reply: consoleProfileSchema },
  "POST /admin/api/password": {
    summary: "Change the console account's own password",
    access,
    body: passwordChangeSchema,
  },
  "PUT /admin/api/academy": {
    summary: "Set the academy's name and public address",
    access,
    body: z.object({ name: nameSchema, publicUrl: textSchema(300) }),
  },
  "GET /admin/api/overview": { summary: "This week", access, reply: academyOverviewSchema },
  "GET /admin/api/log": {
    summary: "Changes made in the console or by command, newest first",
    access,
    query: pageQuerySchema.extend({
      before: z
        .string()
        .regex(/^\d{1,15}$/)
        .optional(),
      personId: idSchema.optional(),
    }),
    reply: z.array(logEntrySchema),
  },
} satisfies Endpoints;

export const consolePeopleEndpoints = {
  "GET /admin/api/people": {
    summary: "Find people by name or ID, in order of name",
    access,
    query: pageQuerySchema.extend({
      search: nameSchema.optional(),
      role: z.enum(ACCOUNT_ROLES).optional(),
      status: z.enum(["active", "disabled", "deletionRequested"]).optional(),
    }),
    reply: z.object({ total: z.int(), people: z.array(personSchema) }),
  },
  "GET /admin/api/people/:id": { summary: "One person", access, reply: personSchema },
  "POST /admin/api/people": {
    summary: "Add a person, and a student to a class",
    access,
    body: namesSchema.extend({
      loginId: textSchema(MAX_LOGIN_ID_LENGTH),
      role: z.enum(ACCOUNT_ROLES),
      classId: idSchema.optional(),
      skipToday,
    }),
    reply: z.object({ person: personSchema, password: z.string() }),
  },
  "PUT /admin/api/people/:id/names": { summary: "Rename a person", access, body: namesSchema },
  "PUT /admin/api/people/:id/active": {
    summary: "Disable or enable an account",
    access,
    body: z.object({ active: z.boolean() }),
  },
  "POST /admin/api/people/:id/reset-password": {
    summary: "Give a person a new password, and sign them out",
    access,
    reply: z.object({ password: z.string() }),
  },
  "POST /admin/api/people/:id/cancel-deletion": { summary: "Cancel a deletion request", access },
  "POST /admin/api/people/:id/erase": {
    summary: "Erase a person for good",
    access,
    body: z.object({ name: nameSchema.describe("Their name, typed to confirm.") }),
  },
} satisfies Endpoints;

export const consoleClassEndpoints = {
  "GET /admin/api/classes": { summary: "All classes", access, reply: z.array(managedClassSchema) },
  "GET /admin/api/classes/:id/students": {
    summary: "A class's students",
    access,
    reply: z.array(personSchema),
  },
  "POST /admin/api/classes": {
    summary: "Add a class",
    access,
    body: z.object({ name: nameSchema, teacherId: idSchema.optional() }),
    reply: z.object({ id: idSchema }),
  },
  "PUT /admin/api/classes/:id/name": {
    summary: "Rename a class",
    access,
    body: z.object({ name: nameSchema }),
  },
  "PUT /admin/api/classes/:id/archived": {
    summary: "Archive or restore a class",
    access,
    body: z.object({ archived: z.boolean() }),
  },
  "POST /admin/api/classes/:id/enrol": {
    summary: "Put students in a class",
    access,
    body: students.extend({ skipToday }),
  },
  "POST /admin/api/classes/:id/unenrol": {
    summary: "Take students out of a class",
    access,
    body: students,
  },
  "POST /admin/api/classes/:id/move": {
    summary: "Move students to another class",
    access,
    body: students.extend({ toClassId: idSchema, skipToday }),
  },
  "PUT /admin/api/classes/:id/lead-teacher": {
    summary: "Name a class's lead teacher",
    access,
    body: teacher,
  },
  "POST /admin/api/classes/:id/co-teachers": { summary: "Add a co-teacher", access, body: teacher },
  "DELETE /admin/api/classes/:id/co-teachers/:teacherId": {
    summary: "Remove a co-teacher",
    access,
  },
} satisfies Endpoints;
