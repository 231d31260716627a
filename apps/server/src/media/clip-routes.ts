import { idParamsSchema } from "@english-homework/core/schemas";
import { requireAcademyItem } from "../audio/academy-item";
import type { MediaRoutes } from "./media-workers";
import { sendAudio } from "../audio/send-audio";
import { synthesisedClips } from "../voice/synthesised-clips";

export const clipRoutes: MediaRoutes = async (app, { context, workers }) => {
  const synthesisedClipOf = synthesisedClips(context.files, workers.speakAsMp3);

  for (const kind of ["sentence", "word"] as const) {
    app.get(
      `/${kind}s/:id/audio`,
      {
        schema: {
          summary: `A ${kind}'s clip: the academy's own, or else a synthesised one`,
          params: idParamsSchema,
        },
      },
      async ({ params, user }, reply) => {
        const item = await requireAcademyItem(context.db, { id: params.id, kind }, user.academyId);
        const key = item.audioKey ?? (await synthesisedClipOf(item.english));
        return sendAudio(reply, context.files, key);
      },
    );
  }
};
