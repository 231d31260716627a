import { recordingEndpoints } from "@english-homework/core/endpoints";
import { serving } from "../http/serving";
import type { MediaRoutes } from "../media/media-workers";
import { AUDIO_UPLOAD } from "../audio/upload";
import { countRecordings, listRecordings, markCommentsSeen, requireRecording } from "./queries";
import { listRecentComments, reviewRecording } from "./review-recording";
import { submitRecording } from "./submit-recording";

export const recordingRoutes: MediaRoutes = async (app, { context, workers }) => {
  const serve = serving(app, recordingEndpoints);
  const { db } = context;

  serve(
    "POST /recordings",
    ({ body, user }) => submitRecording(context, user, body, workers.prepareRecording),
    AUDIO_UPLOAD,
  );

  serve("GET /recordings", ({ query, user }) => listRecordings(db, user, query));

  serve("GET /recordings/counts", ({ user }) => countRecordings(db, user));

  serve("GET /recordings/recent-comments", ({ user }) => listRecentComments(db, user.id));

  serve("POST /recordings/seen", ({ body, user }) => markCommentsSeen(db, user.id, body.ids));

  serve("GET /recordings/:id", ({ params, user }) => requireRecording(db, user, params.id));

  serve("PATCH /recordings/:id", ({ params, body, user }) =>
    reviewRecording(context, user, params.id, body),
  );
};
