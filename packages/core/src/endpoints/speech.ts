import { recognitionSchema, speechFieldsSchema } from "../schemas";
import { filePart, type Endpoints } from "./endpoint";

export const speechEndpoints = {
  "POST /speech/score": {
    summary: "Recognise a reading of a sentence. The audio is not stored",
    form: speechFieldsSchema.extend({ audio: filePart }),
    reply: recognitionSchema,
  },
  "POST /speech/prepare": {
    summary: "Start loading the recogniser, so that a take sent soon does not wait for it",
    access: "student",
  },
} satisfies Endpoints;
