import { once } from "node:events";
import { request as startRequest } from "node:http";
import { attemptSchema } from "@english-homework/core/schemas";
import fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import { z } from "zod";
import { asText, headersFor, readReply } from "../support/http";
import { statusFor } from "./support/access-rows";
import { addressOf, callRoute, ROUTE_ACCESS, takesForm } from "./support/access-table";
import { assembleCast } from "./support/cast";
import { spoilsFor, spoilt } from "./support/spoilt-values";
import { contentsReader } from "../support/stored-data";

const SEED = 2027;
const cast = await assembleCast();
afterAll(cast.close);
const readContents = await contentsReader(cast.server.context);

/** The route's example, from someone who may send it, so that only the spoilt part is at fault. */
async function soundRequest(route, from = cast) {
  const row = ROUTE_ACCESS[route];
  // A track's example is refused for its sound, since cutting a real one takes long.
  const isLetIn = (name) => statusFor(row, name) < 400 || statusFor(row, name) === 422;
  const caller = ["owner", "teacher", "admin"].find(isLetIn);
  const sound = await row[1](from, from.people[caller]);
  return { user: sound.as ?? from.people[caller], sound };
}

function schemasOf(route) {
  const { params, querystring, body } = cast.routes.get(route).schema ?? {};
  const wildcard = route.endsWith("*") && z.object({ "*": z.string() });
  const parts = Object.entries({ params: params ?? wildcard, querystring, body });
  return parts.filter(([, schema]) => schema);
}

/** Whether the schema allows the value as it arrives: outside JSON, everything is text. */
function isAllowed(route, part, schema, value) {
  if (part === "body" && !takesForm(cast, route)) {
    const sent = JSON.parse(JSON.stringify(value ?? null));
    const each =
      route === "POST /attempts" ? z.object({ attempts: z.array(attemptSchema) }) : schema;
    return schema.safeParse(sent).success && each.safeParse(sent).success;
  }
  const fields = Object.entries(Object(value))
    .filter(([, field]) => part === "params" || field !== undefined)
    .map(([name, field]) => [name, Buffer.isBuffer(field) ? field : asText(field ?? null)]);
  return schema.safeParse(Object.fromEntries(fields)).success;
}

function expectClearReply({ status, body, text }, label) {
  expect(status, `${label} gave ${text}`).toBeLessThan(500);
  if (status < 400) return;
  const { particulars, ...error } = body;
  expect(error, label).toEqual({ code: expect.any(String), message: expect.any(String) });
}

const isRefusal = ({ status, body }) =>
  status >= 400 || Boolean(body?.results?.every((result) => result.status === "rejected"));

const routes = [...cast.routes.keys()];
const writes = routes.filter((route) => !route.startsWith("GET"));

test.concurrent.for(routes.filter((route) => schemasOf(route).length > 0))(
  "%s refuses what its schema does, never fails, and changes nothing when it refuses",
  { timeout: 180_000 },
  async (route, { onTestFinished }) => {
    // The values that it accepts change the data, which no other route's example should meet.
    const own = await assembleCast();
    onTestFinished(own.close);
    const readOwn = await contentsReader(own.server.context);
    const { user, sound } = await soundRequest(route, own);
    let contents = await readOwn();
    const refused = [];
    // Reading the data takes longer than a request, so it is compared after each run of refusals.
    async function expectUnchanged() {
      if (refused.length === 0) return;
      expect(await readOwn(), refused.splice(0).join("\n")).toEqual(contents);
    }

    for (const [part, schema] of schemasOf(route)) {
      const cases = spoilsFor(schema, sound[part], SEED)
        .filter(({ path }) => part === "body" || path.length > 0)
        // An address with such a segment names another route.
        .filter(({ value }) => part !== "params" || !["", ".", ".."].includes(value))
        .map((spoil) => ({ ...spoil, whole: spoilt(sound[part], spoil) }));
      for (const { path, value, whole } of cases) {
        const label = `${part}.${path.join(".")} = ${JSON.stringify(value)?.slice(0, 60)}`;
        const mayWrite = writes.includes(route) && isAllowed(route, part, schema, whole);
        if (mayWrite) await expectUnchanged();
        const reply = await callRoute(own, route, user, { ...sound, [part]: whole });
        expectClearReply(reply, label);
        if (!isAllowed(route, part, schema, whole)) expect(isRefusal(reply), label).toBe(true);
        if (mayWrite && !isRefusal(reply)) contents = await readOwn();
        else refused.push(label);
      }
    }
    await expectUnchanged();
  },
);

