import { randomUUID } from "node:crypto";
import { progressId } from "@english-homework/core";
import { startSession } from "../../accounts/sessions";
import { playbackPath } from "../../recordings/playback-links";
import type { TestUser } from "../../testing/builders";
import { asText, formOf, request } from "../../testing/http";
import type { Cast } from "./cast";

/** The columns. The foreign two are of another academy; `disabled` is the owner, then the teacher. */
export const CALLERS = [
  "anonymous",
  "owner",
  "classmate",
  "teacher",
  "otherTeacher",
  "foreignStudent",
  "foreignTeacher",
  "disabled",
] as const;

interface RequestParts {
  params?: Record<string, unknown>;
  querystring?: Record<string, unknown>;
  body?: unknown;
}

type Statuses = [number, number, number, number, number, number, number, number];
/** A sound request that concerns the owner's work, as `caller` would send it. */
type Example = (cast: Cast, caller: TestUser | null) => RequestParts | Promise<RequestParts>;

const plain: Example = () => ({});
const about =
  (
    name: "class" | "assignment" | "spareAssignment" | "recording" | "sentence" | "word",
    body?: object,
  ): Example =>
  (cast) => ({ params: { id: cast[name].id }, body });

const credentials: Example = (_, caller) => ({
  body: { loginId: caller?.loginId ?? "nobody", password: caller?.password ?? "guess" },
});
const newSession: Example = async ({ server }, caller) => ({
  body: {
    refreshToken: caller ? (await startSession(server.context, caller)).refreshToken : "none",
  },
});
const newAssignment: Example = (cast) => ({
  body: {
    classId: cast.class.id,
    unitId: cast.unit.id,
    activityTypes: ["vocab"],
    dueDate: "2027-03-10",
  },
});
const newAttempt: Example = ({ attempt }) => ({
  body: { attempts: [{ ...attempt, id: randomUUID(), answer: "Another try" }] },
});
const ownersProgress: Example = ({ assignment, people }) => ({
  params: { id: progressId(assignment.id, people.owner.id, "dictation") },
});
const ownersReport: Example = ({ people }) => ({ params: { id: people.owner.id } });
const reading: Example = ({ sentence, audio }) => ({ body: { sentenceId: sentence.id, audio } });
const newTake: Example = ({ take, audio }) => ({ body: { ...take, audio } });
const seenComment: Example = ({ recording }) => ({ body: { ids: [recording.id] } });
const review = about("recording", { status: "reviewed", comment: "A private comment" });
const newDueDate = about("spareAssignment", { dueDate: "2027-03-11" });
const webFile: Example = () => ({ params: { "*": "index.html" } });

/** Properly signed even for those who could never get one, so that only the access check is left. */
const signedLink: Example = ({ server, recording: { id } }, caller) => {
  const viewerId = caller?.id ?? "nobody";
  const [expiresAt, file] = playbackPath(server.context, { id, viewerId }, "m4a")
    .split("/")
    .slice(-2);
  return { params: { id, viewerId, expiresAt, file } };
};
const SIGNED_LINK = "GET /recordings/:id/audio/:viewerId/:expiresAt/:file";

