import { z } from "zod";
import { MAX_AUDIO_MS, MAX_COMMENT_LENGTH, MAX_PAGE_SIZE } from "../limits";
import {
  englishNameSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  scoreSchema,
  textSchema,
} from "./common";

/** `POST /speech/score`, beside the `audio` part. */
export const speechFieldsSchema = z.object({ sentenceId: idSchema });
export const recognitionSchema = z.object({
  recognisedText: z.string().describe("Empty when there was no speech."),
  unclearWords: z
    .array(z.int())
    .describe("The sentence's words, counted from 0, that passed only narrowly."),
});
export type Recognition = z.infer<typeof recognitionSchema>;

/** `POST /recordings`, beside the `audio` part. */
export const recordingFieldsSchema = z.object({
  id: idSchema.optional(),
  sentenceId: idSchema,
  assignmentId: idSchema,
  durationMs: z.coerce
    .number()
    .int()
    .min(0)
    .max(MAX_AUDIO_MS)
    .describe("Not stored: the server measures the audio."),
  recordedAt: instantSchema.optional(),
  autoScore: z.coerce.number().int().min(0).max(100),
});
export type RecordingFields = z.infer<typeof recordingFieldsSchema>;

export const recordingStatusSchema = z.enum(["submitted", "reviewed"]);
export type RecordingStatus = z.infer<typeof recordingStatusSchema>;

export const recordingSchema = z.object({
  id: idSchema,
  studentId: idSchema,
  studentName: z.string(),
  studentEnglishName: englishNameSchema,
  teacherId: idSchema.nullable().describe("The class's current lead teacher."),
  academyId: z.string(),
  classId: idSchema,
  className: z.string(),
  assignmentId: idSchema,
  sentenceId: idSchema,
  english: z.string(),
  durationMs: z.int(),
  autoScore: scoreSchema,
  unheard: z.boolean().describe("The server never gave this audio that score."),
  passed: z.boolean().describe("A teacher gave the student full marks for the sentence."),
  status: recordingStatusSchema,
  comment: z.string().nullable(),
  createdAt: instantSchema,
  reviewedAt: instantSchema.nullable(),
});
export type Recording = z.infer<typeof recordingSchema>;

/** `GET /recordings` */
export const recordingsQuerySchema = pageQuerySchema.extend({
  status: recordingStatusSchema.optional(),
  classId: idSchema.optional(),
  order: z.enum(["newest", "oldest"]).default("newest").describe("Which come first."),
});
export type RecordingsQuery = z.infer<typeof recordingsQuerySchema>;

/** `GET /recordings/counts`: a teacher's queue, and a student's comments not yet seen. */
export const recordingCountsSchema = z.object({
  submitted: z.int(),
  newCommentIds: z.array(idSchema),
});
export type RecordingCounts = z.infer<typeof recordingCountsSchema>;

/** `POST /recordings/seen`: the student has been shown these recordings' comments. */
export const seenCommentsSchema = z.object({ ids: z.array(idSchema).max(MAX_PAGE_SIZE) });

/** `PATCH /recordings/:id` */
export const reviewSchema = z.object({
  comment: textSchema(MAX_COMMENT_LENGTH).nullish(),
  replaces: textSchema(MAX_COMMENT_LENGTH)
    .nullish()
    .describe("The comment as the sender last saw it. Needed to remove one."),
  status: z.literal("reviewed"),
});
export type Review = z.infer<typeof reviewSchema>;

/** `GET /recordings/:id/playback` */
export const playbackSchema = z.object({ url: z.string() });
export type Playback = z.infer<typeof playbackSchema>;