const hasBody = (route) => Boolean(cast.routes.get(route).schema?.body);

/** Prepares a route's example, to be sent with a body exactly as given. */
async function rawCaller(route) {
  const { user, sound } = await soundRequest(route);
  const { method, url } = addressOf(cast, route, sound);
  return async (type, body) => {
    const headers = { ...headersFor(user), "content-type": type };
    return readReply(await fetch(url, { method, headers, body }));
  };
}

test.each(writes.filter(hasBody))("%s refuses a body that cannot be read", async (route) => {
  const bodies = [
    ...["", "{", '{"__proto__":{"role":"teacher"}}', "[".repeat(30_000) + "]".repeat(30_000)],
    ...["--x\r\n", '--x\r\ncontent-disposition: form-data; name="audio"; filename="a"\r\n\r\ncut'],
    ...fc.sample(fc.uint8Array({ maxLength: 200 }), { seed: SEED, numRuns: 3 }),
  ];
  const types = ["application/json", "multipart/form-data; boundary=x", "multipart/form-data"];
  const call = await rawCaller(route);
  const contents = await readContents();
  for (const type of [...types, "text/plain", "nonsense"]) {
    for (const body of bodies) {
      const [reply, label] = [await call(type, body), `${type} ${body.slice(0, 40)}`];
      expectClearReply(reply, label);
      expect(reply.status, label).toBeGreaterThanOrEqual(400);
    }
  }
  expect(await readContents()).toEqual(contents);
});

test.each(writes.filter((route) => !hasBody(route)))(
  "%s needs no body, even from a client that names a content type on every write",
  async (route) => {
    for (const type of ["application/json", "application/x-www-form-urlencoded"]) {
      const call = await rawCaller(route);
      expect((await call(type)).status, type).toBeLessThan(300);
    }
  },
);

test.each(writes)("%s refuses an oversized body before any of it is sent", async (route) => {
  const { user, sound } = await soundRequest(route);
  const { method, url } = addressOf(cast, route, sound);
  const type = takesForm(cast, route) ? "multipart/form-data; boundary=x" : "application/json";
  const length = Math.max(7 * 2 ** 20, (cast.routes.get(route).bodyLimit ?? 0) + 1);
  const headers = { ...headersFor(user), "content-type": type, "content-length": length };
  const call = startRequest(url, { method, headers, agent: false });
  call.flushHeaders();
  const [reply] = await once(call, "response");
  call.destroy();
  expect(reply.statusCode).toBe(413);
});

test.each(["POST /recordings", "POST /assignments"])(
  "%s refuses an id that no address could name",
  async (route) => {
    const { user, sound } = await soundRequest(route);
    for (const id of [".", ".."]) {
      const { status } = await callRoute(cast, route, user, { body: { ...sound.body, id } });
      expect(status).toBe(400);
    }
  },
);

test("an attempt may give null for the fields that it has no use for", async () => {
  const { user, sound } = await soundRequest("POST /attempts");
  const attempts = [{ ...sound.body.attempts[0], recognisedText: null, takes: null }];
  const { body } = await callRoute(cast, "POST /attempts", user, { body: { attempts } });
  expect(body.results).toMatchObject([{ status: "accepted" }]);
});

test("the socket refuses any malformed token or join, and stays up", async () => {
  const { connect } = cast.server;
  const { socket, join } = await connect(cast.people.teacher);
  const contents = await readContents();
  for (const value of fc.sample(fc.jsonValue({ maxDepth: 3 }), { seed: SEED, numRuns: 25 })) {
    await expect(connect({ accessToken: value })).rejects.toThrow("unauthorised");
    expect(await socket.emitWithAck("class:join", value)).toEqual({ ok: false });
    expect(await join({ id: value })).toEqual({ ok: false });
  }
  expect(await join(cast.class)).toEqual({ ok: true });
  expect(await readContents()).toEqual(contents);
});
