import { randomBytes } from "node:crypto";
import { parseCookie, stringifySetCookie } from "cookie";
import type { FastifyReply, FastifyRequest } from "fastify";
import { keyedHash } from "./keyed-hash";

const COOKIE_NAME = "device";
/** The longest that browsers keep a cookie. */
const COOKIE_SECONDS = 400 * 86_400;
/** Enough for an academy's shared tablet, within a cookie's 4 kB. */
const MAX_ACCOUNTS = 200;
const PROOF_LENGTH = 16;

export interface Device {
  id: string;
  hasSignedIn(userId: string): boolean;
  remember(userId: string): void;
}

/**
 * OWASP's device cookie: a random id, and a proof for each account that has signed in with it.
 * It names nobody, and opens nothing without the password.
 */
export function deviceOf(secret: Uint8Array, request: FastifyRequest, reply: FastifyReply): Device {
  const [given, ...proofs] =
    parseCookie(request.headers.cookie ?? "")[COOKIE_NAME]?.split(".") ?? [];
  const id = given || randomBytes(12).toString("base64url");
  const proofOf = (userId: string) =>
    keyedHash(secret, "device", id, userId).slice(0, PROOF_LENGTH);

  return {
    id,
    hasSignedIn: (userId) => proofs.includes(proofOf(userId)),
    remember(userId) {
      const latestFirst = [...new Set([proofOf(userId), ...proofs])].slice(0, MAX_ACCOUNTS);
      const cookie = stringifySetCookie({
        name: COOKIE_NAME,
        value: [id, ...latestFirst].join("."),
        path: request.routeOptions.url,
        maxAge: COOKIE_SECONDS,
        httpOnly: true,
        sameSite: "strict",
        secure: request.protocol === "https",
      });
      reply.header("set-cookie", cookie);
    },
  };
}
