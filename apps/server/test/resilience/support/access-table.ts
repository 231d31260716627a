import { readdirSync } from "node:fs";
import { join } from "node:path";
import type { TestUser } from "../../support/builders";
import { asText, formOf, request } from "../../support/http";
import type { AccessRows, RequestParts } from "./access-rows";
import type { Cast } from "./cast";

const folder = join(import.meta.dirname, "access");
const subjects: { rows: AccessRows }[] = await Promise.all(
  readdirSync(folder).map((file) => import(join(folder, file))),
);

/** Every route's answer to each kind of caller, from one file for each subject. */
export const ROUTE_ACCESS: AccessRows = Object.assign({}, ...subjects.map(({ rows }) => rows));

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
  return request(parts.as ?? as, method, url, isForm ? formOf(body) : body);
}
