import type { Profile, ServerEvents } from "@english-homework/core";
import { AxiosError, CanceledError, type InternalAxiosRequestConfig } from "axios";
import { EventEmitter } from "node:events";
import { PASSWORD, sibling, student, teacher } from "./users";

interface StandInRequest {
  /** As `POST /attempts`. */
  line: string;
  user: Profile;
  params: Record<string, string>;
  query: Record<string, unknown>;
  body: ReturnType<typeof JSON.parse>;
}

type Handler = (request: StandInRequest) => unknown;

/** An HTTP status, no reply in time, no network, or a request served whose reply never arrives. */
type Failure = number | "timeout" | "offline" | "lostReply";

/** Return one from a handler for anything but a 200 with JSON. */
export class Reply {
  constructor(
    readonly status: number,
    readonly data: unknown = { code: `status_${status}`, message: `Status ${status}` },
    readonly headers: Record<string, string> = {},
  ) {}
}

const OPEN_ROUTES = /^GET \/health$|^POST \/auth\//;
const accessTokens = new Map<string, Profile>();
const refreshTokens = new Map<string, Profile>();
const routes = new Map<string, Handler>();
let failure: { kind: Failure; only: string } | null = null;
let issued = 0;

function signInAs(user: Profile | undefined, refreshToken = `refresh-${++issued}`) {
  if (!user) return new Reply(401);
  const accessToken = `access-${++issued}`;
  accessTokens.set(accessToken, user);
  refreshTokens.set(refreshToken, user);
  return { accessToken, refreshToken, user };
}

const ACCOUNT_ROUTES: Record<string, Handler> = {
  "GET /health": () => ({}),
  "POST /auth/login": ({ body }) =>
    signInAs(
      [student, sibling, teacher].find(
        (user) => user.loginId === body.loginId && body.password === PASSWORD,
      ),
    ),
  "POST /auth/refresh": ({ body }) =>
    signInAs(refreshTokens.get(body.refreshToken), body.refreshToken),
  "POST /auth/logout": ({ body }) => void refreshTokens.delete(body.refreshToken),
  "GET /me": ({ user }) => user,
  "POST /account/deletion-request": ({ user }) => ({ ...user, deletionRequested: true }),
  "GET /assignments": () => [],
  "GET /me/streak": () => ({ onTimeInARow: 0, before: "2020-01-01" }),
  "GET /classes": () => [],
  "GET /flagged-answers": () => ({ total: 0, answers: [] }),
  "GET /recordings": () => [],
  "GET /recordings/counts": () => ({ submitted: 0, newCommentIds: [] }),
  "GET /textbooks": () => [],
};

async function serve(line: string, config: InternalAxiosRequestConfig): Promise<unknown> {
  const user = accessTokens.get(String(config.headers.Authorization).replace("Bearer ", ""))!;
  const body = typeof config.data === "string" ? JSON.parse(config.data) : config.data;
  const [path = "", search] = line.split("?");
  const query = { ...Object.fromEntries(new URLSearchParams(search)), ...config.params };
  const request = { line: path, user, body, query, params: {} };
  server.requests.push(request);
  if (!user && !OPEN_ROUTES.test(path)) return new Reply(401);
  for (const [pattern, handler] of routes) {
    const match = new RegExp(`^${pattern.replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`).exec(path);
    if (match) return handler({ ...request, params: { ...match.groups } });
  }
  return new Reply(404);
}

/** Fixed users behind axios, and an in-process emitter in place of Socket.IO. */
export const server = {
  /** All that reached the server, in order. */
  requests: [] as StandInRequest[],
  /** Set to have something else answer in the stand-in's place. `failWith` still applies. */
  relay: null as typeof serve | null,
  emitter: new EventEmitter().setMaxListeners(0),
  /** Adds or replaces a route, such as `GET /assignments/:id`. The handler may be async. */
  route: (pattern: string, handler: Handler) => void routes.set(pattern, handler),
  /** Keeps a route's requests waiting until the returned function is called. */
  hold(pattern: string) {
    const handler = routes.get(pattern)!;
    let release = () => {};
    const released = new Promise<void>((resolve) => (release = resolve));
    routes.set(pattern, (request) => released.then(() => handler(request)));
    return release;
  },
  /** Fails every request, or those whose line starts with `only`, until `recover`. */
  failWith(kind: Failure, only = "") {
    failure = { kind, only };
    if (!server.isReachable()) server.dropSockets();
  },
  recover: () => void (failure = null),
  isReachable: () => !(failure?.kind === "offline" && failure.only === ""),
  count: (line: string) => server.requests.filter((request) => request.line === line).length,
  userOf: (accessToken: string) => accessTokens.get(accessToken),
  expireAccessTokens: () => accessTokens.clear(),
  expireSignIns() {
    accessTokens.clear();
    refreshTokens.clear();
  },
  /** To every connected socket. */
  emit<Name extends keyof ServerEvents>(event: Name, ...payload: Parameters<ServerEvents[Name]>) {
    server.emitter.emit("event", event, ...payload);
  },
  dropSockets: () => void server.emitter.emit("drop"),

  async adapter(config: InternalAxiosRequestConfig) {
    const line = `${config.method?.toUpperCase()} ${config.url?.replace(/^https?:\/\/[^/]+/, "")}`;
    const kind = failure && line.startsWith(failure.only) ? failure.kind : null;
    if (kind === "timeout") throw new AxiosError("timeout exceeded", "ETIMEDOUT", config);
    if (kind === "offline") throw new AxiosError("Network Error", "ERR_NETWORK", config);
    const result =
      typeof kind === "number" ? new Reply(kind) : await (server.relay ?? serve)(line, config);
    if (kind === "lostReply") throw new AxiosError("Network Error", "ERR_NETWORK", config);
    if (config.signal?.aborted) throw new CanceledError();
    const reply = result instanceof Reply ? result : new Reply(200, JSON.stringify(result ?? {}));
    const response = { ...reply, statusText: "", config };
    if (config.validateStatus?.(reply.status) ?? true) return response;
    throw new AxiosError("Request failed", "ERR_BAD_RESPONSE", config, null, response);
  },

  reset() {
    server.requests = [];
    server.relay = null;
    server.recover();
    server.expireSignIns();
    routes.clear();
    Object.entries(ACCOUNT_ROUTES).forEach(([pattern, handler]) => routes.set(pattern, handler));
  },
};
