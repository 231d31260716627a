import { assignmentSchema, excusalSchema, laterDateSchema } from "../schemas";
import type { Endpoints } from "./endpoint";

const change = { access: "teacher", reply: assignmentSchema } as const;

/** Each is followed by its undo. */
export const endingWorkEndpoints = {
  "POST /assignments/:id/close": {
    ...change,
    summary: "Take an assignment off Today, keeping its scores",
  },
  "DELETE /assignments/:id/close": { ...change, summary: "Reopen a closed assignment" },
  "POST /assignments/:id/excuse": {
    ...change,
    summary: "Excuse one student from an assignment, or from one of its activities",
    body: excusalSchema,
  },
  "DELETE /assignments/:id/excuse": { ...change, summary: "Undo an excusal", query: excusalSchema },
  "POST /assignments/:id/extend": {
    ...change,
    summary: "Give one student a later date",
    body: laterDateSchema,
  },
  "DELETE /assignments/:id/extend": {
    ...change,
    summary: "Give one student the class's date again",
    query: laterDateSchema.pick({ studentId: true }),
  },
} satisfies Endpoints;
