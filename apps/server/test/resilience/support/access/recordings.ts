import { playbackPath } from "../../../../src/recordings/playback-links";
import { about, plain, type AccessRows, type Example } from "../access-rows";

const newTake: Example = ({ take, audio }) => ({ body: { ...take, audio } });
const seenComment: Example = ({ recording }) => ({ body: { ids: [recording.id] } });
const review = about("recording", { status: "reviewed", comment: "A private comment" });
/** Properly signed even for those who could never get one, so that only the access check is left. */
const signedLink: Example = ({ server, recording: { id } }, caller) => {
  const viewerId = caller?.id ?? "nobody";
  const [expiresAt, file] = playbackPath(server.context, { id, viewerId }, "m4a")
    .split("/")
    .slice(-2);
  return { params: { id, viewerId, expiresAt, file } };
};
const SIGNED_LINK = "GET /recordings/:id/audio/:viewerId/:expiresAt/:file";

// prettier-ignore
export const rows: AccessRows = {
  //                                  anon owner mate teach other for.S for.T off
  "POST /recordings":                [[401, 200, 200, 403, 403, 403, 403, 401], newTake],
  "GET /recordings":                 [[401, 200, 200, 200, 200, 200, 200, 401], plain],
  "GET /recordings/counts":          [[401, 200, 200, 200, 200, 200, 200, 401], plain],
  "GET /recordings/recent-comments": [[401, 403, 403, 200, 200, 403, 200, 401], plain],
  "POST /recordings/seen":           [[401, 204, 204, 403, 403, 204, 403, 401], seenComment],
  "GET /recordings/:id":             [[401, 200, 403, 200, 403, 403, 403, 401], about("recording")],
  "PATCH /recordings/:id":           [[401, 403, 403, 200, 403, 403, 403, 401], review],
  "PUT /recordings/:id/pass":        [[401, 403, 403, 200, 403, 403, 403, 401], about("recording")],
  "DELETE /recordings/:id/pass":     [[401, 403, 403, 200, 403, 403, 403, 401], about("recording")],
  "GET /recordings/:id/playback":    [[401, 200, 403, 200, 403, 403, 403, 401], about("recording")],
  [SIGNED_LINK]:                     [[403, 200, 403, 200, 403, 403, 403, 403], signedLink],
};
