import { setTimeout } from "node:timers/promises";
import { splitWords } from "@english-homework/core";
import { clipQuerySchema, idParamsSchema, wordParamsSchema } from "@english-homework/core/schemas";
import { requireAcademyItem } from "../audio/academy-item";
import { sendAudio } from "../audio/send-audio";
import { busy, notFound } from "../http/errors";
import { utteranceOf, type Utterance } from "../textbooks/utterance";
import { startVoice } from "../voice/start-voice";
import { PoolBusy } from "../workers/worker-pool";
import type { MediaRoutes } from "./media-workers";

/** The app would take 15 s of silence for a lost connection. The clip is still made. */
const LATER_WAIT_MS = 10_000;
const RETRY_AFTER_SECONDS = 5;

export const clipRoutes: MediaRoutes = async (app, { context, workers }) => {
  const { clips, close } = await startVoice(context, {
    isServerBusy: workers.isScoring,
    report: (error) => app.log.error(error, "A clip could not be made ahead"),
  });
  app.addHook("onClose", close);

  async function synthesised(utterance: Utterance, isForLater = false): Promise<string> {
    const made = clips
      .keyOf(utterance, isForLater ? "stored" : "wanted")
      .catch((error: unknown) => {
        if (!(error instanceof PoolBusy)) throw error;
      });
    const limit = isForLater ? [setTimeout(LATER_WAIT_MS, undefined, { ref: false })] : [];
    const key = await Promise.race([made, ...limit]);
    if (!key) throw busy(RETRY_AFTER_SECONDS);
    return key;
  }

  for (const kind of ["sentence", "word"] as const) {
    app.get(
      `/${kind}s/:id/audio`,
      {
        schema: {
          summary: `A ${kind}'s clip: the academy's own, or else a synthesised one`,
          description: "With `for=later` it yields to other clips, and may get 503 `busy`.",
          params: idParamsSchema,
          querystring: clipQuerySchema,
        },
      },
      async ({ params, query, user }, reply) => {
        const item = await requireAcademyItem(context.db, { id: params.id, kind }, user.academyId);
        const key = item.audioKey ?? (await synthesised(utteranceOf(item), query.for === "later"));
        return sendAudio(reply, context.files, key);
      },
    );

    app.get(
      `/admin/api/${kind}s/:id/audio`,
      {
        config: { access: "admin" },
        schema: { summary: `A ${kind}'s clip, for the console`, params: idParamsSchema },
      },
      async ({ params, admin }, reply) => {
        const item = await requireAcademyItem(context.db, { id: params.id, kind }, admin.academyId);
        const key = item.audioKey ?? (await synthesised(utteranceOf(item)));
        return sendAudio(reply, context.files, key);
      },
    );
  }

  app.get(
    "/sentences/:id/words/:index/audio",
    {
      schema: {
        summary: "One word of a sentence, synthesised as it is said there",
        params: wordParamsSchema,
      },
    },
    async ({ params: { id, index }, user }, reply) => {
      const item = await requireAcademyItem(context.db, { id, kind: "sentence" }, user.academyId);
      if (index >= splitWords(item.english).length) throw notFound();
      const key = await synthesised({ ...utteranceOf(item), wordIndex: index });
      return sendAudio(reply, context.files, key);
    },
  );
};
