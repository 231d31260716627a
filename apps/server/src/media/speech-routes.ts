import { speechEndpoints } from "@english-homework/core/endpoints";
import type { FastifyReply } from "fastify";
import { requireAcademyItem } from "../audio/academy-item";
import { serving } from "../http/serving";
import type { MediaRoutes } from "./media-workers";
import { readUpload } from "../audio/upload";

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
      return workers.recognise({ audio: body.audio, sentence: english, owner: user.id, signal });
    },
    { preValidation: readUpload },
  );
  serve("POST /speech/prepare", async () => void workers.prepareScoring());
};
