import { recognitionSchema, speechFieldsSchema } from "@english-homework/core/schemas";
import { requireAcademyItem } from "../audio/academy-item";
import type { MediaRoutes } from "./media-workers";
import { audioPart, readUpload } from "../audio/upload";

export const speechRoutes: MediaRoutes = async (app, { context, workers }) => {
  app.post(
    "/speech/score",
    {
      preValidation: readUpload,
      schema: {
        summary: "Recognise a reading of a sentence. The audio is not stored",
        consumes: ["multipart/form-data"],
        body: speechFieldsSchema.extend(audioPart),
        response: { 200: recognitionSchema },
      },
    },
    async ({ body, user }) => {
      const sentence = { id: body.sentenceId, kind: "sentence" } as const;
      const { english } = await requireAcademyItem(context.db, sentence, user.academyId);
      return { recognisedText: await workers.recognise(body.audio, english) };
    },
  );
};
