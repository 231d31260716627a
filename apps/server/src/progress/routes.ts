import { ACTIVITY_TYPES, progressId } from "@english-homework/core";
import {
  attemptBatchSchema,
  attemptReceiptSchema,
  studentProgressSchema,
  textSchema,
} from "@english-homework/core/schemas";
import { z } from "zod";
import { loadHomework } from "../assignments/homework";
import { forbidden, notFound } from "../http/errors";
import type { Routes } from "../http/routes";
import { recordAttempts } from "./record-attempts";

/** Holds a full batch in which every answer and take is as long as it may be. */
const MAX_BATCH_BYTES = 6 * 1024 * 1024;

export const progressRoutes: Routes = async (app, { context }) => {
  app.post(
    "/attempts",
    {
      config: { access: "student" },
      bodyLimit: MAX_BATCH_BYTES,
      schema: {
        summary: "Send answers, in order",
        body: attemptBatchSchema,
        response: { 200: attemptReceiptSchema },
      },
    },
    ({ user, body }) => recordAttempts(context, user, body.attempts),
  );

  app.put(
    "/progress/:id",
    {
      config: { access: "student" },
      schema: {
        summary: "Get the server's row. Progress comes from attempts alone, so a body is ignored",
        params: z.object({ id: textSchema(250) }),
        response: { 200: studentProgressSchema },
      },
    },
    async ({ user, params: { id } }) => {
      const endings = ACTIVITY_TYPES.map((type) => progressId("", user.id, type));
      const ending = endings.find((candidate) => id.endsWith(candidate));
      if (!ending) throw forbidden();
      const { activities } = await loadHomework(context, user, id.slice(0, -ending.length));
      const row = activities.find((activity) => activity.id === id);
      if (!row) throw notFound();
      return row;
    },
  );
};
