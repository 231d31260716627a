import { z } from "zod";
import { MAX_PARENT_COMMENT_LENGTH } from "../limits";
import { homeworkSchema } from "./assignments";
import {
  activityTypeSchema,
  daySchema,
  idSchema,
  instantSchema,
  nearDaySchema,
  pageQuerySchema,
  scoreSchema,
  textSchema,
} from "./common";
import { progressSchema } from "./progress";
import { quotedItemSchema } from "./textbooks";

export const reportAssignmentSchema = homeworkSchema.extend({
  activities: z.array(progressSchema),
  score: scoreSchema.nullable().describe("The mean of its finished activities."),
  late: z.boolean(),
});
export type ReportAssignment = z.infer<typeof reportAssignmentSchema>;

export const wrongItemSchema = z.object({
  id: idSchema,
  assignmentId: idSchema,
  activityType: activityTypeSchema,
  item: quotedItemSchema,
  answer: z.string(),
  score: scoreSchema,
  flagged: z.boolean().describe("A composition that differs from the model answer."),
  createdAt: instantSchema,
});
export type WrongItem = z.infer<typeof wrongItemSchema>;

export const hardSentenceSchema = z.object({
  sentenceId: idSchema,
  english: z.string(),
  translation: z.string(),
  averageScore: scoreSchema,
  failedTakes: z.int(),
});
export type HardSentence = z.infer<typeof hardSentenceSchema>;

export const trendPointSchema = z.object({ date: daySchema, score: scoreSchema });
export type TrendPoint = z.infer<typeof trendPointSchema>;

const skillScoresSchema = z.partialRecord(activityTypeSchema, scoreSchema);

export const reportSummarySchema = z.object({
  assigned: z.int().describe("Assignments due in the range, but not excused."),
  finished: z.int(),
  onTime: z.int(),
  stillOpen: z.int().describe("Unfinished ones that can still be done on time."),
  averageScore: scoreSchema.nullable().describe("The mean of the finished activities."),
  skills: skillScoresSchema,
});
export type ReportSummary = z.infer<typeof reportSummarySchema>;

const reportedStudentSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  englishName: z.string().nullable(),
});

const rangeFields = {
  from: nearDaySchema.optional().describe("By default, 180 days before `to`."),
  to: nearDaySchema.optional().describe("By default, today."),
};

/** `GET /students/:id/report`. `limit` and `before` page its assignments. */
export const reportQuerySchema = pageQuerySchema.extend(rangeFields);
export type ReportQuery = z.infer<typeof reportQuerySchema>;

export const studentReportSchema = z.object({
  student: reportedStudentSchema,
  classId: idSchema.describe("One in which the teacher teaches the student now."),
  summary: reportSummarySchema,
  assignments: z.array(reportAssignmentSchema).describe("All of them, unless a range is given."),
  wrongItems: z.array(wrongItemSchema).describe("From the teacher's own classes only."),
  hardSentences: z.array(hardSentenceSchema),
  trend: z.array(trendPointSchema).describe("Oldest first."),
});
export type StudentReport = z.infer<typeof studentReportSchema>;

/** `GET /classes/:id/parent-reports` */
export const parentReportsQuerySchema = z.object({
  ...rangeFields,
  studentId: idSchema.optional().describe("Gives only this child's."),
});
export type ParentReportsQuery = z.infer<typeof parentReportsQuerySchema>;

const toPractiseSchema = z.array(z.object({ english: z.string(), translation: z.string() }));

const parentReportSchema = z.object({
  student: reportedStudentSchema,
  className: z.string(),
  summary: reportSummarySchema,
  previousSkills: skillScoresSchema,
  trend: z.array(trendPointSchema),
  words: toPractiseSchema,
  sentences: toPractiseSchema,
  comment: z.string(),
});
export type ParentReport = z.infer<typeof parentReportSchema>;

const daysSchema = z.object({ from: daySchema, to: daySchema });

export const parentReportsSchema = daysSchema.extend({
  previous: daysSchema.describe("The period that `previousSkills` covers."),
  reports: z.array(parentReportSchema),
});
export type ParentReports = z.infer<typeof parentReportsSchema>;

/** `PUT /classes/:id/parent-reports/:studentId` */
export const parentCommentSchema = daysSchema
  .extend({ comment: textSchema(MAX_PARENT_COMMENT_LENGTH) })
  .refine(({ from, to }) => from <= to, "`from` is after `to`");
export type ParentComment = z.infer<typeof parentCommentSchema>;
