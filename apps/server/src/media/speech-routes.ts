import { speechEndpoints } from "@english-homework/core/endpoints";
import { requireAcademyItem } from "../audio/academy-item";
import { serving } from "../http/serving";
import type { MediaRoutes } from "./media-workers";
import { readUpload } from "../audio/upload";

export const speechRoutes: MediaRoutes = async (app, { context, workers }) => {
  const serve = serving(app, speechEndpoints);
  serve(
    "POST /speech/score",
    async ({ body, user }) => {
      const sentence = { id: body.sentenceId, kind: "sentence" } as const;
      const { english } = await requireAcademyItem(context.db, sentence, user.academyId);
      return { recognisedText: await workers.recognise(body.audio, english) };
    },
    { preValidation: readUpload },
  );
};
