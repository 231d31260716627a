import { randomBytes } from "node:crypto";
import { openDatabase, type Database } from "./db/database";
import { LiveNotifier } from "./events/notifier";
import { refuseMovedData } from "./installation/moved-data";
import { refuseOtherFiles } from "./installation/pairing";
import { makeDataPrivate } from "./installation/private-files";
import type { Settings } from "./settings";
import type { FileStore } from "./storage/file-store";
import { openFileStore } from "./storage/open-file-store";
import { chooseVoice, type Voice } from "./voice-choice";

/** What routes, admin operations and the demo all work with. */
export interface Context {
  settings: Settings;
  db: Database;
  files: FileStore;
  voice: Voice;
  now(): Date;
  /** Signs access tokens and playback links. Every process on one database has the same. */
  signingSecret: Uint8Array;
  live: LiveNotifier;
  close(): Promise<void>;
}

export interface ContextOptions {
  now?: (() => Date) | undefined;
  /** For the commands that give the database its file store. */
  takesAnyFiles?: boolean;
}

export async function openContext(
  settings: Settings,
  { now = () => new Date(), takesAnyFiles }: ContextOptions = {},
): Promise<Context> {
  await refuseMovedData(settings);
  const files = await openFileStore(settings);
  const db = await openDatabase(settings);
  async function close() {
    files.close();
    await db.destroy();
  }
  try {
    await makeDataPrivate(settings.dataDir);
    if (!takesAnyFiles) await refuseOtherFiles({ settings, db, files });
    const signingSecret = await loadSigningSecret(db);
    const voice = chooseVoice(settings);
    return { settings, db, files, voice, now, signingSecret, live: new LiveNotifier(), close };
  } catch (error) {
    await close();
    throw error;
  }
}

/** The same context with its clock stopped at another time, for making sample history. */
export function atTime(context: Context, time: number): Context {
  return { ...context, now: () => new Date(time) };
}

/** Reads first, so that a command that only lists never waits for the write lock. */
async function loadSigningSecret(db: Database): Promise<Uint8Array> {
  const secret = db.selectFrom("secrets").select("value").where("name", "=", "signing");
  const stored = await secret.executeTakeFirst();
  if (stored) return Buffer.from(stored.value, "base64url");
  await db
    .insertInto("secrets")
    .values({ name: "signing", value: randomBytes(32).toString("base64url") })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return loadSigningSecret(db);
}
