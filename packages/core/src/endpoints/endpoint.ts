import { z } from "zod";
import type { AccountRole } from "../administration";

export type Method = "GET" | "POST" | "PUT" | "PATCH" | "DELETE";

/** One route of the API. The server checks requests by it, and its callers take their types from it. */
export interface Endpoint {
  summary: string;
  /** What a caller needs to know beyond the schemas. */
  description?: string;
  /** Left out, the route is open to any student or teacher. */
  access?: "public" | AccountRole;
  /** Left out, each `:name` in the path is an id. */
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** A multipart form, in place of a JSON body. */
  form?: z.ZodObject;
  /** Left out, the reply is 204 No Content. */
  reply?: z.ZodType;
}

/** One subject's routes, by names such as `GET /classes/:id/missed`. */
export type Endpoints = Record<`${Method} /${string}`, Endpoint>;

/** A file in a form: a Blob to its sender, and bytes to the server. */
export const filePart = z
  .custom<Uint8Array>((part) => part instanceof Uint8Array, "must be a file")
  .meta({ type: "string", format: "binary" });
