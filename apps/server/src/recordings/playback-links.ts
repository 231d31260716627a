import { createHmac, timingSafeEqual } from "node:crypto";
import { idSchema } from "@english-homework/core/schemas";
import { z } from "zod";
import type { PlayableExtension } from "../audio/playable-formats";
import type { Context } from "../context";

const LINK_LIFETIME_MS = 60_000;

// Everything sits in the path, because iOS takes the format from the end of the address.
export const LINK_ROUTE = "/recordings/:id/audio/:viewerId/:expiresAt/:file";
export const linkSchema = z.object({
  id: idSchema,
  viewerId: idSchema,
  expiresAt: z.string().describe("Milliseconds since 1970."),
  file: z.string().describe("The signature, then the format's extension."),
});
type Link = z.infer<typeof linkSchema>;

function signedFileName(context: Context, grant: Omit<Link, "file">, extension: string): string {
  const signature = createHmac("sha256", context.signingSecret)
    .update(JSON.stringify(["playback", grant.id, grant.viewerId, grant.expiresAt, extension]))
    .digest("base64url");
  return `${signature}.${extension}`;
}

export function playbackPath(
  context: Context,
  { id, viewerId }: Pick<Link, "id" | "viewerId">,
  extension: PlayableExtension,
): string {
  const expiresAt = String(context.now().getTime() + LINK_LIFETIME_MS);
  const file = signedFileName(context, { id, viewerId, expiresAt }, extension);
  return `/recordings/${id}/audio/${viewerId}/${expiresAt}/${file}`;
}

export function isValidLink(context: Context, link: Link): boolean {
  const given = Buffer.from(link.file);
  const expected = Buffer.from(signedFileName(context, link, link.file.split(".")[1] ?? ""));
  return (
    given.length === expected.length &&
    timingSafeEqual(given, expected) &&
    context.now().getTime() < Number(link.expiresAt)
  );
}
