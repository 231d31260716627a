import { ACTIVITY_TYPES, progressId } from "@english-homework/core";
import { progressEndpoints } from "@english-homework/core/endpoints";
import { loadHomework } from "../assignments/homework";
import { forbidden, notFound } from "../http/errors";
import type { Routes } from "../http/routes";
import { serving } from "../http/serving";
import { rememberHomework } from "./recent-homework";
import { recordAttempts } from "./record-attempts";

/** Holds a full batch in which every answer and take is as long as it may be. */
const MAX_BATCH_BYTES = 6 * 1024 * 1024;

export const progressRoutes: Routes = async (app, { context }) => {
  const msSince = (time?: string) => (time ? context.now().getTime() - Date.parse(time) : 0);
  const recent = rememberHomework(context);
  const serve = serving(app, progressEndpoints);
  serve(
    "POST /attempts",
    ({ user, sessionId, body }) =>
      recordAttempts(context, user, body.attempts, {
        sessionId,
        recent,
        clockBehindMs: msSince(body.sentAt),
      }),
    { bodyLimit: MAX_BATCH_BYTES, config: { checksSession: true } },
  );

  serve("PUT /progress/:id", async ({ user, params: { id } }) => {
    const endings = ACTIVITY_TYPES.map((type) => progressId("", user.id, type));
    const ending = endings.find((candidate) => id.endsWith(candidate));
    if (!ending) throw forbidden();
    const { activities } = await loadHomework(context, user, id.slice(0, -ending.length));
    const row = activities.find((activity) => activity.id === id);
    if (!row) throw notFound();
    return row;
  });
};
