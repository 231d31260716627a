import {
  idParamsSchema,
  recordingCountsSchema,
  recordingFieldsSchema,
  recordingSchema,
  recordingsQuerySchema,
  reviewSchema,
  seenCommentsSchema,
} from "@english-homework/core/schemas";
import { z } from "zod";
import type { MediaRoutes } from "../media/media-workers";
import { audioPart, readUpload } from "../audio/upload";
import { noContent } from "../http/routes";
import { countRecordings, listRecordings, markCommentsSeen, requireRecording } from "./queries";
import { reviewRecording } from "./review-recording";
import { submitRecording } from "./submit-recording";

export const recordingRoutes: MediaRoutes = async (app, { context, workers }) => {
  const { db } = context;

  app.post(
    "/recordings",
    {
      config: { access: "student" },
      preValidation: readUpload,
      schema: {
        summary: "Submit a take to the teacher. Repeating an id makes no second one",
        consumes: ["multipart/form-data"],
        body: recordingFieldsSchema.extend(audioPart),
        response: { 200: recordingSchema },
      },
    },
    ({ body, user }) =>
      submitRecording(context, user, body, () => workers.prepareRecording(body.audio)),
  );

  app.get(
    "/recordings",
    {
      schema: {
        summary: "A student's own recordings, or those of a teacher's classes, newest first",
        querystring: recordingsQuerySchema,
        response: { 200: z.array(recordingSchema) },
      },
    },
    ({ query, user }) => listRecordings(db, user, query),
  );

  app.get(
    "/recordings/counts",
    {
      schema: {
        summary: "How many recordings await review, and which comments are new",
        response: { 200: recordingCountsSchema },
      },
    },
    ({ user }) => countRecordings(db, user),
  );

  app.post(
    "/recordings/seen",
    {
      config: { access: "student" },
      schema: { summary: "Mark comments as seen", body: seenCommentsSchema, response: noContent },
    },
    async ({ body, user }, reply) => {
      await markCommentsSeen(db, user.id, body.ids);
      return reply.code(204).send();
    },
  );

  app.get(
    "/recordings/:id",
    {
      schema: {
        summary: "One recording",
        params: idParamsSchema,
        response: { 200: recordingSchema },
      },
    },
    ({ params, user }) => requireRecording(db, user, params.id),
  );

  app.patch(
    "/recordings/:id",
    {
      config: { access: "teacher" },
      schema: {
        summary: "Comment on a recording and mark it reviewed",
        params: idParamsSchema,
        body: reviewSchema,
        response: { 200: recordingSchema },
      },
    },
    ({ params, body, user }) => reviewRecording(context, user, params.id, body),
  );
};
