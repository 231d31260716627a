import { readFile } from "node:fs/promises";
import { afterAll, beforeAll, describe, expect, test, vi } from "vitest";
import { recordChange } from "../../src/events/changes";
import { packagePath } from "../../src/package-path";
import { statusFor } from "./support/access-rows";
import { callRoute, ROUTE_ACCESS } from "./support/access-table";
import { assembleCast } from "./support/cast";
import { contentsReader } from "../support/stored-data";

const cast = await assembleCast();
afterAll(cast.close);
const { server, people, recording } = cast;
const { owner, teacher } = people;
const readContents = await contentsReader(server.context);

const OF_OWNER = [owner.id, owner.displayName, recording.id, "A private"];
const OF_CLASS = [...OF_OWNER, cast.class.id, cast.class.name, cast.assignment.id];
const OF_ACADEMY = [...OF_CLASS, owner.academyId, cast.unit.id, cast.sentence.id];
/** What no reply to that caller may hold, whatever its status. */
const HIDDEN_FROM = {
  anonymous: OF_ACADEMY,
  classmate: OF_OWNER,
  otherTeacher: OF_CLASS,
  foreignStudent: OF_ACADEMY,
  foreignTeacher: OF_ACADEMY,
  disabled: OF_ACADEMY,
  admin: [recording.id, "A private"],
  foreignAdmin: OF_ACADEMY,
};

async function whileDisabled(user, work) {
  const setActive = (active) =>
    server.context.db.updateTable("users").set({ active }).where("id", "=", user.id).execute();
  await setActive(0);
  return work().finally(() => setActive(1));
}

describe("routes", () => {
  test("the table has a row for every route, and no other", () => {
    expect(Object.keys(ROUTE_ACCESS).sort()).toEqual([...cast.routes.keys()].sort());
  });

  test.each(Object.entries(ROUTE_ACCESS))("%s", async (route, row) => {
    const [, example] = row;
    async function check(caller, user) {
      const parts = await example(cast, user);
      const before = await readContents();
      const { status, text } = await callRoute(cast, route, user, parts);
      const after = await readContents();

      expect(status, caller).toBe(statusFor(row, caller));
      const hidden = HIDDEN_FROM[caller] ?? [];
      const mentionsHidden = (line) => hidden.some((secret) => line.includes(secret));
      expect(mentionsHidden(text), `${caller} was sent ${text}`).toBe(false);
      if (status >= 400) expect(after, caller).toEqual(before);
      else if (![owner, teacher, people.admin].includes(user)) {
        expect(after.filter(mentionsHidden), caller).toEqual(before.filter(mentionsHidden));
      }
    }

    // Those with no right go first, while their request still has something to change.
    for (const user of [owner, teacher]) await whileDisabled(user, () => check("disabled", user));
    const inTurn = Object.entries(people).sort(([a], [b]) => !HIDDEN_FROM[a] - !HIDDEN_FROM[b]);
    for (const [caller, user] of inTurn) await check(caller, user);
  });
});

describe("the socket", () => {
  const act = (route, user) => async () =>
    callRoute(cast, route, user, await ROUTE_ACCESS[route][1](cast, user));
  /** Who may send each of the clients' events. */
  const SENDERS = { "class:join": ["teacher"], "link:check": "everyone" };
  /** What causes each of the server's events, and who hears it. */
  const HEARERS = {
    "progress:updated": [act("POST /attempts", owner), ["owner", "teacher"]],
    "homework:changed": [act("POST /assignments", teacher), ["owner", "classmate"]],
    "classes:changed": [act("POST /assignments", teacher), ["teacher"]],
    "recording:changed": [cast.submitTake, ["owner", "teacher"]],
  };
  const links = [];
  const hears = (link, event) => link.heard.some((heard) => heard.event === event);

  test("anonymous, disabled and console callers cannot connect, and so send and hear nothing", async () => {
    await expect(server.connect(null)).rejects.toThrow("unauthorised");
    await expect(server.connect(people.admin)).rejects.toThrow("console_account");
    for (const user of [owner, teacher]) {
      await expect(whileDisabled(user, () => server.connect(user))).rejects.toThrow("unauthorised");
    }
  });

  test("the table has a row for every event, and no other", async () => {
    const source = await readFile(packagePath("packages/core/src/schemas/live.ts"), "utf8");
    const declared = [...source.matchAll(/^ {2}"?([\w:-]+)"?: \(/gm)].map(([, name]) => name);
    expect(Object.keys({ ...SENDERS, ...HEARERS }).sort()).toEqual(declared.sort());
  });

  describe("with everyone else connected and trying to join the class", () => {
    beforeAll(async () => {
      // Once this change is announced, so are all earlier ones.
      const first = await server.connect(owner);
      await recordChange(server.context.db, [owner.id]);
      await vi.waitUntil(() => hears(first, "homework:changed"), 20_000);
      for (const [caller, user] of Object.entries(people)) {
        if (!user?.role) continue;
        const link = await server.connect(user);
        links.push({ ...link, caller, joined: (await link.join(cast.class)).ok });
      }
    });
    const callersWho = (passes) => links.filter(passes).map(({ caller }) => caller);

    test("link:check", async () => {
      const replies = await Promise.all(
        links.map(({ socket }) => socket.emitWithAck("link:check")),
      );
      expect(replies).toEqual(links.map(() => undefined));
    });

    test("class:join", () => {
      expect(callersWho((link) => link.joined)).toEqual(SENDERS["class:join"]);
    });

    test.each(Object.entries(HEARERS))("%s", async (event, [cause, expected]) => {
      for (const { heard } of links) heard.length = 0;
      await cause();
      const hearers = () => callersWho((link) => hears(link, event));
      await expect.poll(hearers, { timeout: 20_000 }).toEqual(expect.arrayContaining(expected));
      // An acknowledgement comes behind whatever was already sent to that socket.
      await Promise.all(links.map((link) => link.join(cast.class)));
      expect(hearers()).toEqual(expected);
    });
  });
});
