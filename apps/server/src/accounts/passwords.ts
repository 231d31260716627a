import { hash, verify } from "@node-rs/argon2";

/** Argon2id at the library's defaults (19 MiB, two passes), off the event loop. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize("NFKC"));
}

let decoyHash: Promise<string> | undefined;

/** Takes as long without a hash as with one, so that timing doesn't tell which IDs exist. */
export async function isCorrectPassword(password: string, passwordHash?: string): Promise<boolean> {
  const against = passwordHash || (await (decoyHash ??= hashPassword("")));
  return (await verify(against, password.normalize("NFKC"))) && Boolean(passwordHash);
}
