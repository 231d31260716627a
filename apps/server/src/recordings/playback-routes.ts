import { recordingEndpoints } from "@english-homework/core/endpoints";
import { isActive, selectAccounts, toProfile } from "../accounts/profiles";
import { serving } from "../http/serving";
import type { MediaRoutes } from "../media/media-workers";
import { extensionOf } from "../audio/playable-formats";
import { sendAudio } from "../audio/send-audio";
import { ApiError, forbidden } from "../http/errors";
import { isValidLink, LINK_ROUTE, linkSchema, playbackPath } from "./playback-links";
import { requireRecording } from "./queries";

export const playbackRoutes: MediaRoutes = async (app, { context }) => {
  const serve = serving(app, recordingEndpoints);
  const { db, files } = context;

  serve("GET /recordings/:id/playback", async ({ params: { id }, user, protocol, host }) => {
    const { filePath } = await requireRecording(db, user, id);
    const path = playbackPath(context, { id, viewerId: user.id }, extensionOf(filePath));
    return { url: `${protocol}://${host}${path}` };
  });

  app.get(
    LINK_ROUTE,
    {
      config: { access: "public" },
      schema: { summary: "A recording's audio, by its signed link", params: linkSchema },
    },
    async ({ params: link }, reply) => {
      if (!isValidLink(context, link)) {
        throw new ApiError(403, "bad_link", "This link has expired or is not valid");
      }
      // Access is checked again, so a link stops working the moment its holder loses theirs.
      const viewer = await selectAccounts(db)
        .where("users.id", "=", link.viewerId)
        .executeTakeFirst();
      if (!viewer || !isActive(viewer)) throw forbidden();
      const { filePath } = await requireRecording(db, toProfile(viewer), link.id);
      return sendAudio(reply, files, filePath);
    },
  );
};
