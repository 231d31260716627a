import { createHmac } from "node:crypto";

/** A hash that only this installation can make, so that it can't be forged or looked up. */
export function keyedHash(secret: Uint8Array, ...parts: string[]): string {
  return createHmac("sha256", secret).update(JSON.stringify(parts)).digest("base64url");
}
