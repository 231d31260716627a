import type { AccountRole } from "@english-homework/core";
import type { Flag, Time } from "./columns";

export interface AcademiesTable {
  id: string;
  name: string;
  timeZone: string;
  /** Where families find the app, if not at the server's `PUBLIC_URL`. */
  publicUrl: string | null;
  active: Flag;
}

export interface UsersTable {
  id: string;
  academyId: string;
  loginId: string;
  /** The login ID as it is compared: trimmed and in lower case. */
  loginKey: string;
  displayName: string;
  englishName: string | null;
  role: AccountRole;
  passwordHash: string;
  active: Flag;
  deletionRequestedAt: Time | null;
  erasedAt: Time | null;
  /** A keyed hash of the login ID that an erased account had. */
  erasedLoginHash: string | null;
  createdAt: Time;
}

export interface SessionsTable {
  id: string;
  userId: string;
  refreshTokenHash: string;
  expiresAt: Time;
}

export interface SignInFailuresTable {
  key: string;
  count: number;
  expiresAt: Time;
}

export interface AccountTables {
  academies: AcademiesTable;
  users: UsersTable;
  sessions: SessionsTable;
  signInFailures: SignInFailuresTable;
}
