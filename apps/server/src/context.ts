import { randomBytes } from "node:crypto";
import { openDatabase, type Database } from "./db/database";
import { LiveNotifier } from "./events/notifier";
import type { Settings } from "./settings";
import type { FileStore } from "./storage/file-store";
import { openFileStore } from "./storage/open-file-store";

/** What routes, the admin console and the demo all work with. */
export interface Context {
  settings: Settings;
  db: Database;
  files: FileStore;
  now(): Date;
  /** Signs access tokens and playback links. Every process on one database has the same. */
  signingSecret: Uint8Array;
  live: LiveNotifier;
  close(): Promise<void>;
}

export interface ContextOptions {
  now?: (() => Date) | undefined;
}

export async function openContext(
  settings: Settings,
  { now = () => new Date() }: ContextOptions = {},
): Promise<Context> {
  const files = await openFileStore(settings);
  const db = await openDatabase(settings);
  return {
    settings,
    db,
    files,
    now,
    signingSecret: await loadSigningSecret(db),
    live: new LiveNotifier(),
    async close() {
      files.close();
      await db.destroy();
    },
  };
}

/** The same context with its clock stopped at another time, for making sample history. */
export function atTime(context: Context, time: number): Context {
  return { ...context, now: () => new Date(time) };
}

async function loadSigningSecret(db: Database): Promise<Uint8Array> {
  await db
    .insertInto("secrets")
    .values({ name: "signing", value: randomBytes(32).toString("base64url") })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { value } = await db
    .selectFrom("secrets")
    .select("value")
    .where("name", "=", "signing")
    .executeTakeFirstOrThrow();
  return Buffer.from(value, "base64url");
}
