import type { TestUser } from "../../support/builders";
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

export type AccessRows = Record<string, [Statuses, Example]>;
