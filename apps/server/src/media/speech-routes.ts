import { scoreTake } from "@english-homework/core";
import { speechEndpoints } from "@english-homework/core/endpoints";
import type { FastifyReply } from "fastify";
import { requireAcademyItem } from "../audio/academy-item";
import { serving } from "../http/serving";
import { noteHeardTakes } from "../speech/heard-takes";
import type { MediaRoutes } from "./media-workers";
import { AUDIO_UPLOAD } from "../audio/upload";

function abortedOnClose({ raw }: FastifyReply): AbortSignal {
  const closing = new AbortController();
  if (raw.destroyed) closing.abort();
  raw.once("close", () => closing.abort());
  return closing.signal;
}

export const speechRoutes: MediaRoutes = async (app, { context, workers }) => {
  const serve = serving(app, speechEndpoints);
  serve(
    "POST /speech/score",
    async ({ body, user }, reply) => {
      const sentence = { id: body.sentenceId, kind: "sentence" } as const;
      const { english } = await requireAcademyItem(context.db, sentence, user.academyId);
      const signal = abortedOnClose(reply);
      const { audio, sentenceId } = body;
      const heard = await workers.recognise({ audio, sentence: english, owner: user.id, signal });
      const text = heard.recognisedText;
      if (text !== "" && user.role === "student") {
        const { score } = scoreTake(english, text);
        await noteHeardTakes(context, user.id, [{ sentenceId, audio, text, score }]);
      }
      return heard;
    },
    AUDIO_UPLOAD,
  );
  serve("POST /speech/prepare", async () => workers.prepareScoring());
};
