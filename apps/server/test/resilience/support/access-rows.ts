import type { TestUser } from "../../support/builders";
import type { Caller } from "../../support/http";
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

export interface RequestParts {
  params?: Record<string, unknown>;
  querystring?: Record<string, unknown>;
  body?: unknown;
  /** Another session of the caller's, for a request that ends the one it uses. */
  as?: Caller;
}

type Statuses = [number, number, number, number, number, number, number, number];
/** A sound request that concerns the owner's work, as `caller` would send it. */
export type Example = (cast: Cast, caller: TestUser | null) => RequestParts | Promise<RequestParts>;

export const plain: Example = () => ({});
export const about =
  (
    name: "class" | "assignment" | "spareAssignment" | "recording" | "sentence" | "word",
    body?: object,
  ): Example =>
  (cast) => ({ params: { id: cast[name].id }, body });

/** What the academy's console account gets, and another academy's. */
type AdminStatuses = [number, number];
export type AccessRows = Record<string, [Statuses, Example, AdminStatuses?]>;

/** Unless its row says otherwise, a route that is not open to all refuses console accounts. */
export function statusFor([statuses, , admins]: AccessRows[string], caller: string) {
  const usual = statuses[0] < 400 ? statuses[0] : 403;
  const columns: string[] = [...CALLERS, "admin", "foreignAdmin"];
  return [...statuses, ...(admins ?? [usual, usual])][columns.indexOf(caller)];
}

/** The row of a console route, which refuses everyone who uses the app. */
export function forAdmins(admins: AdminStatuses, example: Example): AccessRows[string] {
  return [[401, 403, 403, 403, 403, 403, 403, 401], example, admins];
}
