import { z } from "zod";
import {
  acceptedAnswerSchema,
  assignedItemsSchema,
  correctionReceiptSchema,
  flaggedAnswersSchema,
  itemChangeSchema,
  judgedAnswerSchema,
  pageQuerySchema,
  recordingSchema,
  sentenceSchema,
  vocabWordSchema,
} from "../schemas";
import type { Endpoints } from "./endpoint";

export const correctionEndpoints = {
  "POST /assignments/:id/accepted-answers": {
    summary: "Accept an answer, and re-mark everyone who gave it in this assignment",
    description:
      "A repeat gets the same `id`. Refused with 400 `not_typed` for a flip card or a reading, 400 `empty_answer`, or 422 `too_many_accepted` past 100 for the item. A result that is right by a teacher's word carries `accepted`.",
    access: "teacher",
    body: judgedAnswerSchema,
    reply: correctionReceiptSchema,
  },
  "GET /accepted-answers": {
    summary: "The answers that the academy's teachers have accepted, latest first",
    access: "teacher",
    query: pageQuerySchema,
    reply: z.array(acceptedAnswerSchema),
  },
  "DELETE /accepted-answers/:id": {
    summary: "Remove an accepted answer, and re-mark the assignment in which it was accepted",
    access: "teacher",
    reply: correctionReceiptSchema,
  },
  "POST /accepted-answers/remove": {
    summary: "Remove an accepted answer wherever it was accepted, and re-mark those assignments",
    description:
      "Reaches the item's earlier and later imports too, where they ask the same thing. Succeeds if none is left.",
    access: "teacher",
    body: judgedAnswerSchema,
  },
  "GET /flagged-answers": {
    summary: "Compositions that differ from the book and await the teacher, grouped by answer",
    access: "teacher",
    query: pageQuerySchema.pick({ limit: true }),
    reply: flaggedAnswersSchema,
  },
  "POST /assignments/:id/kept-answers": {
    summary: "Keep an answer as wrong, which takes it off the flagged list",
    access: "teacher",
    body: judgedAnswerSchema,
    reply: correctionReceiptSchema,
  },
  "DELETE /kept-answers/:id": {
    summary: "Put an answer that was kept as wrong back on the flagged list",
    access: "teacher",
    reply: correctionReceiptSchema,
  },
  "GET /assignments/:id/items": {
    summary: "An assignment's words and sentences, as its students have them",
    access: "teacher",
    reply: assignedItemsSchema,
  },
  "PATCH /sentences/:id": {
    summary: "Correct a sentence in the textbook, and in the homework that holds it",
    description:
      "For a teacher of a class that was given it. Brackets are optional. Refused with 422 `bad_blanks` for brackets that mark no whole word, `not_english`, or `blank_count_changed` if a blank's word is gone or assigned homework would get another number of blanks.",
    access: "teacher",
    body: itemChangeSchema,
    reply: sentenceSchema,
  },
  "PATCH /words/:id": {
    summary: "Correct a word in the textbook, and in the homework that holds it",
    description: "For a teacher of a class that was given it.",
    access: "teacher",
    body: itemChangeSchema,
    reply: vocabWordSchema,
  },
  "PUT /recordings/:id/pass": {
    summary: "Give this student full marks for the recording's sentence, in that assignment",
    access: "teacher",
    reply: recordingSchema,
  },
  "DELETE /recordings/:id/pass": {
    summary: "Undo that",
    access: "teacher",
    reply: recordingSchema,
  },
} satisfies Endpoints;
