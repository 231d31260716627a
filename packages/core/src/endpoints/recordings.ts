import { z } from "zod";
import {
  playbackSchema,
  recordingCountsSchema,
  recordingFieldsSchema,
  recordingSchema,
  recordingsQuerySchema,
  reviewSchema,
  seenCommentsSchema,
} from "../schemas";
import { filePart, type Endpoints } from "./endpoint";

export const recordingEndpoints = {
  "POST /recordings": {
    summary: "Submit a take to the teacher. Repeating an id makes no second one",
    description: "For 30 days, a leaver can send takes whose `recordedAt` is before they left.",
    access: "student",
    form: recordingFieldsSchema.extend({ audio: filePart }),
    reply: recordingSchema,
  },
  "GET /recordings": {
    summary: "A student's own recordings, or those of a teacher's classes",
    query: recordingsQuerySchema,
    reply: z.array(recordingSchema),
  },
  "GET /recordings/counts": {
    summary: "How many recordings await review, and which comments are new",
    reply: recordingCountsSchema,
  },
  "GET /recordings/recent-comments": {
    summary: "The comments that the teacher has sent most often lately",
    access: "teacher",
    reply: z.array(z.string()),
  },
  "POST /recordings/seen": {
    summary: "Mark comments as seen",
    access: "student",
    body: seenCommentsSchema,
  },
  "GET /recordings/:id": { summary: "One recording", reply: recordingSchema },
  "PATCH /recordings/:id": {
    summary: "Comment on a recording and mark it reviewed",
    description:
      "`replaces` is the comment as last seen. Removing a comment needs it, and a stale one gets 409 `comment_changed`.",
    access: "teacher",
    body: reviewSchema,
    reply: recordingSchema,
  },
  "GET /recordings/:id/playback": {
    summary: "A link to a recording's audio that lasts 60 seconds",
    reply: playbackSchema,
  },
} satisfies Endpoints;
