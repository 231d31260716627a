import multipart from "@fastify/multipart";
import type { Routes } from "./http/routes";
import { playbackRoutes } from "./recordings/playback-routes";
import { recordingRoutes } from "./recordings/routes";
import { speechRoutes } from "./media/speech-routes";
import { createMediaWorkers } from "./media/media-workers";
import { clipRoutes } from "./media/clip-routes";
import { UPLOAD_LIMITS } from "./audio/upload";

/** Every route that takes or gives audio. They share the workers and the limits on uploads. */
export const mediaRoutes: Routes = async (app, { context }) => {
  const workers = createMediaWorkers(context.settings.speechWorkers);
  app.addHook("onClose", workers.close);
  await app.register(multipart, { limits: UPLOAD_LIMITS });
  for (const routes of [clipRoutes, speechRoutes, recordingRoutes, playbackRoutes]) {
    await app.register(routes, { context, workers });
  }
};
