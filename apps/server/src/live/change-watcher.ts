import { groupBy } from "@english-homework/core";
import type { FastifyBaseLogger } from "fastify";
import { selectTaughtClasses } from "../accounts/class-access";
import { validSessionIds } from "../accounts/sessions";
import type { Context } from "../context";
import { chunksOf } from "../db/chunks";
import { CLASS_ROOM_PREFIX, classRoom } from "../events/notifier";
import type { LiveServer, LiveSocket } from "./socket-types";

const POLL_MS = 500;
/** Catches what no change announces: an expired session, an edit made straight in the database. */
const CHECK_ALL_MS = 5_000;
const KEEP_CHANGES_MS = 60_000;

/** Keeps this process's sockets in step with the `changes` table. Returns what stops it. */
export async function watchChanges(io: LiveServer, context: Context, log: FastifyBaseLogger) {
  const { db, live } = context;
  // PostgreSQL can commit sequence numbers out of order, so "after the last one" would miss some.
  let firstSeen = new Map<number, number>();
  let checkedAllAt = performance.now();

  async function poll(): Promise<void> {
    const time = performance.now();
    const present = (await db.selectFrom("changes").select("seq").execute()).map((row) => row.seq);
    const changedUsers = new Set<string>();
    for (const seqs of chunksOf(present.filter((seq) => !firstSeen.has(seq)))) {
      const rows = await db
        .selectFrom("changes")
        .select("userIds")
        .where("seq", "in", seqs)
        .execute();
      for (const id of rows.flatMap((row): string[] => JSON.parse(row.userIds)))
        changedUsers.add(id);
    }

    const checkAll = time - checkedAllAt >= CHECK_ALL_MS;
    const everyone = checkAll || changedUsers.size > 0 ? [...io.sockets.sockets.values()] : [];
    const concerned = everyone.filter((socket) => changedUsers.has(socket.data.user.id));
    for (const sockets of chunksOf(checkAll ? everyone : concerned)) {
      await checkAccess(context, sockets);
    }
    for (const socket of concerned) {
      socket.emit(socket.data.user.role === "teacher" ? "classes:changed" : "homework:changed");
    }
    firstSeen = new Map(present.map((seq) => [seq, firstSeen.get(seq) ?? time]));
    if (!checkAll) return;

    checkedAllAt = time;
    const old = present.filter((seq) => time - (firstSeen.get(seq) ?? time) > KEEP_CHANGES_MS);
    for (const seqs of chunksOf(old))
      await db.deleteFrom("changes").where("seq", "in", seqs).execute();
  }

  let latest = poll();
  await latest;
  let queued = false;
  function pollSoon(): void {
    if (queued) return;
    queued = true;
    latest = latest
      .then(() => {
        queued = false;
        return poll();
      })
      .catch((err: unknown) => log.warn({ err }, "changes could not be read"));
  }

  const timer = setInterval(pollSoon, POLL_MS);
  live.on("changes", pollSoon);
  return async () => {
    clearInterval(timer);
    live.off("changes", pollSoon);
    await latest;
  };
}

/** Ends the sockets of users who are no longer let in, and takes replaced teachers out of rooms. */
async function checkAccess(context: Context, sockets: LiveSocket[]): Promise<void> {
  const valid = await validSessionIds(
    context,
    sockets.map((socket) => socket.data.sessionId),
  );
  for (const socket of sockets) if (!valid.has(socket.data.sessionId)) socket.disconnect(true);

  // Listed before the query, so that a room joined meanwhile is not judged by an older answer.
  const memberships = sockets.flatMap((socket) =>
    [...socket.rooms]
      .filter((room) => room.startsWith(CLASS_ROOM_PREFIX))
      .map((room) => ({ socket, room })),
  );
  for (const [teacherId, own] of groupBy(memberships, ({ socket }) => socket.data.user.id)) {
    const taught = await selectTaughtClasses(context.db, teacherId).execute();
    const allowed = new Set(taught.map(({ id }) => classRoom(id)));
    for (const { socket, room } of own) if (!allowed.has(room)) await socket.leave(room);
  }
}
