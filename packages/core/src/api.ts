import type { input, output } from "zod";
import type * as declared from "./endpoints";

type Subjects = typeof declared;
type Subject = Subjects[Extract<keyof Subjects, `${string}Endpoints`>];
type KeysOf<Union> = Union extends unknown ? keyof Union : never;

/** The name of a route, as `GET /classes/:id/missed`. */
export type Route = KeysOf<Subject>;
export type EndpointOf<R extends Route> = Extract<Subject, Record<R, unknown>>[R];

export type ParamNames<Path> = Path extends `${string}/:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<`/${Tail}`>
    : Rest
  : never;

/** Fields that travel as text. The sender gives each as the server will read it, and a file as a Blob. */
type Fields<Schema> = {
  [Name in keyof input<Schema>]: FileAsBlob<output<Schema>[Name & keyof output<Schema>]>;
};
type FileAsBlob<Value> = Value extends Uint8Array ? Blob : Value;

/** A part of a request, which may be left out if nothing in it is required. */
type Part<Name extends string, Value> = object extends Value
  ? Partial<Record<Name, Value>>
  : Record<Name, Value>;

export type InputOf<R extends Route> = Part<"params", Record<ParamNames<R>, string>> &
  (EndpointOf<R> extends { query: infer Schema } ? Part<"query", Fields<Schema>> : unknown) &
  (EndpointOf<R> extends { body: infer Schema } ? { body: input<Schema> } : unknown) &
  (EndpointOf<R> extends { form: infer Schema } ? { form: Fields<Schema> } : unknown);

export type ReplyOf<R extends Route> =
  EndpointOf<R> extends { reply: infer Schema } ? output<Schema> : void;

/** What follows a route's name in a call: its input, where it needs any, with the caller's options. */
export type CallArguments<R extends Route, Options = unknown> =
  object extends InputOf<R> ? [input?: InputOf<R> & Options] : [input: InputOf<R> & Options];

/** Any route's input. */
export interface RouteInput {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
  form?: Record<string, string | number | boolean | Blob | undefined>;
}

export function splitRoute(route: string) {
  const [method, path] = route.split(" ") as [declared.Method, string];
  return { method, path };
}

function formDataOf(fields: NonNullable<RouteInput["form"]>): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) form.append(name, typeof value === "object" ? value : String(value));
  }
  return form;
}

/** The HTTP request for a call, in the shape that axios takes. */
export function requestOf(route: Route, { params = {}, query, body, form }: RouteInput = {}) {
  const { method, path } = splitRoute(route);
  // On the web an id can come from the address bar.
  const url = path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ""));
  const emptyBody = method === "GET" || method === "DELETE" ? undefined : {};
  return { method, url, params: query, data: form ? formDataOf(form) : (body ?? emptyBody) };
}