// prettier-ignore
export const ROUTE_ACCESS: Record<string, [Statuses, Example]> = {
  //                                  anon owner mate teach other for.S for.T off
  "GET /":                           [[200, 200, 200, 200, 200, 200, 200, 200], plain],
  "GET /app":                        [[200, 200, 200, 200, 200, 200, 200, 200], plain],
  "GET /app/*":                      [[200, 200, 200, 200, 200, 200, 200, 200], webFile],
  "GET /*":                          [[200, 200, 200, 200, 200, 200, 200, 200], webFile],
  "GET /health":                     [[200, 200, 200, 200, 200, 200, 200, 200], plain],
  "GET /openapi.json":               [[200, 200, 200, 200, 200, 200, 200, 200], plain],
  "POST /auth/login":                [[401, 200, 200, 200, 200, 200, 200, 403], credentials],
  "POST /auth/refresh":              [[401, 200, 200, 200, 200, 200, 200, 403], newSession],
  "POST /auth/logout":               [[204, 204, 204, 204, 204, 204, 204, 204], newSession],
  "GET /me":                         [[401, 200, 200, 200, 200, 200, 200, 401], plain],
  "POST /account/deletion-request":  [[401, 200, 200, 200, 200, 200, 200, 401], plain],
  "GET /textbooks":                  [[401, 403, 403, 200, 200, 403, 200, 401], plain],
  "GET /assignments":                [[401, 200, 200, 403, 403, 200, 403, 401], plain],
  "GET /assignments/:id":            [[401, 200, 200, 403, 403, 404, 403, 401], about("assignment")],
  "POST /assignments":               [[401, 403, 403, 200, 403, 403, 403, 401], newAssignment],
  "PATCH /assignments/:id":          [[401, 403, 403, 200, 403, 403, 403, 401], newDueDate],
  "DELETE /assignments/:id":         [[401, 403, 403, 200, 403, 403, 403, 401], about("spareAssignment")],
  "POST /attempts":                  [[401, 200, 200, 403, 403, 200, 403, 401], newAttempt],
  "PUT /progress/:id":               [[401, 200, 403, 403, 403, 403, 403, 401], ownersProgress],
  "GET /classes":                    [[401, 403, 403, 200, 200, 403, 200, 401], plain],
  "GET /classes/:id/assignments":    [[401, 403, 403, 200, 403, 403, 403, 401], about("class")],
  "GET /classes/:id/progress":       [[401, 403, 403, 200, 403, 403, 403, 401], about("class")],
  "GET /classes/:id/missed":         [[401, 403, 403, 200, 403, 403, 403, 401], about("class")],
  "GET /classes/:id/activity":       [[401, 403, 403, 200, 403, 403, 403, 401], about("class")],
  "GET /students/:id/report":        [[401, 403, 403, 200, 403, 403, 403, 401], ownersReport],
  "GET /sentences/:id/audio":        [[401, 200, 200, 200, 200, 403, 403, 401], about("sentence")],
  "GET /words/:id/audio":            [[401, 200, 200, 200, 200, 403, 403, 401], about("word")],
  "POST /speech/score":              [[401, 200, 200, 200, 200, 403, 403, 401], reading],
  "POST /recordings":                [[401, 200, 200, 403, 403, 403, 403, 401], newTake],
  "GET /recordings":                 [[401, 200, 200, 200, 200, 200, 200, 401], plain],
  "GET /recordings/counts":          [[401, 200, 200, 200, 200, 200, 200, 401], plain],
  "POST /recordings/seen":           [[401, 204, 204, 403, 403, 204, 403, 401], seenComment],
  "GET /recordings/:id":             [[401, 200, 403, 200, 403, 403, 403, 401], about("recording")],
  "PATCH /recordings/:id":           [[401, 403, 403, 200, 403, 403, 403, 401], review],
  "GET /recordings/:id/playback":    [[401, 200, 403, 200, 403, 403, 403, 401], about("recording")],
  [SIGNED_LINK]:                     [[403, 200, 403, 200, 403, 403, 403, 403], signedLink],
};

export function addressOf({ server }: Cast, route: string, { params, querystring }: RequestParts) {
  const [method = "", pattern = ""] = route.split(" ");
  const path = pattern.replace(/:(\w+)|\*/g, (star, name = star) =>
    encodeURIComponent(asText(params?.[name] ?? null)),
  );
  const url = new URL(server.url + path);
  for (const [name, value] of Object.entries(querystring ?? {})) {
    if (value !== undefined) url.searchParams.set(name, asText(value));
  }
  return { method, url: url.href };
}

export function takesForm({ routes }: Cast, route: string): boolean {
  return routes.get(route)?.schema?.consumes?.includes("multipart/form-data") ?? false;
}

export function callRoute(cast: Cast, route: string, as: TestUser | null, parts: RequestParts) {
  const { method, url } = addressOf(cast, route, parts);
  const { body } = parts;
  const isForm = takesForm(cast, route) && typeof body === "object" && body !== null;
  return request(as, method, url, isForm ? formOf(body) : body);
}
