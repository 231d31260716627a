import { waitFor } from "@testing-library/react-native";
import { isOnline } from "@/services/connectivity";
import { appState } from "@/testing/doubles/app-state";
import { asyncStorage } from "@/testing/doubles/async-storage";
import { network } from "@/testing/doubles/net-info";
import { keychain } from "@/testing/doubles/secure-store";
import { launch, signInAs } from "@/testing/sessions";
import { Reply, server } from "@/testing/stand-in-server";
import { sibling, student } from "@/testing/users";
import { useClockStore } from "./clock-store";
import { sendBeforeSignOut, signOut, useSessionStore } from "./session-store";
import { createUserStore } from "./user-store";

const useNotes = createUserStore({ name: "notes", version: 1, initial: { note: "" } });

const until = (check) => waitFor(check, { timeout: 15_000, interval: 5 });
const untilLive = ({ live }) => until(() => expect(live.state.getState().status).toBe("live"));
const signedIn = () => useSessionStore.getState().session?.user.loginId;
const kindOf = (call) => call.then(() => "answered").catch((error) => error.kind);

async function start(...features) {
  await launch(...features);
  const session = await signInAs(student);
  await untilLive(session);
  return session;
}

afterEach(() => jest.useRealTimers());

describe("an expired access token", () => {
  test("met by a fetch, a flush and the socket together is refreshed once", async () => {
    const session = await start();
    server.route("POST /attempts", ({ user }) => ({ by: user.loginId }));
    const release = server.hold("POST /auth/refresh");

    server.expireAccessTokens();
    server.dropSockets();
    const calls = Promise.all([
      session.api.call("GET /assignments"),
      session.api.call("POST /attempts"),
    ]);
    await new Promise((resolve) => server.emitter.once("refused", resolve));
    release();

    expect(await calls).toEqual([[], { by: "mina" }]);
    await untilLive(session);
    expect(server.count("POST /auth/refresh")).toBe(1);
    expect(signedIn()).toBe("mina");
  });

  test.each([
    ["offline", "offline"],
    ["timeout", "timeout"],
    ["lostReply", "offline"],
    [500, "retryable"],
    [429, "retryable"],
    [404, "retryable"],
  ])("keeps the sign-in when the refresh fails by %s", async (failure, kind) => {
    const { api } = await start();
    server.expireAccessTokens();
    server.failWith(failure, "POST /auth/refresh");
    expect(await kindOf(api.call("GET /assignments"))).toBe(kind);
    server.recover();
    expect(await api.call("GET /assignments")).toEqual([]);
  });

  test.each([
    [401, "expired"],
    [403, "inactive"],
  ])("ends the sign-in and keeps the data when the refresh gets %i", async (status, ended) => {
    const { api, storage } = await start();
    await storage.set("queue", [1, 2]);
    server.expireAccessTokens();
    server.failWith(status, "POST /auth/refresh");
    expect(await kindOf(api.call("GET /assignments"))).toBe("dropped");
    expect(useSessionStore.getState()).toMatchObject({ session: null, ended });
    expect(keychain.values.size).toBe(0);

    expect(await (await signInAs(sibling)).storage.keys("")).not.toContain("queue");
    expect(await (await signInAs(student)).storage.get("queue")).toEqual([1, 2]);
  });
});

describe("after a sibling signs in", () => {
  test("a late reply is dropped, and the old session sends nothing", async () => {
    const first = await start();
    const release = server.hold("GET /assignments");
    const late = kindOf(first.api.call("GET /assignments"));
    await until(() => expect(server.count("GET /assignments")).toBe(1));
    await signOut(first);
    await signInAs(sibling);
    release();

    expect(await late).toBe("dropped");
    expect(await kindOf(first.api.call("POST /attempts"))).toBe("dropped");
    expect(server.count("POST /attempts")).toBe(0);
  });

  test("a late 401 is not retried with the sibling's token", async () => {
    const first = await start();
    server.route("POST /attempts", () => new Reply(401));
    const release = server.hold("POST /attempts");
    const late = kindOf(first.api.call("POST /attempts"));
    await until(() => expect(server.count("POST /attempts")).toBe(1));
    await signInAs(sibling);
    release();

    expect(await late).toBe("dropped");
    expect(server.count("POST /attempts")).toBe(1);
    expect(signedIn()).toBe("jun");
  });

  test("caches hold only their own user's data, across restarts", async () => {
    await start();
    useNotes.setState({ note: "mine" });
    await useNotes.save();
    await signInAs(sibling);
    expect(useNotes.getState().note).toBe("");
    await signInAs(student);
    await launch();
    expect(useNotes.getState().note).toBe("mine");
  });
});

test("sign-out sends first, counts what is left, then removes that user's data for good", async () => {
  let unsent = 3;
  const feature = {
    start() {},
    flush: async () => unsent--,
    countUnsent: () => unsent,
    wipe: jest.fn(),
  };
  await launch(feature);
  await (await signInAs(sibling)).storage.set("queue", 1);
  const session = await signInAs(student);
  await session.storage.set("queue", 2);

  expect(await sendBeforeSignOut(session)).toBe(2);
  await signOut(session);
  await session.storage.set("late", 3);
  expect(feature.wipe).toHaveBeenCalledWith(session);
  expect([...asyncStorage.values.keys()]).toEqual(["clock", `user/${sibling.id}/queue`]);
});

test("a sign-in that expires during the last send keeps its queue", async () => {
  const session = await start({
    start() {},
    flush: ({ api }) => kindOf(api.call("POST /attempts")),
  });
  await session.storage.set("queue", 1);
  server.expireSignIns();
  await sendBeforeSignOut(session);
  await signOut(session);
  expect(await session.storage.get("queue")).toBe(1);
});

test.each([
  [new Reply(403), "noAccess"],
  [new Reply(404), "noAccess"],
  [new Reply(422), "refused"],
  [new Reply(429), "retryable"],
  [new Reply(503), "retryable"],
  [new Reply(401), "retryable"],
  [new Reply(200, "<h1>Wi-Fi login</h1>", { "content-type": "text/html" }), "offline"],
])("reply %j counts as %s", async (reply, kind) => {
  const { api } = await start();
  server.route("POST /attempts", () => reply);
  expect(await kindOf(api.call("POST /attempts"))).toBe(kind);
});

test("a lost reply is retried for a read, and not for a write", async () => {
  const { api } = await start();
  server.failWith("lostReply");
  await Promise.all([kindOf(api.call("GET /classes")), kindOf(api.call("POST /attempts"))]);
  expect([server.count("GET /classes"), server.count("POST /attempts")]).toEqual([3, 1]);
});

test("NetInfo is only a hint: the server's answer decides", async () => {
  const session = await start();
  network.report(false);
  await until(() => expect(server.count("GET /health")).toBe(1));
  expect(isOnline()).toBe(true);

  server.failWith("offline");
  await until(() => expect(isOnline()).toBe(false));
  server.recover();
  await untilLive(session);
  expect(isOnline()).toBe(true);
});

test("the clock turns over at the academy's midnight and on return to the foreground", async () => {
  jest.useFakeTimers({ now: Date.parse("2027-03-09T14:59:30Z") });
  await start();
  expect(useClockStore.getState().today).toBe("2027-03-09");
  await jest.advanceTimersByTimeAsync(30_000);
  expect(useClockStore.getState().today).toBe("2027-03-10");
  appState.set("background");
  jest.setSystemTime(Date.parse("2027-03-12T00:00Z"));
  appState.set("active");
  expect(useClockStore.getState().today).toBe("2027-03-12");
});
