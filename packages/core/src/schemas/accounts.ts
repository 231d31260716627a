import { z } from "zod";
import { MIN_PASSWORD_LENGTH } from "../administration";
import { MAX_LOGIN_ID_LENGTH, MAX_PASSWORD_LENGTH } from "../limits";
import { idSchema, textSchema } from "./common";

export const roleSchema = z.enum(["student", "teacher"]);
export type Role = z.infer<typeof roleSchema>;

/** `GET /me`, and the reply to `POST /account/deletion-request`. */
export const profileSchema = z.object({
  id: idSchema,
  loginId: z.string(),
  displayName: z.string(),
  role: roleSchema,
  academyId: z.string(),
  academyName: z.string(),
  timeZone: z.string(),
  deletionRequested: z.boolean(),
});
export type Profile = z.infer<typeof profileSchema>;

/** `POST /auth/login` */
export const credentialsSchema = z.object({
  loginId: textSchema(MAX_LOGIN_ID_LENGTH).min(1),
  password: textSchema(MAX_PASSWORD_LENGTH).min(1),
});
export type Credentials = z.infer<typeof credentialsSchema>;

/** `POST /auth/refresh` and `POST /auth/logout` */
export const refreshRequestSchema = z.object({ refreshToken: textSchema(200).min(1) });

/** The reply to both `POST /auth/login` and `POST /auth/refresh`. */
export const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: profileSchema,
});
export type Session = z.infer<typeof sessionSchema>;

/** For teachers and console accounts. */
export const passwordChangeSchema = z.object({
  currentPassword: credentialsSchema.shape.password,
  newPassword: textSchema(MAX_PASSWORD_LENGTH).min(MIN_PASSWORD_LENGTH.teacher),
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
