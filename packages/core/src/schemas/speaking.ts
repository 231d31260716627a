import { z } from "zod";
import { idSchema, instantSchema, scoreSchema } from "./common";
import { quotedItemSchema } from "./textbooks";

const missedWordSchema = z.object({
  word: z.string(),
  english: z.string().describe("The sentence in which it was last missed."),
  missedTakes: z.int(),
  takes: z.int().describe("Of sentences that have the word."),
});
export type MissedWord = z.infer<typeof missedWordSchema>;

/** `GET /students/:id/speaking` */
export const speakingNotesSchema = z.object({
  missedWords: z.array(missedWordSchema),
  unheardCount: z.int().describe("Counted answers whose best take the server never heard."),
  unheard: z
    .array(
      z.object({
        id: idSchema,
        assignmentId: idSchema,
        item: quotedItemSchema,
        score: scoreSchema,
        createdAt: instantSchema,
      }),
    )
    .describe("The latest of them."),
});
export type SpeakingNotes = z.infer<typeof speakingNotesSchema>;
