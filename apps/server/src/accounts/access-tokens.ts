import { errors, jwtVerify, SignJWT } from "jose";
import { LRUCache } from "lru-cache";
import type { Context } from "../context";

const AUDIENCE = "api";

interface Claims {
  sid: string;
  exp: number;
}

export function signAccessToken(
  context: Context,
  sessionId: string,
  lifeSeconds = context.settings.accessTokenSeconds,
): Promise<string> {
  const issuedAt = Math.ceil(context.now().getTime() / 1000);
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: "HS256" })
    .setAudience(AUDIENCE)
    .setExpirationTime(issuedAt + lifeSeconds)
    .sign(context.signingSecret);
}

// Checking a signature takes a trip to the thread pool, and a token comes back many times.
const verified = new LRUCache<string, Claims & { secret: Uint8Array }>({ max: 10_000 });

/** The session that a token names, unless the token is forged or has expired. */
export async function sessionIdOf(context: Context, token: string): Promise<string | undefined> {
  const known = verified.get(token);
  const claims = known?.secret === context.signingSecret ? known : await verify(context, token);
  return claims && claims.exp * 1000 > context.now().getTime() ? claims.sid : undefined;
}

async function verify({ signingSecret, now }: Context, token: string) {
  try {
    const { payload } = await jwtVerify<Claims>(token, signingSecret, {
      algorithms: ["HS256"],
      audience: AUDIENCE,
      currentDate: now(),
    });
    verified.set(token, { sid: payload.sid, exp: payload.exp, secret: signingSecret });
    return payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}
