import { recognitionSchema, speechFieldsSchema } from "../schemas";
import { filePart, type Endpoints } from "./endpoint";

export const speechEndpoints = {
  "POST /speech/score": {
    summary: "Recognise a reading of a sentence. The audio is not stored",
    form: speechFieldsSchema.extend({ audio: filePart }),
    reply: recognitionSchema,
  },
} satisfies Endpoints;
