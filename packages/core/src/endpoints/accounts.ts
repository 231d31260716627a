import {
  credentialsSchema,
  passwordChangeSchema,
  profileSchema,
  refreshRequestSchema,
  sessionSchema,
} from "../schemas";
import type { Endpoints } from "./endpoint";

export const accountEndpoints = {
  "POST /auth/login": {
    summary: "Sign in",
    access: "public",
    body: credentialsSchema,
    reply: sessionSchema,
  },
  "POST /auth/refresh": {
    summary: "Get a new access token",
    access: "public",
    body: refreshRequestSchema,
    reply: sessionSchema,
  },
  "POST /auth/logout": { summary: "Sign out", access: "public", body: refreshRequestSchema },
  "GET /me": { summary: "The signed-in user", reply: profileSchema },
  "POST /account/password": {
    summary: "Change one's own password, and end the other sessions",
    access: "teacher",
    body: passwordChangeSchema,
  },
  "POST /account/deletion-request": {
    summary: "Ask the academy to delete the account",
    reply: profileSchema,
  },
} satisfies Endpoints;
